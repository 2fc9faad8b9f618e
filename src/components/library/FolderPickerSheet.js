// PLACEHOLDER
export function FolderPickerSheet() {
  return null;
}
