import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../theme/useIsLargeText';
import { Row } from '../Row';

/** Short fields in two columns, or in one when text is large. */
export function FieldColumns({ children }) {
  const cellStyle = useIsLargeText() ? styles.fullWidth : styles.halfWidth;

  return (
    <Row wrap gap="md" align="stretch">
      {Children.toArray(children).map(field => (
        <View key={field.key} style={cellStyle}>
          {field}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
});
