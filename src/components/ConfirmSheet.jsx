import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAction } from '../hooks/useAction';
import { getErrorMessage } from '../i18n/errorMessages';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { OfflineBanner } from './OfflineBanner';
import { Sheet } from './Sheet';
import { Stack } from './Stack';

/** Asks before an action. It closes when `onConfirm` resolves, and shows the error if it rejects. */
export function ConfirmSheet({
  confirmLabel,
  confirmIcon,
  cancelLabel,
  isDestructive,
  requiresConnection = true,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState(null);

  function closeSheet() {
    setErrorMessage(null);
    onClose();
  }

  const [confirm, isConfirming] = useAction(
    async () => {
      await onConfirm();
      closeSheet();
    },
    error => setErrorMessage(getErrorMessage(error)),
  );

  return (
    <Sheet onClose={closeSheet} {...sheetProps}>
      {children}
      {requiresConnection && <OfflineBanner />}
      <ErrorBanner message={errorMessage} />
      <Stack gap="sm" style={styles.actions}>
        <Button
          label={confirmLabel}
          icon={confirmIcon}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isConfirming}
          requiresConnection={requiresConnection}
          onPress={confirm}
        />
        <Button
          label={cancelLabel ?? t('actions.cancel')}
          variant="text"
          onPress={closeSheet}
        />
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.sm },
});
