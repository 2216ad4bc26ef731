import { PermissionsAndroid, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { deleteFile } from './deleteFile';

// iOS re-encodes HEIC as JPEG only when it resizes or compresses the photo.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: 2000,
  maxHeight: 2000,
  assetRepresentationMode: 'compatible',
};

const IOS_DISMISSAL_DURATION_MS = 600;

export const imagePicker = {
  /**
   * `source` is "camera" or "library". Resolves to `{ uri, file }`, where `file` is a FormData
   * part, or to null if the user cancels. Rejects with an error that has a translated `code`.
   */
  async pickPhoto(source) {
    const { didCancel, errorCode, assets } =
      source === 'camera' ? await takePhoto() : await choosePhoto();
    if (didCancel) {
      return null;
    }
    const uri = assets?.[0]?.uri;
    if (!uri) {
      throw buildPickerError(source, errorCode);
    }
    return { uri, file: { uri, name: 'photo.jpg', type: 'image/jpeg' } };
  },

  /** Deletes the picker's temporary copy. */
  deletePhoto: deleteFile,
};

async function choosePhoto() {
  const response = await launchImageLibrary(PICKER_OPTIONS);
  // The library responds while its picker is still closing, and iOS ignores the dismissal of
  // the sheet beneath until that ends.
  if (Platform.OS === 'ios' && response.assets) {
    await new Promise(resolve =>
      setTimeout(resolve, IOS_DISMISSAL_DURATION_MS),
    );
  }
  return response;
}

async function takePhoto() {
  // Android refuses the camera intent of an app that declares CAMERA without holding it.
  if (Platform.OS === 'android') {
    const status = await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.CAMERA,
    );
    if (status !== PermissionsAndroid.RESULTS.GRANTED) {
      return { errorCode: 'permission' };
    }
  }
  return launchCamera(PICKER_OPTIONS);
}

function buildPickerError(source, errorCode) {
  const isCameraDenied = source === 'camera' && errorCode === 'permission';
  return Object.assign(
    new Error(`The ${source} returned no photo: errorCode=${errorCode}.`),
    {
      code: isCameraDenied ? 'card_camera_denied' : `card_${source}_failed`,
    },
  );
}
