import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useTimeFormat } from '../../hooks/useTimeFormat';

export function VisitModeRow({ appointment }) {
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
        t('appointments:detail.joinFrom', {
          time: formatTimeWithZone(joinOpensAt),
        })
      }
    />
  );
}
