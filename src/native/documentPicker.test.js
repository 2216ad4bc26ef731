import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import blobUtil from 'react-native-blob-util';

import { documentPicker } from './documentPicker';

jest.mock('react-native-blob-util', () => ({ fs: { unlink: jest.fn() } }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  types: { pdf: 'com.adobe.pdf' },
}));

test('a file without a name or a type becomes a complete FormData part', async () => {
  pick.mockResolvedValue([
    { uri: 'content://1', name: null, size: 10, type: null },
  ]);

  expect(await documentPicker.pickPdf()).toEqual({
    uri: 'content://1',
    name: 'document.pdf',
    size: 10,
    type: 'application/pdf',
  });
});

test('cancelling resolves to null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickPdf()).toBeNull();
});

test('another failure rejects', async () => {
  pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(documentPicker.pickPdf()).rejects.toEqual({
    code: 'UNABLE_TO_OPEN_FILE_TYPE',
  });
});

test.each([
  ['ios', [['/inbox/ECG report.pdf']]],
  ['android', []],
])('releaseFile on %s deletes %j', async (platform, expectedCalls) => {
  jest.replaceProperty(Platform, 'OS', platform);
  blobUtil.fs.unlink.mockClear();

  await documentPicker.releaseFile('file:///inbox/ECG%20report.pdf');

  expect(blobUtil.fs.unlink.mock.calls).toEqual(expectedCalls);
});
