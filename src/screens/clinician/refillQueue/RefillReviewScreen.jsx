import { useTranslation } from 'react-i18next';

import {
  useGetPendingRefillsQuery,
  useGetRefillQuery,
} from '../../../api/refillsApi';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SkeletonRows } from '../../../components/Skeleton';
import { RefillFacts } from '../../refills/RefillFacts';
import { RefillReason } from '../../refills/RefillReason';
import { RefillStatusPill } from '../../refills/RefillStatusPill';
import { PendingRefills } from './PendingRefills';

/** One request: its queue card while it is pending, and its outcome afterwards. */
export function RefillReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const refillQuery = useGetRefillQuery(id);
  const pendingQuery = useGetPendingRefillsQuery();
  const patientId = refillQuery.currentData?.patientId;

  return (
    <Screen
      title={t('refills:detailTitle')}
      query={refillQuery}
      footer={
        patientId && (
          <Button
            label={t('refills:queue.openChart')}
            variant="tonal"
            onPress={() => navigation.navigate('Chart', { patientId })}
          />
        )
      }
    >
      <QueryState query={refillQuery} skeleton={<SkeletonRows count={2} />}>
        {refill =>
          refill.decidedAt ? (
            <Outcome refill={refill} />
          ) : (
            <QueryState
              query={pendingQuery}
              skeleton={<SkeletonRows count={2} />}
            >
              {queue => (
                <PendingRefills
                  refills={queue.filter(
                    pendingRefill => pendingRefill.id === id,
                  )}
                />
              )}
            </QueryState>
          )
        }
      </QueryState>
    </Screen>
  );
}

function Outcome({ refill }) {
  const { name } = refill.patient;

  return (
    <>
      <Card>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          trailing={<RefillStatusPill status={refill.status} />}
        />
        <RefillReason refill={refill} />
      </Card>
      <RefillFacts refill={refill} />
    </>
  );
}
