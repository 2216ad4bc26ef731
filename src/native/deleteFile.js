import blobUtil from 'react-native-blob-util';

/** Deletes the file at a percent-encoded file: URI. The system may have removed it already. */
export async function deleteFile(uri) {
  const path = decodeURIComponent(uri.replace('file://', ''));
  await Promise.allSettled([blobUtil.fs.unlink(path)]);
}
