import { useTranslation } from 'react-i18next';

import {
  useGetDocumentsInfiniteQuery,
  useGetLabResultsInfiniteQuery,
  useGetUnreadRecordCountsQuery,
  useGetVisitSummariesInfiniteQuery,
} from '../../api/recordsApi';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { AskButton } from './AskButton';
import { DocumentCard } from './DocumentCard';
import { LabResultCard } from './LabResultCard';
import { NoteCard } from './NoteCard';
import { UnreadPill } from './UnreadPill';

const EMPTY_ICONS = {
  visits: 'clipboard-text-outline',
  labs: 'flask-outline',
  documents: 'file-document-outline',
};

export function RecordsScreen({ navigation, route }) {
  const tab = route.params?.tab ?? 'visits';
  const { t } = useTranslation();
  const { currentData: unreadCounts } = useGetUnreadRecordCountsQuery();
  const lists = {
    visits: {
      query: useGetVisitSummariesInfiniteQuery(),
      renderRow: note => (
        <NoteCard
          note={note}
          trailing={note.isUnread && <UnreadPill />}
          onPress={() => navigation.navigate('VisitSummary', { id: note.id })}
        />
      ),
    },
    labs: {
      query: useGetLabResultsInfiniteQuery(),
      renderRow: labResult => <LabResultCard labResult={labResult} />,
    },
    documents: {
      query: useGetDocumentsInfiniteQuery(),
      renderRow: document => <DocumentCard document={document} />,
    },
  };
  const tabOptions = Object.keys(lists).map(value => ({
    value,
    label: t(`records:${value}.tab`),
    badgeCount: unreadCounts?.[value],
  }));

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('tabs.Records')}
      query={lists[tab].query}
      headerAction={
        <Button
          label={t('records:plan.title')}
          icon="flag-outline"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('Plan')}
        />
      }
      toolbar={
        <SegmentedControl
          options={tabOptions}
          value={tab}
          onChange={value => navigation.setParams({ tab: value })}
        />
      }
    >
      <PagedList
        key={tab}
        {...lists[tab]}
        empty={
          <EmptyState
            icon={EMPTY_ICONS[tab]}
            title={t(`records:${tab}.emptyTitle`)}
            message={t(`records:${tab}.emptyMessage`)}
          >
            <AskButton label={t('records:ask')} draft={t('records:askDraft')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
