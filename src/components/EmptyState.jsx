import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { Headline } from './Headline';
import { Illustration } from './Illustration';
import { Stack } from './Stack';
import { useIsShortScreen } from '../theme/useIsShortScreen';

/** An illustration, a sentence and, as `children`, the next action. */
export function EmptyState({ icon, title, message, children }) {
  const isShortScreen = useIsShortScreen();

  return (
    <Stack gap="lg" style={[styles.state, isShortScreen && styles.compact]}>
      <Illustration icon={icon} />
      <Headline title={title} subtitle={message} align="center" />
      {children ? <Stack gap="sm">{children}</Stack> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  compact: { paddingHorizontal: 0, paddingVertical: spacing.sm },
});
