import { StyleSheet } from 'react-native';
import { RTCView } from 'react-native-webrtc';

/** Fills its parent with `stream`. `isOverlay` draws it above other video on Android. */
export function VideoView({
  stream,
  label,
  isMirrored = false,
  isOverlay = false,
}) {
  return (
    <RTCView
      accessible
      accessibilityLabel={label}
      streamURL={stream.toURL()}
      objectFit="cover"
      mirror={isMirrored}
      zOrder={isOverlay ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
