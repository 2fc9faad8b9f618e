// PLACEHOLDER
export function openGazetteer() {
  return {};
}
