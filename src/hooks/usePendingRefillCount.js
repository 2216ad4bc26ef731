export function usePendingRefillCount() {
  return 0;
}
