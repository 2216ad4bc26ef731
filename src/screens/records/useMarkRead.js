import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsOffline } from '../../hooks/useIsOffline';

/** Calls `markRead(record.id)` while an unread `record` is on screen and the phone is online. */
export function useMarkRead(record, markRead) {
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const unreadId = record?.isUnread ? record.id : null;

  useEffect(() => {
    if (unreadId && isFocused && !isOffline) {
      markRead(unreadId);
    }
  }, [unreadId, isFocused, isOffline, markRead]);
}
