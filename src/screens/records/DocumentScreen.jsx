import { useTranslation } from 'react-i18next';

import {
  recordsApi,
  useGetDocumentQuery,
  useMarkDocumentReadMutation,
} from '../../api/recordsApi';
import { PdfViewer } from '../../components/pdf/PdfViewer';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { TextSkeleton } from '../../components/TextSkeleton';
import { useListFallback } from '../../hooks/useListFallback';
import { RetractedCard } from './RetractedCard';

export function DocumentScreen({ route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const documentQuery = useListFallback(
    useGetDocumentQuery(id),
    recordsApi.endpoints.getDocuments,
    id,
  );
  const [markRead] = useMarkDocumentReadMutation();
  const document = documentQuery.currentData;

  if (document && !document.retractedAt) {
    return (
      <PdfViewer
        key={id}
        title={document.title}
        path={document.fileUrl}
        onOpen={() => document.isUnread && markRead(id)}
      />
    );
  }
  return (
    <Screen title={t('records:documents.title')} query={documentQuery}>
      <QueryState
        query={documentQuery}
        skeleton={<TextSkeleton lineCount={12} />}
      >
        {record => (
          <RetractedCard
            title={t('records:documents.retracted')}
            record={record}
          />
        )}
      </QueryState>
    </Screen>
  );
}
