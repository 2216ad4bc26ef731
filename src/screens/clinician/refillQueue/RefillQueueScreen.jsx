import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useGetDecidedRefillsInfiniteQuery,
  useGetPendingRefillsQuery,
} from '../../../api/refillsApi';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { DecidedRefills } from './DecidedRefills';
import { PendingRefills } from './PendingRefills';

export function RefillQueueScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('pending');
  const isPendingTab = tab === 'pending';
  const pendingQuery = useGetPendingRefillsQuery();
  const decidedQuery = useGetDecidedRefillsInfiniteQuery(undefined, {
    skip: isPendingTab,
  });

  const tabOptions = [
    {
      value: 'pending',
      label: t('refills:queue.pending', {
        count: pendingQuery.data?.length ?? 0,
      }),
    },
    { value: 'decided', label: t('refills:queue.decided') },
  ];

  return (
    <Screen
      isTab
      title={t('refills:queue.title')}
      query={isPendingTab ? pendingQuery : decidedQuery}
      isScrollable={isPendingTab}
      toolbar={
        <SegmentedControl options={tabOptions} value={tab} onChange={setTab} />
      }
    >
      {isPendingTab ? (
        <QueryState query={pendingQuery}>
          {refills => (
            <PendingRefills
              refills={refills}
              empty={
                <EmptyState
                  icon="check-all"
                  title={t('refills:queue.emptyTitle')}
                  message={t('refills:queue.emptyMessage')}
                >
                  <Button
                    label={t('refills:queue.showDecided')}
                    variant="outline"
                    onPress={() => setTab('decided')}
                  />
                </EmptyState>
              }
            />
          )}
        </QueryState>
      ) : (
        <DecidedRefills query={decidedQuery} />
      )}
    </Screen>
  );
}
