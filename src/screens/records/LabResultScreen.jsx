import { useTranslation } from 'react-i18next';

import {
  recordsApi,
  useGetLabResultQuery,
  useMarkLabResultReadMutation,
} from '../../api/recordsApi';
import { Headline } from '../../components/Headline';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useListFallback } from '../../hooks/useListFallback';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { AskButton } from './AskButton';
import { ClinicianTextCard } from './ClinicianTextCard';
import { EarlierResults } from './EarlierResults';
import { LabValueCard } from './LabValueCard';
import { RetractedCard } from './RetractedCard';
import { DetailSkeleton } from './TextSkeleton';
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
        {() => <LabResultDetail labResult={labResult} />}
      </QueryState>
    </Screen>
  );
}

function LabResultDetail({ labResult }) {
  const { t } = useTranslation();
  const { formatDate, formatShortDate } = useTimeFormat();
  const { clinician, comment, earlierResults = [] } = labResult;

  if (labResult.retractedAt) {
    return (
      <RetractedCard title={t('records:labs.retracted')} record={labResult} />
    );
  }
  return (
    <>
      <Headline
        title={labResult.test}
        subtitle={t('records:labs.collected', {
          date: formatDate(labResult.collectedAt),
        })}
      />
      <LabValueCard labResult={labResult} />
      {comment ? (
        <ClinicianTextCard
          clinician={clinician}
          title={t('records:noteFrom', { name: clinician.shortName })}
          subtitle={formatShortDate(labResult.createdAt)}
        >
          {comment}
        </ClinicianTextCard>
      ) : null}
      {earlierResults.length > 0 && <EarlierResults results={earlierResults} />}
    </>
  );
}
