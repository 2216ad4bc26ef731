export function createFakePermissions() {
  let mediaAccess = { hasCamera: true, hasMicrophone: true };
  return {
    checkMediaAccess: async () => mediaAccess,
    requestMediaAccess: async () => mediaAccess,
    openSettings: jest.fn(),
    setMediaAccess(changes) {
      mediaAccess = { ...mediaAccess, ...changes };
    },
  };
}
