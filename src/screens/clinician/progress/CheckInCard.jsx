import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { WEEKLY_TOPICS } from '../../checkIn/weeklyTopics';

/** Without the imported `questionnaire`, its items are shown by number. */
export function CheckInCard({ checkIn, questionnaire }) {
  const { t } = useTranslation();
  const { formatShortDate } = useTimeFormat();
  const { kind, date, answers, selfHarmIndex, score, band } = checkIn;

  function describeAnswer(answer, index) {
    if (kind === 'weekly') {
      const topic = WEEKLY_TOPICS[index];
      return {
        label: t(`checkIn:weekly.${topic}.topic`),
        value: t(`checkIn:weekly.${topic}.${answer}`),
      };
    }
    const label =
      questionnaire?.items[index].text ??
      t('checkIn:history.item', { number: index + 1 });
    return { label, value: String(answer) };
  }

  return (
    <Card>
      <ListRow
        title={t(`checkIn:kinds.${kind}.name`)}
        subtitle={formatShortDate(date)}
        trailing={
          band ? (
            <Pill
              tone="primary"
              label={`${score} · ${t(`checkIn:bands.${band}`)}`}
            />
          ) : null
        }
      />
      <Divider />
      {answers.map((answer, index) => (
        <DetailRow
          key={index}
          {...describeAnswer(answer, index)}
          valueColor={index === selfHarmIndex && answer > 0 ? 'danger' : 'text'}
        />
      ))}
    </Card>
  );
}
