import { StyleSheet } from 'react-native';

import { TONES } from '../theme/colors';
import { radius } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { InlineIcon } from './InlineIcon';
import { Row } from './Row';
import { Text } from './Text';

export function Pill({ label, icon, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <Row
      gap="xs"
      style={[styles.pill, { backgroundColor: colors[background] }, style]}
    >
      {icon && (
        <InlineIcon
          textVariant="pill"
          name={icon}
          size={14}
          color={foreground}
        />
      )}
      <Text variant="pill" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.card,
  },
});
