// PLACEHOLDER
export function WalkControls() {
  return null;
}
