export function PassesScreen() {
  return null;
}
