export function DateTimePicker() {
  return null;
}
