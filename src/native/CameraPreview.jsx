import { Suspense } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CameraType } from 'react-native-camera-kit';

/** Fills its parent with the front camera, which WebRTC cannot open until this unmounts. */
export function CameraPreview({ label, onError }) {
  // The library exports Camera as a lazy component, which would suspend the whole app.
  return (
    <Suspense>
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
    </Suspense>
  );
}
