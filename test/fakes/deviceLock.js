export function createFakeDeviceLock() {
  return {};
}
