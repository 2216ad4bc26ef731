import { StyleSheet } from 'react-native';

import { TONES } from '../theme/colors';
import { radius, spacing } from '../theme/tokens';
import { useIsLargeText } from '../theme/useIsLargeText';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from '../hooks/useAnnouncement';

// `action` wraps below the text rather than squeeze it under this width.
const MIN_TEXT_WIDTH = 110;

/** A tinted notice with an optional `action` element. With `role="alert"` it is announced. */
export function Banner({
  title,
  message,
  icon,
  tone = 'info',
  action,
  ...viewProps
}) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const isLargeText = useIsLargeText();
  const flexBasis = isLargeText ? '100%' : MIN_TEXT_WIDTH;
  useAnnouncement(viewProps.role === 'alert' && (title ?? message));

  return (
    <Row
      gap="md"
      style={[styles.banner, { backgroundColor: colors[background] }]}
      {...viewProps}
    >
      {icon && !isLargeText && <Icon name={icon} color={foreground} />}
      <Row wrap style={styles.content}>
        <Stack style={[styles.text, { flexBasis }]}>
          {title ? (
            <Text variant="captionBold" color={foreground}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="caption" color={foreground}>
              {message}
            </Text>
          ) : null}
        </Stack>
        {action}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.button,
  },
  content: { flex: 1 },
  text: { flexGrow: 1, flexShrink: 1 },
});
