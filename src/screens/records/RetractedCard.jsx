import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Quote } from '../../components/Quote';
import { useTimeFormat } from '../../hooks/useTimeFormat';

/** What a patient sees in place of a retracted result or document. */
export function RetractedCard({ title, record }) {
  const { t } = useTranslation();
  const { formatShortDate } = useTimeFormat();

  return (
    <Card>
      <ListRow
        icon="undo-variant"
        tone="neutral"
        title={title}
        subtitle={t('records:retractedDetail', {
          date: formatShortDate(record.createdAt),
        })}
      />
      <Quote>{record.retractionReason}</Quote>
    </Card>
  );
}
