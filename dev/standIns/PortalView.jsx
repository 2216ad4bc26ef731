import { useEffect, useEffectEvent } from 'react';

const FRAME_STYLE = { flex: 1, border: 0 };

export function PortalView({ url, onLoad, onError }) {
  const reportError = useEffectEvent(() => onError());

  // An iframe never reports a failed load, so the address is probed separately.
  useEffect(() => {
    fetch(url, { mode: 'no-cors' }).then(
      response => response.status >= 400 && reportError(),
      () => reportError(),
    );
  }, [url]);

  return (
    <iframe title="Portal" src={url} onLoad={onLoad} style={FRAME_STYLE} />
  );
}
