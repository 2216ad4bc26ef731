import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useIsOffline } from '../../hooks/useIsOffline';
import {
  selectUnsentSelfHarmAnswers,
  sendSelfHarmAnswers,
} from '../../store/selfHarmAnswerQueue';

const RETRY_INTERVAL_MS = 15000;

/** Sends queued self-harm answers on selection, launch and reconnection, and then on a timer. */
export function SelfHarmAnswerSender() {
  const dispatch = useDispatch();
  const unsentAnswers = useSelector(selectUnsentSelfHarmAnswers);
  // A change triggers an attempt. It never prevents one, since the phone's report can be wrong.
  const isOffline = useIsOffline();

  useEffect(() => {
    if (unsentAnswers.length === 0) {
      return undefined;
    }
    dispatch(sendSelfHarmAnswers());
    const timer = setInterval(
      () => dispatch(sendSelfHarmAnswers()),
      RETRY_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [dispatch, unsentAnswers, isOffline]);

  return null;
}
