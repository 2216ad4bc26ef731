import { TextInput } from 'react-native';

function FakeDateTimePicker({ value, label, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

export function createFakeDateTimePicker() {
  return FakeDateTimePicker;
}
