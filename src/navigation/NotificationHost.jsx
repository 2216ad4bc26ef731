import { useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useSyncExternalStore,
} from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useUser } from '../hooks/useUser';
import { PatientReminders } from '../screens/notifications/PatientReminders';
import { PermissionSheet } from '../screens/notifications/PermissionSheet';
import { useOpenTarget } from '../screens/notifications/useOpenTarget';
import { selectIsContentHidden } from '../store/lockSlice';
import { selectPendingTarget, targetOpened } from '../store/notificationsSlice';
import { startPushGateway } from '../store/notificationThunks';

// On these the permission sheet interrupts no form and no call.
const OVERVIEW_ROUTES = ['Home', 'Appointments', 'Schedule'];

/** Runs the PushGateway, and opens a tapped target once the user is signed in and unlocked. */
export function NotificationHost() {
  const dispatch = useDispatch();
  const user = useUser();
  const openTarget = useOpenTarget();
  const routeName = useCurrentRouteName();
  const pendingTarget = useSelector(selectPendingTarget);
  const isContentHidden = useSelector(selectIsContentHidden);

  // This component remounts for each user. A layout effect precedes the screens' first queries.
  useLayoutEffect(() => dispatch(startPushGateway()), [dispatch]);

  useEffect(() => {
    if (pendingTarget && user && routeName && !isContentHidden) {
      dispatch(targetOpened());
      openTarget(pendingTarget);
    }
  }, [dispatch, isContentHidden, openTarget, pendingTarget, routeName, user]);

  if (!user) {
    return null;
  }
  const canAskPermission =
    OVERVIEW_ROUTES.includes(routeName) && !pendingTarget;
  if (user.role === 'patient') {
    return <PatientReminders canAskPermission={canAskPermission} />;
  }
  return canAskPermission ? <PermissionSheet role={user.role} /> : null;
}

/** Returns undefined until a navigator has mounted. */
function useCurrentRouteName() {
  const container = useNavigation();
  const subscribe = useCallback(
    listener => container.addListener('state', listener),
    [container],
  );

  return useSyncExternalStore(subscribe, () =>
    container.isReady() ? container.getCurrentRoute()?.name : undefined,
  );
}
