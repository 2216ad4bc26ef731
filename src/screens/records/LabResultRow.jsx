import { ListRow } from '../../components/ListRow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { appendUnit } from './labValues';

export function LabResultRow({ labResult, trailing }) {
  const { formatShortDate } = useTimeFormat();
  const { test, value, unit, collectedAt } = labResult;

  return (
    <ListRow
      icon="flask-outline"
      tone="info"
      title={test}
      subtitle={`${appendUnit(value, unit)} · ${formatShortDate(collectedAt)}`}
      trailing={trailing}
    />
  );
}
