export function RefillQueueScreen() {
  return null;
}
