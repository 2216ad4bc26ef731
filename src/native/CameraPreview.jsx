export function CameraPreview() {
  return null;
}
