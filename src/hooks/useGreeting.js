import { useTranslation } from 'react-i18next';

import { getTimeOfDay } from '../utils/getTimeOfDay';
import { useNow } from './useNow';
import { useTimeFormat } from './useTimeFormat';

export function useGreeting() {
  const { t } = useTranslation();
  const { timeZone } = useTimeFormat();
  const now = useNow(60000);

  return t(`greetings.${getTimeOfDay(now, timeZone)}`);
}
