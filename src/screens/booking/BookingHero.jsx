import { useTranslation } from 'react-i18next';

import { VisitHero } from '../../components/VisitHero';
import { useTimeFormat } from '../../hooks/useTimeFormat';

export function BookingHero({ type, start, durationMin, children }) {
  const { t } = useTranslation();
  const { formatZoneName, formatFromNow } = useTimeFormat();

  return (
    <VisitHero
      overline={t('booking:confirm.overline', {
        type: t(`visitTypes.${type}`),
        minutes: durationMin,
      })}
      start={start}
      hasZone={false}
      subtitle={`${formatZoneName()} · ${formatFromNow(start)}`}
    >
      {children}
    </VisitHero>
  );
}
