import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

// `trailing` wraps below the text rather than squeeze it under this width.
const MIN_TEXT_WIDTH = 110;

/**
 * `icon` and `tone` draw a leading tile; `leading` is any other element, such as an
 * avatar. `onPress` makes the row a button with a chevron.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  ...viewProps
}) {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Row wrap style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="label">{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </Row>
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );

  if (onPress) {
    return (
      <Touchable
        onPress={() => onPress()}
        style={[styles.row, styles.touchTarget]}
        {...viewProps}
      >
        {content}
      </Touchable>
    );
  }
  return (
    <View style={styles.row} {...viewProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  touchTarget: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  content: { flex: 1 },
  text: { flexGrow: 1, flexShrink: 1, gap: 1 },
});
