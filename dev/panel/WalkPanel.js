// PLACEHOLDER
export function WalkPanel() {
  return null;
}
