import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { deleteFile } from './deleteFile';

export const documentPicker = {
  /** Resolves to a FormData file part with a `name` and a `size`, or to null if cancelled. */
  async pickPdf() {
    try {
      const [{ uri, name, size }] = await pick({ type: [types.pdf] });
      // The server judges the bytes, so a provider that ignores the type filter is harmless.
      return {
        uri,
        name: name ?? 'document.pdf',
        size,
        type: 'application/pdf',
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },

  /** Deletes the copy that iOS imports. An Android content: URI is the user's original. */
  async releaseFile(uri) {
    if (Platform.OS === 'ios') {
      await deleteFile(uri);
    }
  },
};
