import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';

import { useMarkNotificationsReadMutation } from '../../api/notificationsApi';
import { useUser } from '../../hooks/useUser';
import { getTargetRoute } from './getTargetRoute';

/** Returns `openTarget({ type, id })`, which shows the target and marks its notifications read. */
export function useOpenTarget() {
  const navigation = useNavigation();
  const user = useUser();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();

  return useCallback(
    target => {
      const { name, params } = getTargetRoute(target, user);
      const topRoute = navigation.getState()?.routes.at(-1);
      if (name === 'Tabs') {
        navigation.dispatch(StackActions.popTo(name, params));
      } else if (
        topRoute?.name !== name ||
        !shallowEqual(topRoute.params, params)
      ) {
        // Pushing keeps whatever was typed on the current screen.
        navigation.dispatch(StackActions.push(name, params));
      }
      // A dose reminder exists only on the phone.
      if (target.type !== 'check-in') {
        markNotificationsRead(target);
      }
    },
    [markNotificationsRead, navigation, user],
  );
}
