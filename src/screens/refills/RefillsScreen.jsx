export function RefillsScreen() {
  return null;
}
