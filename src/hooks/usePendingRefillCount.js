import { useGetPendingRefillsQuery } from '../api/refillsApi';

export function usePendingRefillCount() {
  return useGetPendingRefillsQuery().data?.length ?? 0;
}
