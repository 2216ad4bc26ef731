import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { useTimeFormat } from '../../../hooks/useTimeFormat';

export function AlertHistoryCard({ alerts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useTimeFormat();

  return (
    <ListCard>
      {alerts.map(({ id, answeredAt, acknowledgedAt }) => (
        <ListRow
          key={id}
          icon="alert-circle-outline"
          tone="danger"
          title={t('checkIn:alerts.title')}
          subtitle={formatShortDate(answeredAt)}
          trailing={
            acknowledgedAt ? (
              <Pill label={t('checkIn:alerts.acknowledged')} />
            ) : (
              <Pill tone="danger" label={t('checkIn:alerts.open')} />
            )
          }
          onPress={() => navigation.navigate('SafetyAlert', { id })}
        />
      ))}
    </ListCard>
  );
}
