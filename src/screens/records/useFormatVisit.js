import { useTranslation } from 'react-i18next';

import { useTimeFormat } from '../../hooks/useTimeFormat';

/** Returns `formatVisit(visit)`, which gives "Follow-up · Feb 9". */
export function useFormatVisit() {
  const { t } = useTranslation();
  const { formatShortDate } = useTimeFormat();

  return visit =>
    `${t(`visitTypes.${visit.type}`)} · ${formatShortDate(visit.start)}`;
}
