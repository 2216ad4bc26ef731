import { Text, View } from 'react-native';

/** Shows `uri` as text. Fire `pageChange` or `error` on it to simulate the native view. */
export function createFakePdfView() {
  return function FakePdfView({ uri, ...viewProps }) {
    return (
      <View {...viewProps}>
        <Text>{uri}</Text>
      </View>
    );
  };
}
