export { createFakeVideoView as createFakeCameraPreview } from './VideoView';
