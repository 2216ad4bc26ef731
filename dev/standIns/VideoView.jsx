import { useEffect, useRef } from 'react';

export function VideoView({ stream, label, isMirrored = false }) {
  const videoRef = useRef(null);

  useEffect(() => {
    videoRef.current.srcObject = stream;
  }, [stream]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      aria-label={label}
      style={{
        ...VIDEO_STYLE,
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

const VIDEO_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
