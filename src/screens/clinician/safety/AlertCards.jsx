import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { Quote } from '../../../components/Quote';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { formatSelfHarmAnswer } from './formatSelfHarmAnswer';

export function AlertAnswerCard({ alert }) {
  const { t } = useTranslation();
  const formatInstant = useInstantFormat();
  const { kind, answer, submittedAnswer, answeredAt, createdAt, escalatedAt } =
    alert;

  return (
    <Card>
      <ListRow
        icon="alert-circle-outline"
        tone="danger"
        title={t('checkIn:weekly.selfHarm.topic')}
        subtitle={t(`checkIn:alerts.sources.${kind}`)}
      />
      <Divider />
      <DetailRow
        label={t('checkIn:alerts.selectedAnswer')}
        value={formatSelfHarmAnswer(alert, t)}
        valueColor="danger"
      />
      {submittedAnswer !== answer && (
        <DetailRow
          label={t('checkIn:alerts.submittedAnswer')}
          value={
            submittedAnswer === null
              ? t('checkIn:alerts.notFinished')
              : formatSelfHarmAnswer({ kind, answer: submittedAnswer }, t)
          }
        />
      )}
      <DetailRow
        label={t('checkIn:alerts.answeredAt')}
        value={formatInstant(answeredAt)}
      />
      {formatInstant(createdAt) !== formatInstant(answeredAt) && (
        <DetailRow
          label={t('checkIn:alerts.receivedAt')}
          value={formatInstant(createdAt)}
        />
      )}
      {escalatedAt ? (
        <DetailRow
          label={t('checkIn:alerts.escalatedAt')}
          value={formatInstant(escalatedAt)}
        />
      ) : null}
    </Card>
  );
}

export function AcknowledgementCard({
  alert: { acknowledgedAt, acknowledgedBy, note },
}) {
  const { t } = useTranslation();
  const formatInstant = useInstantFormat();

  return (
    <Card>
      <ListRow
        icon="check"
        tone="success"
        title={t('checkIn:alerts.acknowledgedBy', {
          name: acknowledgedBy ?? t('checkIn:alerts.staff'),
        })}
        subtitle={formatInstant(acknowledgedAt)}
      />
      <Quote>{note}</Quote>
    </Card>
  );
}

function useInstantFormat() {
  const { formatShortDate, formatTimeWithZone } = useTimeFormat();
  return instant =>
    `${formatShortDate(instant)}, ${formatTimeWithZone(instant)}`;
}
