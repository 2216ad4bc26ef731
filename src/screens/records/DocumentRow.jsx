import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useTimeFormat } from '../../hooks/useTimeFormat';

const KIND_TILES = {
  education: { icon: 'book-open-page-variant-outline', tone: 'warning' },
  visit_summary: { icon: 'clipboard-text-outline', tone: 'primary' },
  other: { icon: 'file-document-outline', tone: 'info' },
};

export function DocumentRow({ document, ...rowProps }) {
  const { t } = useTranslation();
  const { formatShortDate } = useTimeFormat();

  return (
    <ListRow
      {...KIND_TILES[document.kind]}
      title={document.title}
      subtitle={`${t('records:documents.pageCount', { count: document.pageCount })} · ${formatShortDate(document.createdAt)}`}
      hasChevron
      {...rowProps}
    />
  );
}
