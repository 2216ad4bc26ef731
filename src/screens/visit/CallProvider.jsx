import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useUser } from '../../hooks/useUser';
import { createCall } from '../../services/call/createCall';
import { MinimizedCall } from './call/MinimizedCall';
import { CallContext } from './callContext';

/**
 * Owns the call above the navigator, so that no navigation drops it.
 * `activeVisit` is `{ appointment, call }` from `startCall` until `dismissCall`, and else null.
 */
export function CallProvider({ children }) {
  const dispatch = useDispatch();
  const isOfferer = useUser()?.role === 'clinician';
  const [activeVisit, setActiveVisit] = useState(null);
  const [isCallOnScreen, setIsCallOnScreen] = useState(false);
  const dismissCall = useCallback(() => setActiveVisit(null), []);

  // An effect runs after the camera preview has unmounted and released the camera.
  useEffect(() => {
    activeVisit?.call.start();
    return activeVisit?.call.leave;
  }, [activeVisit]);

  function startCall({ appointment, ...callOptions }) {
    const call = dispatch((_dispatch, _getState, { services, httpClient }) =>
      createCall({ services, httpClient, isOfferer, ...callOptions }),
    );
    setActiveVisit({ appointment, call });
    setIsCallOnScreen(true);
  }

  return (
    <CallContext
      value={{ activeVisit, startCall, dismissCall, setIsCallOnScreen }}
    >
      {children}
      {activeVisit && !isCallOnScreen && (
        <MinimizedCall {...activeVisit} onEnded={dismissCall} />
      )}
    </CallContext>
  );
}
