import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { RefillReason } from '../../refills/RefillReason';
import { RefillStatusPill } from '../../refills/RefillStatusPill';
import { RefillPatientRow } from './RefillPatientRow';

export function DecidedRefills({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useTimeFormat();

  return (
    <PagedList
      query={query}
      empty={
        <EmptyState
          icon="history"
          title={t('refills:queue.noDecisionsTitle')}
          message={t('refills:queue.noDecisionsMessage')}
        />
      }
      renderRow={refill => (
        <Card>
          <RefillPatientRow
            refill={refill}
            subtitle={`${refill.patient.name} · ${formatShortDate(refill.decidedAt)}`}
            trailing={<RefillStatusPill status={refill.status} />}
            onPress={() =>
              navigation.navigate('RefillDetail', { id: refill.id })
            }
          />
          <RefillReason refill={refill} />
        </Card>
      )}
    />
  );
}
