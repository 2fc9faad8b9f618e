// PLACEHOLDER
export function useLocationDrawing() {
  return {};
}
