import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** One line of text after a small icon, such as a footnote or a date. */
export function IconText({
  icon,
  variant = 'caption',
  color = 'textSecondary',
  iconColor = color,
  children,
}) {
  return (
    <Row style={styles.row}>
      <Icon name={icon} size={18} color={iconColor} />
      <Text variant={variant} color={color}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1 },
});
