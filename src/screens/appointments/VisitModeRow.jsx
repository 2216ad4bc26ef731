import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { getJoinState } from './appointmentState';

export function VisitModeRow({ appointment, now }) {
  const { t } = useTranslation();
  const { formatTimeWithZone } = useTimeFormat();
  const { isHeldByPhone, joinOpensAt, status } = appointment;

  if (isHeldByPhone) {
    return (
      <ListRow icon="phone-outline" title={t('appointments:detail.phone')} />
    );
  }
  return (
    <ListRow
      icon="video-outline"
      title={t('appointments:detail.video')}
      subtitle={
        status === 'scheduled' &&
        getJoinState(appointment, now) !== 'closed' &&
        t('appointments:detail.joinFrom', {
          time: formatTimeWithZone(joinOpensAt),
        })
      }
    />
  );
}
