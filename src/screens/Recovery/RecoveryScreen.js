// PLACEHOLDER
export function RecoveryScreen() {
  return null;
}
