import { useTranslation } from 'react-i18next';

import { useGetRefillsInfiniteQuery } from '../../api/refillsApi';
import { Card } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { RefillHistoryRow } from './RefillHistoryRow';

export function RefillHistoryScreen() {
  const { t } = useTranslation();
  const refillsQuery = useGetRefillsInfiniteQuery();

  return (
    <Screen
      title={t('refills:history.title')}
      query={refillsQuery}
      isScrollable={false}
    >
      <PagedList
        query={refillsQuery}
        renderRow={refill => (
          <Card>
            <RefillHistoryRow refill={refill} />
          </Card>
        )}
      />
    </Screen>
  );
}
