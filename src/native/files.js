import { nanoid } from '@reduxjs/toolkit';
import { Platform } from 'react-native';
import blobUtil from 'react-native-blob-util';

const FILE_SCHEME = 'file://';

const getDownloadDirectory = () => `${blobUtil.fs.dirs.CacheDir}/downloads`;
const convertToPath = uri => uri.slice(FILE_SCHEME.length);

// A failure is ignored, because the whole directory is deleted again at every launch.
const deletePath = path => Promise.allSettled([blobUtil.fs.unlink(path)]);

/** Private, temporary copies of PDFs. */
export const files = {
  /**
   * Resolves to `{ status, uri }`, with a `uri` only for status 200. Rejects on a network
   * failure or when `signal` aborts. `onProgress` receives `(receivedBytes, totalBytes)`.
   */
  async download({ url, headers, fileName, signal, onProgress }) {
    const directory = `${getDownloadDirectory()}/${nanoid()}`;
    const path = `${directory}/${fileName}`;
    const task = blobUtil
      .config({ path })
      .fetch('GET', url, headers)
      .progress(onProgress);
    signal.addEventListener('abort', () => task.cancel());

    try {
      const { status } = (await task).info();
      if (status === 200) {
        return { status, uri: FILE_SCHEME + path };
      }
      // blob-util resolves on an HTTP error and writes the error body to `path`.
      await deletePath(directory);
      return { status };
    } catch (error) {
      await deletePath(directory);
      throw error;
    }
  },

  /** Hands a download to the system: the share menu on iOS, a PDF app on Android. */
  share(uri) {
    const path = convertToPath(uri);
    return Platform.OS === 'ios'
      ? blobUtil.ios.presentOptionsMenu(path, null)
      : blobUtil.android.actionViewIntent(path, 'application/pdf');
  },

  deleteDownload: uri => deletePath(convertToPath(uri)),

  deleteDownloads: () => deletePath(getDownloadDirectory()),
};
