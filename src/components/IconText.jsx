import { StyleSheet } from 'react-native';

import { InlineIcon } from './InlineIcon';
import { Row } from './Row';
import { Text } from './Text';

/** Text after a small icon, such as a footnote or a date. */
export function IconText({
  icon,
  variant = 'caption',
  color = 'textSecondary',
  iconColor = color,
  children,
}) {
  return (
    <Row align="flex-start" style={styles.row}>
      <InlineIcon
        textVariant={variant}
        name={icon}
        size={18}
        color={iconColor}
      />
      <Text variant={variant} color={color}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1 },
});
