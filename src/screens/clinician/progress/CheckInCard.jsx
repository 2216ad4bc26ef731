import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Stack } from '../../../components/Stack';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { WEEKLY_TOPICS } from '../../checkIn/weeklyTopics';
import { ItemScores } from './ItemScores';

export function CheckInCard({ checkIn, questionnaire }) {
  const { t } = useTranslation();
  const { formatShortDate } = useTimeFormat();
  const { kind, date, answers, selfHarmIndex, score, band } = checkIn;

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
      {answers[selfHarmIndex] > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t(`checkIn:alerts.causes.${kind}`)}
        />
      )}
      <Divider />
      <Stack gap="sm">
        {kind === 'weekly' ? (
          WEEKLY_TOPICS.map((topic, index) => (
            <DetailRow
              key={topic}
              label={t(`checkIn:weekly.${topic}.topic`)}
              value={t(`checkIn:weekly.${topic}.${answers[index]}`)}
            />
          ))
        ) : (
          <ItemScores checkIn={checkIn} questionnaire={questionnaire} />
        )}
      </Stack>
    </Card>
  );
}
