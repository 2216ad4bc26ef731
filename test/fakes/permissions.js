import { setTimeout as delay } from 'node:timers/promises';

export function createFakePermissions() {
  let mediaAccess = { hasCamera: true, hasMicrophone: true };
  return {
    checkMediaAccess: async () => mediaAccess,
    // A prompt is never answered within the task that shows it.
    requestMediaAccess: () => delay(0, mediaAccess),
    openSettings: jest.fn(),
    setMediaAccess(changes) {
      mediaAccess = { ...mediaAccess, ...changes };
    },
  };
}
