import { StyleSheet, useWindowDimensions } from 'react-native';

import { TONES } from '../theme/colors';
import {
  MAX_FONT_SCALE,
  MAX_PINNED_FONT_SCALE,
  radius,
  spacing,
} from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from '../hooks/useAnnouncement';

// `action` wraps below the text rather than squeeze it under this width.
const MIN_TEXT_WIDTH = 130;

/**
 * A tinted notice with an optional `action` element. With `role="alert"` it is announced.
 * Set `isPinned` where it never scrolls away.
 */
export function Banner({
  title,
  message,
  icon,
  tone = 'info',
  action,
  isPinned,
  ...viewProps
}) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const { fontScale } = useWindowDimensions();
  const maxFontScale = isPinned ? MAX_PINNED_FONT_SCALE : MAX_FONT_SCALE;
  const textProps = { color: foreground, maxFontSizeMultiplier: maxFontScale };
  const flexBasis = MIN_TEXT_WIDTH * Math.min(fontScale, maxFontScale);
  useAnnouncement(viewProps.role === 'alert' && (title ?? message));

  return (
    <Row
      gap="md"
      style={[styles.banner, { backgroundColor: colors[background] }]}
      {...viewProps}
    >
      {icon && <Icon name={icon} color={foreground} />}
      <Row wrap style={styles.content}>
        <Stack style={[styles.text, { flexBasis }]}>
          {title ? (
            <Text variant="captionBold" {...textProps}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="caption" {...textProps}>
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
