import { useCallback, useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { ToastContext } from '../hooks/useToast';
import { createStyleHook } from '../theme/createStyleHook';
import { radius, shadows, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { SlideIn } from './SlideIn';
import { Text } from './Text';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

export function ToastHost({ children }) {
  const [toast, setToast] = useState(null);
  const showToast = useCallback(
    (message, { isError = false } = {}) => setToast({ message, isError }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(
      () => setToast(null),
      toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

function Toast({ message, isError }) {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <SlideIn
      role="alert"
      offsetY={-spacing.xl}
      style={[styles.toast, { top: insets.top + spacing.xs }]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'check-circle'}
        color="background"
      />
      <Text variant="label" color="background">
        {message}
      </Text>
    </SlideIn>
  );
}

const useStyles = createStyleHook(colors => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
}));
