import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import {
  permissionChecked,
  selectIsPermissionMissing,
} from '../store/notificationsSlice';
import { useIsAppActive } from './useIsAppActive';
import { useServices } from './useServices';

/**
 * Returns `{ isMissing, requestPermission, enableNotifications }`. The first function shows the
 * system's prompt. The second also opens the system's settings if the prompt is refused or blocked.
 */
export function useNotificationPermission() {
  const dispatch = useDispatch();
  const { notifier } = useServices();
  const isAppActive = useIsAppActive();
  const isMissing = useSelector(selectIsPermissionMissing);

  useEffect(() => {
    if (isAppActive) {
      notifier
        .hasPermission()
        .then(isGranted => dispatch(permissionChecked(isGranted)));
    }
  }, [dispatch, isAppActive, notifier]);

  async function requestPermission() {
    const isGranted = await notifier.requestPermission();
    dispatch(permissionChecked(isGranted));
    return isGranted;
  }

  async function enableNotifications() {
    if (!(await requestPermission())) {
      await notifier.openSettings();
    }
  }

  return { isMissing, requestPermission, enableNotifications };
}
