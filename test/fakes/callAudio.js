export function createFakeCallAudio() {
  return {
    start: jest.fn(),
    keepMicrophoneAlive: jest.fn(),
    stop: jest.fn(),
    setSpeakerOn: jest.fn(),
    startTestSound: jest.fn(),
    stopTestSound: jest.fn(),
  };
}
