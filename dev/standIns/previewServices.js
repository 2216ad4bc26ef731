import { signalling } from '../../src/services/call/signalling';
import { calendar } from './calendar';
import { callAudio } from './callAudio';
import { CameraPreview } from './CameraPreview';
import { DateTimePicker } from './DateTimePicker';
import { deviceLock } from './deviceLock';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { imagePicker } from './imagePicker';
import { network } from './network';
import { notifier } from './notifier';
import { PdfView } from './PdfView';
import { permissions } from './permissions';
import { PortalView } from './PortalView';
import { createPreviewPushGateway } from './pushGateway';
import { secureStorage } from './secureStorage';
import { VideoView } from './VideoView';
import { webrtc } from './webrtc';

// Playwright stores the address of its own server.
const apiBaseUrl =
  localStorage.getItem('apiBaseUrl') ?? `http://${location.hostname}:8000`;

export const previewServices = {
  apiBaseUrl,
  calendar,
  callAudio,
  CameraPreview,
  createPushGateway: createPreviewPushGateway,
  DateTimePicker,
  deviceLock,
  documentPicker,
  files,
  imagePicker,
  network,
  notifier,
  PdfView,
  permissions,
  PortalView,
  secureStorage,
  signalling,
  VideoView,
  webrtc,
};
