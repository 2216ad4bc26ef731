import { NativeModules } from 'react-native';

// The library's own JavaScript runs here, over a stub of its native module.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  peerConnectionInit: jest.fn(() => true),
  requestPermission: async () => true,
  getUserMedia: (constraints, onSuccess) =>
    onSuccess('stream-1', [{ id: 'track-1', kind: 'audio' }]),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamTrackRelease: jest.fn(),
  mediaStreamRelease: jest.fn(),
};
NativeModules.WebRTCModule = nativeModule;
// The library's debug log cannot be turned off.
jest.spyOn(console, 'log').mockImplementation();

const { webrtc } = require('./webrtc');

test('createPeerConnection normalizes a copy of frozen ICE servers', () => {
  const server = Object.freeze({
    urls: ['TURN:relay.example'],
    username: 'name',
    credential: 'secret',
  });

  webrtc.createPeerConnection({ iceServers: Object.freeze([server]) });

  const [configuration] = nativeModule.peerConnectionInit.mock.lastCall;
  expect(configuration.iceServers).toEqual([
    { ...server, urls: ['turn:relay.example'] },
  ]);
});

test('releaseStream frees the native track', async () => {
  webrtc.releaseStream(await webrtc.getUserMedia({ audio: true }));

  expect(nativeModule.mediaStreamTrackRelease).toHaveBeenCalledWith('track-1');
});
