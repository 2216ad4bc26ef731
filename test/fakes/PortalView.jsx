import { Text, View } from 'react-native';

/** Shows `url` as text. Fire `load` or `error` on it to simulate the native view. */
export function createFakePortalView() {
  return function FakePortalView({ url, ...viewProps }) {
    return (
      <View {...viewProps}>
        <Text>{url}</Text>
      </View>
    );
  };
}
