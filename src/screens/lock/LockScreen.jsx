import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { CrisisBanner } from '../../components/CrisisBanner';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useAction } from '../../hooks/useAction';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { unlockApp } from '../../store/lockThunks';
import { signOut } from '../../store/sessionThunks';
import { spacing } from '../../theme/tokens';
import { UnsentAnswerBanner } from '../checkIn/UnsentAnswerBanner';
import { UnsentNoteBanner } from '../clinician/chart/notes/UnsentNoteBanner';

export function LockScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [hasFailed, setHasFailed] = useState(false);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const [unlock, isUnlocking] = useAction(
    () => dispatch(unlockApp()),
    () => setHasFailed(true),
  );

  useInputBlock();
  useAutomaticPrompt(unlock);

  return (
    <SafeAreaView
      role="dialog"
      aria-modal
      aria-label={t('settings:lock.locked')}
      style={styles.screen}
    >
      <ScrollView contentContainerStyle={styles.content}>
        {isConfirmingSignOut ? (
          <SignOutConfirmation onCancel={() => setIsConfirmingSignOut(false)} />
        ) : (
          <EmptyState
            icon="lock-outline"
            title={t('settings:lock.locked')}
            message={t('settings:lock.lockedMessage')}
          >
            <ErrorBanner
              message={hasFailed && !isUnlocking && t('settings:lock.failed')}
            />
            <Button
              label={t('settings:lock.unlock')}
              isLoading={isUnlocking}
              onPress={unlock}
            />
            <Button
              label={t('settings:signOut.action')}
              variant="text"
              onPress={() => setIsConfirmingSignOut(true)}
            />
          </EmptyState>
        )}
        <CrisisBanner />
      </ScrollView>
    </SafeAreaView>
  );
}

/** Inline, because sheets are not shown while the app is locked. */
function SignOutConfirmation({ onCancel }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [confirm, isSigningOut] = useAction(() => dispatch(signOut()));

  return (
    <EmptyState
      icon="logout"
      title={t('settings:signOut.title')}
      message={t('settings:signOut.message')}
    >
      <UnsentAnswerBanner />
      <UnsentNoteBanner />
      <Button
        label={t('settings:signOut.confirm')}
        variant="danger"
        isLoading={isSigningOut}
        onPress={confirm}
      />
      <Button
        label={t('settings:signOut.cancel')}
        variant="text"
        onPress={onCancel}
      />
    </EmptyState>
  );
}

/** Keeps the keyboard and Android's Back button from acting on the hidden screens. */
function useInputBlock() {
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true,
    );
    return () => subscription.remove();
  }, []);
}

/** Prompts only once: the prompt makes the app inactive, so cancelling it would prompt again. */
function useAutomaticPrompt(unlock) {
  const isAppActive = useIsAppActive();
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    if (isAppActive && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      unlock();
    }
  }, [isAppActive, unlock]);
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.lg },
});
