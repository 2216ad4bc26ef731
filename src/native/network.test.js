import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { network } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('the third-party reachability check is off', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test('a resume reads the connection state again', () => {
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected=%s is reported as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected, isInternetReachable: false, type: 'wifi' });

  expect(listener).toHaveBeenCalledWith(expectedValue, 'wifi');
});
