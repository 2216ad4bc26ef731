import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Row';

/** Buttons side by side. They share the width, and wrap when their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <Row wrap>
      {Children.toArray(children).map(button => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: '100%' },
});
