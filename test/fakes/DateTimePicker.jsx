export function createFakeDateTimePicker() {
  return () => null;
}
