import { useTranslation } from 'react-i18next';

import { useTimeFormat } from './useTimeFormat';

export function useVisitFormat() {
  const { t } = useTranslation();
  const { formatDay, formatShortDate, formatTimeWithZone } = useTimeFormat();

  return {
    /** Follow-up · 30 min */
    formatVisitType: ({ type, durationMin }) =>
      t('appointments:typeAndDuration', {
        type: t(`visitTypes.${type}`),
        minutes: durationMin,
      }),
    /** Follow-up · Feb 9 */
    formatVisitTitle: ({ type, start }) =>
      `${t(`visitTypes.${type}`)} · ${formatShortDate(start)}`,
    /** Tue, Feb 9 at 10:00 AM EST */
    formatVisitTime: instant =>
      t('appointments:dayAndTime', {
        day: formatDay(instant),
        time: formatTimeWithZone(instant),
      }),
  };
}
