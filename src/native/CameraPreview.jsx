import { StyleSheet } from 'react-native';
import { Camera, CameraType } from 'react-native-camera-kit';

/** Fills its parent with the front camera, which WebRTC cannot open until this unmounts. */
export function CameraPreview({ label, onError }) {
  return (
    <Camera
      accessible
      accessibilityLabel={label}
      cameraType={CameraType.Front}
      resizeMode="cover"
      focusMode="off"
      zoomMode="off"
      onError={() => onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}
