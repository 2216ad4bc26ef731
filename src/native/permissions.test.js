import { Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';

import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test.each(['denied', 'blocked', 'unavailable'])(
  'the status %s means no access',
  async status => {
    Platform.OS = 'ios';
    checkMultiple.mockResolvedValueOnce({
      'ios.permission.CAMERA': status,
      'ios.permission.MICROPHONE': 'granted',
    });

    expect(await permissions.checkMediaAccess()).toEqual({
      hasCamera: false,
      hasMicrophone: true,
    });
  },
);

test('Android also requests Bluetooth, for headsets', async () => {
  Platform.OS = 'android';

  await permissions.requestMediaAccess();

  expect(requestMultiple).toHaveBeenCalledWith([
    'android.permission.CAMERA',
    'android.permission.RECORD_AUDIO',
    'android.permission.BLUETOOTH_CONNECT',
  ]);
});
