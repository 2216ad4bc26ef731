import { createScriptedPushGateway } from '../../dev/scriptedPushGateway';
import { createFakeCalendar } from './calendar';
import { createFakeCallAudio } from './callAudio';
import { createFakeCameraPreview } from './CameraPreview';
import { createFakeDateTimePicker } from './DateTimePicker';
import { createFakeDeviceLock } from './deviceLock';
import { createFakeDocumentPicker } from './documentPicker';
import { createFakeFiles } from './files';
import { createFakeImagePicker } from './imagePicker';
import { createFakeNetwork } from './network';
import { createFakeNotifier } from './notifier';
import { createFakePdfView } from './PdfView';
import { createFakePermissions } from './permissions';
import { createFakePortalView } from './PortalView';
import { createFakeSecureStorage } from './secureStorage';
import { createFakeSignalling } from './signalling';
import { createFakeVideoView } from './VideoView';
import { createFakeWebrtc } from './webrtc';

export function createFakeServices() {
  const notifier = createFakeNotifier();
  const pushGateway = createScriptedPushGateway({ notifier });

  return {
    apiBaseUrl: 'https://api.fernwell.example',
    createPushGateway: () => pushGateway,
    calendar: createFakeCalendar(),
    callAudio: createFakeCallAudio(),
    CameraPreview: createFakeCameraPreview(),
    DateTimePicker: createFakeDateTimePicker(),
    deviceLock: createFakeDeviceLock(),
    documentPicker: createFakeDocumentPicker(),
    files: createFakeFiles(),
    imagePicker: createFakeImagePicker(),
    network: createFakeNetwork(),
    notifier,
    PdfView: createFakePdfView(),
    permissions: createFakePermissions(),
    PortalView: createFakePortalView(),
    pushGateway,
    secureStorage: createFakeSecureStorage(),
    signalling: createFakeSignalling(),
    VideoView: createFakeVideoView(),
    webrtc: createFakeWebrtc(),
  };
}
