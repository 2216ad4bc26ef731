import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  recordsApi,
  useGetVisitSummaryQuery,
  useMarkVisitSummaryReadMutation,
} from '../../api/recordsApi';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { Headline } from '../../components/Headline';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useListFallback } from '../../hooks/useListFallback';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { AskButton } from './AskButton';
import { buildFileName } from './buildFileName';
import { SignedNote } from './SignedNote';
import { DetailSkeleton } from './TextSkeleton';
import { useMarkRead } from './useMarkRead';

export function VisitSummaryScreen({ navigation, route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const summaryQuery = useListFallback(
    useGetVisitSummaryQuery(id),
    recordsApi.endpoints.getVisitSummaries,
    id,
  );
  const summary = summaryQuery.currentData;
  const [markRead] = useMarkVisitSummaryReadMutation();
  useMarkRead(summary, markRead);

  return (
    <Screen
      title={t('records:visits.title')}
      query={summaryQuery}
      footer={summary && <SummaryActions summary={summary} />}
    >
      {summaryQuery.error?.status === 404 ? (
        <EmptyState
          icon="clipboard-clock-outline"
          title={t('records:visits.pendingTitle')}
          message={t('records:visits.pendingMessage')}
        >
          <Button
            label={t('actions.goBack')}
            variant="outline"
            onPress={navigation.goBack}
          />
        </EmptyState>
      ) : (
        <QueryState query={summaryQuery} skeleton={<DetailSkeleton />}>
          {() => <SummaryDetail summary={summary} />}
        </QueryState>
      )}
    </Screen>
  );
}

function SummaryDetail({ summary }) {
  const { t } = useTranslation();
  const { formatDate } = useTimeFormat();
  const { visit, clinician } = summary;

  return (
    <>
      <Headline
        title={t(`visitTypes.${visit.type}`)}
        subtitle={`${formatDate(visit.start)} · ${clinician.displayName}`}
      />
      <SignedNote note={summary} />
    </>
  );
}

function SummaryActions({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = useTimeFormat().formatDate(summary.visit.start);
  const title = t('records:visits.title');

  const openPdf = () =>
    navigation.navigate('Pdf', {
      title,
      path: `/visit-summaries/${summary.id}/file`,
      fileName: buildFileName(`${title} ${date}`),
    });

  return (
    <ButtonRow>
      <AskButton
        label={t('records:visits.ask')}
        draft={t('records:visits.askDraft', { date })}
      />
      <Button
        label={t('records:pdf.open')}
        icon="file-document-outline"
        variant="tonal"
        onPress={openPdf}
      />
    </ButtonRow>
  );
}
