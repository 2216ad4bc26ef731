import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

function getPermissionNames() {
  if (Platform.OS === 'ios') {
    return {
      camera: PERMISSIONS.IOS.CAMERA,
      microphone: PERMISSIONS.IOS.MICROPHONE,
    };
  }
  return {
    camera: PERMISSIONS.ANDROID.CAMERA,
    microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
    // Without it, Android 12 and later play a visit on the loudspeaker instead of the headset.
    bluetooth: PERMISSIONS.ANDROID.BLUETOOTH_CONNECT,
  };
}

async function getMediaAccess(getStatuses) {
  const names = getPermissionNames();
  const statuses = await getStatuses(Object.values(names));
  return {
    hasCamera: statuses[names.camera] === RESULTS.GRANTED,
    hasMicrophone: statuses[names.microphone] === RESULTS.GRANTED,
  };
}

export const permissions = {
  checkMediaAccess: () => getMediaAccess(checkMultiple),
  requestMediaAccess: () => getMediaAccess(requestMultiple),
  openSettings: () => openSettings(),
};
