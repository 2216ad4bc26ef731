import { useGetUnreadMessageCountQuery } from '../api/messagesApi';

export function useUnreadMessageCount() {
  return useGetUnreadMessageCountQuery().data?.count ?? 0;
}
