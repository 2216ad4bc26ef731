import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  recordsApi,
  useGetVisitSummaryQuery,
  useMarkVisitSummaryReadMutation,
} from '../../api/recordsApi';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Headline } from '../../components/Headline';
import { ListRow } from '../../components/ListRow';
import { buildFileName } from '../../components/pdf/buildFileName';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { DetailSkeleton } from '../../components/TextSkeleton';
import { useListFallback } from '../../hooks/useListFallback';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { AskButton } from './AskButton';
import { SignedNote } from './SignedNote';
import { useMarkRead } from './useMarkRead';

export function VisitSummaryScreen({ navigation, route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useTimeFormat();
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
      footer={
        summary && (
          <AskButton
            label={t('records:visits.ask')}
            draft={t('records:visits.askDraft', {
              date: formatDate(summary.visit.start),
            })}
          />
        )
      }
      isFooterPlain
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
  const navigation = useNavigation();
  const { id, visit, clinician } = summary;
  const date = useTimeFormat().formatDate(visit.start);
  const title = t('records:visits.title');

  const openPdf = () =>
    navigation.navigate('Pdf', {
      title,
      path: `/visit-summaries/${id}/file`,
      fileName: buildFileName(`${title} ${date}`),
    });

  return (
    <>
      <Headline
        title={t(`visitTypes.${visit.type}`)}
        subtitle={`${date} · ${clinician.displayName}`}
      />
      <SignedNote note={summary} />
      <Card onPress={openPdf}>
        <ListRow
          icon="file-document-outline"
          tone="info"
          title={t('records:pdf.open')}
          subtitle={t('records:pdf.openHint')}
          hasChevron
        />
      </Card>
    </>
  );
}
