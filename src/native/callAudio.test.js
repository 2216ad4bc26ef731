import notifee from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import { callAudio } from './callAudio';

jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));
jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  createChannel: async ({ id }) => id,
  displayNotification: jest.fn(),
  stopForegroundService: jest.fn(),
}));

// ServiceInfo.FOREGROUND_SERVICE_TYPE_MICROPHONE
const MICROPHONE_SERVICE_TYPE = 128;

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
  AppState.currentState = 'active';
});

test('start uses video routing, which avoids the earpiece', () => {
  callAudio.start();

  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
});

test.each([
  [true, null],
  [false, false],
])(
  'setSpeakerOn(%s) passes the flag %s, never overriding a headset',
  (isSpeakerOn, expectedFlag) => {
    callAudio.setSpeakerOn(isSpeakerOn);

    expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(
      expectedFlag,
    );
  },
);

test('keepMicrophoneAlive starts a foreground service of the microphone type only', async () => {
  await callAudio.keepMicrophoneAlive();

  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [MICROPHONE_SERVICE_TYPE],
  });
});

test('keepMicrophoneAlive shows no notification on iOS', async () => {
  Platform.OS = 'ios';

  await callAudio.keepMicrophoneAlive();

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('keepMicrophoneAlive defers the service until the app is active', async () => {
  AppState.currentState = 'background';
  await callAudio.keepMicrophoneAlive();
  expect(notifee.displayNotification).not.toHaveBeenCalled();

  AppState.currentState = 'active';
  await AppState.addEventListener.mock.lastCall[1]('active');

  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});

test('stop ends a service that was still starting', async () => {
  callAudio.keepMicrophoneAlive();

  await callAudio.stop();

  const [startOrder] = notifee.displayNotification.mock.invocationCallOrder;
  const [stopOrder] = notifee.stopForegroundService.mock.invocationCallOrder;
  expect(stopOrder).toBeGreaterThan(startOrder);
});
