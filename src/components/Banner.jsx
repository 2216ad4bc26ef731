import { StyleSheet } from 'react-native';

import { TONES } from '../theme/colors';
import { radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

/** A tinted notice. `action` is an element at its right edge. */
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

  return (
    <Row
      gap="md"
      style={[styles.banner, { backgroundColor: colors[background] }]}
      {...viewProps}
    >
      {icon && <Icon name={icon} color={foreground} />}
      <Stack fill>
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
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.button,
  },
});
