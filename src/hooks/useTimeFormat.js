import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectClockOffsetMs } from '../store/deviceSlice';
import { createTimeFormat, getDeviceTimeZone } from '../utils/timeFormat';
import { useUser } from './useUser';

/** Returns date and time formatters for the user's time zone and language. */
export function useTimeFormat() {
  const { t } = useTranslation();
  const userTimeZone = useUser()?.timeZone;
  const clockOffsetMs = useSelector(selectClockOffsetMs);

  return useMemo(
    () =>
      createTimeFormat({
        t,
        timeZone: userTimeZone ?? getDeviceTimeZone(),
        clockOffsetMs,
      }),
    [t, userTimeZone, clockOffsetMs],
  );
}
