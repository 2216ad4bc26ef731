import { Platform } from 'react-native';
import blobUtil from 'react-native-blob-util';

import { files } from './files';

jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: { dirs: { CacheDir: '/cache' }, unlink: jest.fn() },
  ios: { presentOptionsMenu: jest.fn() },
  android: { actionViewIntent: jest.fn() },
}));

/** Starts a download, and returns it with the means to settle the library's task. */
function startDownload() {
  const controller = new AbortController();
  let respondWith;
  let cancel;
  const task = new Promise((resolve, reject) => {
    respondWith = status => resolve({ info: () => ({ status }) });
    cancel = () => reject(new Error('canceled'));
  });
  Object.assign(task, { progress: () => task, cancel });
  blobUtil.config.mockReturnValue({ fetch: () => task });

  const download = files.download({
    fileName: 'guide.pdf',
    signal: controller.signal,
  });
  const { path } = blobUtil.config.mock.lastCall[0];
  return {
    download,
    directory: path.replace('/guide.pdf', ''),
    respondWith,
    controller,
  };
}

test('downloads into its own directory in the cache', async () => {
  const { download, respondWith } = startDownload();

  respondWith(200);

  expect((await download).uri).toMatch(
    /^file:\/\/\/cache\/downloads\/[\w-]+\/guide\.pdf$/,
  );
});

test('deletes the body of an HTTP error', async () => {
  const { download, directory, respondWith } = startDownload();

  respondWith(500);

  expect(await download).toEqual({ status: 500 });
  expect(blobUtil.fs.unlink).toHaveBeenLastCalledWith(directory);
});

test('deletes the partial file of an aborted download', async () => {
  const { download, directory, controller } = startDownload();

  controller.abort();

  await expect(download).rejects.toThrow('canceled');
  expect(blobUtil.fs.unlink).toHaveBeenLastCalledWith(directory);
});

test('deleteDownloads ignores a missing directory', async () => {
  blobUtil.fs.unlink.mockRejectedValueOnce(new Error('No such file.'));

  await files.deleteDownloads();

  expect(blobUtil.fs.unlink).toHaveBeenLastCalledWith('/cache/downloads');
});

test('shares a path without its scheme on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await files.share('file:///cache/guide.pdf');

  expect(blobUtil.ios.presentOptionsMenu).toHaveBeenCalledWith(
    '/cache/guide.pdf',
    null,
  );
});

test('shares through a view intent on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await files.share('file:///cache/guide.pdf');

  expect(blobUtil.android.actionViewIntent).toHaveBeenCalledWith(
    '/cache/guide.pdf',
    'application/pdf',
  );
});
