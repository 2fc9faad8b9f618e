// PLACEHOLDER
export function openTestGazetteer() {
  return {};
}
