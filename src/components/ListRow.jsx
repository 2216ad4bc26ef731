import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from '../theme/useIsLargeText';

// `trailing` wraps below the text rather than squeeze it under this width.
const MIN_TEXT_WIDTH = 110;
const MIN_LONG_TEXT_WIDTH = 200;
const LONG_LINE_LENGTH = 36;

/**
 * `icon` and `tone` draw a leading tile; `leading` is any other element, such as an
 * avatar. Large text takes their space. `onPress` makes the row a button with a chevron.
 * `trailing` wraps below the text when space is short or the text large; `accessory` stays
 * at the right edge.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  accessory,
  onPress,
  hasChevron = Boolean(onPress),
  ...viewProps
}) {
  const isLargeText = useIsLargeText();
  const flexBasis = isLargeText ? '100%' : getMinTextWidth(title, subtitle);
  const content = (
    <>
      {!isLargeText && (icon ? <IconTile icon={icon} tone={tone} /> : leading)}
      <Row wrap style={styles.content}>
        <View style={[styles.text, { flexBasis }]}>
          <Text variant="label">{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </Row>
      {accessory}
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

function getMinTextWidth(title, subtitle) {
  const lines = `${title}\n${subtitle ?? ''}`.split('\n');
  return lines.some(line => line.length > LONG_LINE_LENGTH)
    ? MIN_LONG_TEXT_WIDTH
    : MIN_TEXT_WIDTH;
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
