import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from './Row';

const MIN_WIDTH_FOR_EQUAL_BUTTONS = 390;

/**
 * Buttons side by side. They share the width, and wrap when their labels do not fit.
 * `prefersEqualWidths` aligns the buttons of repeated cards on a phone that has the room.
 */
export function ButtonRow({ prefersEqualWidths, children }) {
  const { width, fontScale } = useWindowDimensions();
  const hasEqualWidths =
    prefersEqualWidths && width / fontScale >= MIN_WIDTH_FOR_EQUAL_BUTTONS;

  return (
    <Row wrap>
      {Children.toArray(children).map(button => (
        <View
          key={button.key}
          style={[styles.cell, hasEqualWidths && styles.equalCell]}
        >
          {button}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: '100%' },
  equalCell: { flexBasis: 0 },
});
