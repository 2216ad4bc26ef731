import { PermissionsAndroid, Platform } from 'react-native';
import blobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({ fs: { unlink: jest.fn() } }));

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('a picked photo becomes a JPEG form part', async () => {
  const uri = 'file:///tmp/card.jpg';
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri, type: 'image/jpg' }],
  });

  expect(await imagePicker.pickPhoto('library')).toEqual({
    uri,
    file: { uri, name: 'photo.jpg', type: 'image/jpeg' },
  });
});

test('iOS withholds a library photo while the picker is closing', async () => {
  jest.useFakeTimers();
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/card.jpg' }],
  });
  const onResolve = jest.fn();

  imagePicker.pickPhoto('library').then(onResolve);
  await jest.advanceTimersByTimeAsync(500);

  expect(onResolve).not.toHaveBeenCalled();
});

test('cancelling resolves to null', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickPhoto('camera')).toBeNull();
});

test.each([
  ['camera', 'permission', 'card_camera_denied'],
  ['camera', 'camera_unavailable', 'card_camera_failed'],
  ['library', 'others', 'card_library_failed'],
])('the %s error %s rejects with %s', async (source, errorCode, code) => {
  launchCamera.mockResolvedValue({ errorCode });
  launchImageLibrary.mockResolvedValue({ errorCode });

  await expect(imagePicker.pickPhoto(source)).rejects.toMatchObject({ code });
});

test('Android does not launch the camera without its permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(PermissionsAndroid, 'request')
    .mockResolvedValue('never_ask_again');

  await expect(imagePicker.pickPhoto('camera')).rejects.toMatchObject({
    code: 'card_camera_denied',
  });
  expect(launchCamera).not.toHaveBeenCalled();
});

test('deleting a photo unlinks its decoded path', async () => {
  await imagePicker.deletePhoto('file:///tmp/my%20card.jpg');

  expect(blobUtil.fs.unlink).toHaveBeenCalledWith('/tmp/my card.jpg');
});
