/** A phone without a passcode, until a test makes `isAvailable` resolve to true. */
export function createFakeDeviceLock() {
  return {
    isAvailable: jest.fn(async () => false),
    authenticate: jest.fn(async () => true),
  };
}
