import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { RecoveryScreen } from '../components/RecoveryScreen';
import { useToast } from '../hooks/useToast';
import {
  selectIsSessionRevoked,
  selectSessionStatus,
} from '../store/sessionSlice';
import { restoreSession } from '../store/sessionThunks';
import { createStyleHook } from '../theme/createStyleHook';
import { useTheme } from '../theme/useTheme';
import { LaunchScreen } from './LaunchScreen';

/** Continues the native launch screen until the stored session has been read. */
export function SessionGate({ children }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const dispatch = useDispatch();
  const styles = useStyles();
  const status = useSelector(selectSessionStatus);
  const isRevoked = useSelector(selectIsSessionRevoked);
  const showToast = useToast();

  useEffect(() => {
    dispatch(restoreSession());
  }, [dispatch]);

  useEffect(() => {
    if (isRevoked) {
      showToast(t('sessionRevoked'), { isError: true });
    }
  }, [isRevoked, showToast, t]);

  return (
    <View style={styles.root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {status === 'restoring' && <LaunchScreen />}
      {status === 'restoreFailed' && (
        <RecoveryScreen
          title={t('launchFailed.title')}
          message={t('launchFailed.message')}
          actionLabel={t('actions.retry')}
          onRecover={() => dispatch(restoreSession())}
        />
      )}
      {(status === 'signedIn' || status === 'signedOut') && children}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
