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
        {describeAnswers(checkIn, questionnaire, t).map((row, index) => (
          <DetailRow key={index} {...row} />
        ))}
      </Stack>
    </Card>
  );
}

/** Returns `{ label, value }` rows. `questionnaire` is undefined if its wording is not imported. */
function describeAnswers({ kind, answers }, questionnaire, t) {
  if (kind === 'weekly') {
    return WEEKLY_TOPICS.map((topic, index) => ({
      label: t(`checkIn:weekly.${topic}.topic`),
      value: t(`checkIn:weekly.${topic}.${answers[index]}`),
    }));
  }
  if (questionnaire) {
    return questionnaire.items.map(({ text }, index) => ({
      label: text,
      value: String(answers[index]),
    }));
  }
  return [
    { label: t('checkIn:history.itemScores'), value: answers.join(' · ') },
  ];
}
