import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useMarkMessagesReadMutation } from '../../api/messagesApi';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useIsOffline } from '../../hooks/useIsOffline';
import { selectIsLocked } from '../../store/lockSlice';
import { visibleThreadChanged } from '../../store/notificationsSlice';

/** While the user can see the thread, marks it read and silences its notifications. */
export function useReadReceipt(patientId, lastMessageId) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isLocked = useSelector(selectIsLocked);
  const isOffline = useIsOffline();
  const [markMessagesRead] = useMarkMessagesReadMutation();
  const isVisible = isFocused && isAppActive && !isLocked;

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    dispatch(visibleThreadChanged(patientId));
    return () => dispatch(visibleThreadChanged(null));
  }, [dispatch, isVisible, patientId]);

  useEffect(() => {
    if (isVisible && !isOffline && lastMessageId) {
      markMessagesRead({ patientId, lastMessageId });
    }
  }, [isOffline, isVisible, lastMessageId, markMessagesRead, patientId]);
}
