import { View } from 'react-native';

export function createFakeVideoView() {
  return function FakeVideoView({ label }) {
    return <View accessible aria-label={label} />;
  };
}
