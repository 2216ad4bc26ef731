import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';

import { selectClockOffsetMs } from '../store/deviceSlice';

/** Returns the server's time in epoch milliseconds, updated every `intervalMs` and on resume. */
export function useNow(intervalMs) {
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setDeviceTime(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return deviceTime + clockOffsetMs;
}
