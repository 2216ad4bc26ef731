import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useIsOffline } from '../../hooks/useIsOffline';
import {
  selectUnsentSafetyAnswers,
  sendSafetyAnswers,
} from '../../store/safetyAnswerQueue';

const RETRY_INTERVAL_MS = 15000;

/** Sends queued self-harm answers on selection, launch and reconnection, and then on a timer. */
export function SafetyAnswerSender() {
  const dispatch = useDispatch();
  const unsentAnswers = useSelector(selectUnsentSafetyAnswers);
  // A change triggers an attempt. It never prevents one, since the phone's report can be wrong.
  const isOffline = useIsOffline();

  useEffect(() => {
    if (unsentAnswers.length === 0) {
      return undefined;
    }
    dispatch(sendSafetyAnswers());
    const timer = setInterval(
      () => dispatch(sendSafetyAnswers()),
      RETRY_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [dispatch, unsentAnswers, isOffline]);

  return null;
}
