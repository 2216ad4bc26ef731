import { useTranslation } from 'react-i18next';

import {
  recordsApi,
  useGetLabResultQuery,
  useMarkLabResultReadMutation,
} from '../../api/recordsApi';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { DetailSkeleton } from '../../components/TextSkeleton';
import { useListFallback } from '../../hooks/useListFallback';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { AskButton } from './AskButton';
import { LabResultDetail } from './LabResultDetail';
import { RetractedCard } from './RetractedCard';
import { useMarkRead } from './useMarkRead';

export function LabResultScreen({ route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useTimeFormat();
  const labResultQuery = useListFallback(
    useGetLabResultQuery(id),
    recordsApi.endpoints.getLabResults,
    id,
  );
  const labResult = labResultQuery.currentData;
  const [markRead] = useMarkLabResultReadMutation();
  useMarkRead(labResult, markRead);

  const askButton = labResult && !labResult.retractedAt && (
    <AskButton
      label={t('records:labs.ask')}
      draft={t('records:labs.askDraft', {
        test: labResult.test,
        date: formatDate(labResult.collectedAt),
      })}
    />
  );

  return (
    <Screen
      title={t('records:labs.title')}
      query={labResultQuery}
      footer={askButton}
      isFooterPlain
    >
      <QueryState query={labResultQuery} skeleton={<DetailSkeleton />}>
        {() =>
          labResult.retractedAt ? (
            <RetractedCard
              title={t('records:labs.retracted')}
              record={labResult}
            />
          ) : (
            <LabResultDetail labResult={labResult} />
          )
        }
      </QueryState>
    </Screen>
  );
}
