import { useEffect } from 'react';
import { AppState, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { MeshBackground } from '../../components/MeshBackground';
import { useUser } from '../../hooks/useUser';
import {
  appActivated,
  appBackgrounded,
  selectIsContentHidden,
  selectIsLocked,
  selectIsLockLoading,
} from '../../store/lockSlice';
import { loadLockSetting } from '../../store/lockThunks';
import { createStyleHook } from '../../theme/createStyleHook';
import { LockScreen } from './LockScreen';

/** Covers `children` while the app is locked. They stay mounted, so calls and forms survive. */
export function AppLock({ children }) {
  const styles = useStyles();
  const isLoading = useSelector(selectIsLockLoading);
  const isLocked = useSelector(selectIsLocked);
  const isContentHidden = useSelector(selectIsContentHidden);

  useLockTriggers();

  if (isLoading) {
    return null;
  }
  return (
    <>
      {/* If this view were flattened, toggling aria-hidden would re-parent the native stack. */}
      <View
        collapsable={false}
        aria-hidden={isContentHidden}
        style={styles.content}
      >
        {children}
      </View>
      {isContentHidden && (
        <View style={styles.cover}>
          <MeshBackground />
          {isLocked && <LockScreen />}
        </View>
      )}
    </>
  );
}

function useLockTriggers() {
  const dispatch = useDispatch();
  const userId = useUser()?.id;

  useEffect(() => {
    if (!userId) {
      return undefined;
    }
    dispatch(loadLockSetting());
    // The store outlives a destroyed Android activity, and the next one is active before it mounts.
    if (AppState.currentState === 'active') {
      dispatch(appActivated(Date.now()));
    }
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        dispatch(appBackgrounded(Date.now()));
      } else if (appState === 'active') {
        dispatch(appActivated(Date.now()));
        // The user may have added or removed the phone's passcode in the meantime.
        dispatch(loadLockSetting());
      }
    });
    return () => subscription.remove();
  }, [dispatch, userId]);
}

const useStyles = createStyleHook(colors => ({
  content: { flex: 1 },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
