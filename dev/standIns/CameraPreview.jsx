import { useEffect, useEffectEvent, useState } from 'react';

import { createCaptureDevice } from '../../src/services/call/captureDevice';
import { VideoView } from './VideoView';
import { webrtc } from './webrtc';

export function CameraPreview({ label, onError }) {
  const [stream, setStream] = useState(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const camera = createCaptureDevice({
      webrtc,
      kind: 'video',
      onStreamChange: setStream,
    });
    camera.start(true).then(isStarted => isStarted || reportError());
    return () => {
      camera.stop();
    };
  }, []);

  return <VideoView stream={stream} label={label} isMirrored />;
}
