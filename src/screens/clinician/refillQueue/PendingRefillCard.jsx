import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Pill } from '../../../components/Pill';
import { Quote } from '../../../components/Quote';
import { Stack } from '../../../components/Stack';
import { useNow } from '../../../hooks/useNow';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { appendCity } from '../../refills/pharmacyAddress';
import { AllergiesRow } from '../medications/AllergiesRow';
import { RefillPatientRow } from './RefillPatientRow';

const MINUTE_MS = 60 * 1000;

/** `onDecide` receives the status that the clinician chose. */
export function PendingRefillCard({ refill, onDecide }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <RefillPatientRow
        refill={refill}
        trailing={<WaitPill refill={refill} />}
        accessibilityHint={t('refills:queue.openChart')}
        onPress={() =>
          navigation.navigate('Chart', { patientId: refill.patientId })
        }
      />
      <RefillContext refill={refill} />
      {refill.note ? (
        <Quote>{t('refills:quote', { text: refill.note })}</Quote>
      ) : null}
      <ButtonRow>
        <Button
          label={t('refills:decisions.denied.action')}
          variant="danger"
          isCompact
          requiresConnection
          onPress={() => onDecide('denied')}
        />
        <Button
          label={t('refills:decisions.needs_visit.action')}
          variant="tonal"
          isCompact
          requiresConnection
          onPress={() => onDecide('needs_visit')}
        />
        <Button
          label={t('refills:decisions.approved.action')}
          icon="check"
          isCompact
          requiresConnection
          onPress={() => onDecide('approved')}
        />
      </ButtonRow>
    </Card>
  );
}

function WaitPill({ refill }) {
  const { t } = useTranslation();
  const { toLocal } = useTimeFormat();
  const now = useNow(MINUTE_MS);
  const isNew = now - Date.parse(refill.createdAt) < 2 * MINUTE_MS;

  return (
    <Pill
      icon="clock-outline"
      label={
        isNew
          ? t('refills:queue.justNow')
          : toLocal(refill.createdAt).from(now, true)
      }
      tone={refill.isOverdue ? 'warning' : 'neutral'}
    />
  );
}

function RefillContext({ refill }) {
  const { t } = useTranslation();
  const { formatShortDate, isToday } = useTimeFormat();
  const { deaSchedule, refillsLeft, lastVisitAt, lastSentAt } = refill;
  const formatPastDay = instant =>
    isToday(instant) ? t('time:today') : formatShortDate(instant);

  return (
    <Stack gap="sm">
      {deaSchedule !== 'none' && (
        <DetailRow
          label={t('medications:controlled')}
          value={t(`medications:deaSchedules.${deaSchedule}`)}
          valueColor="warning"
        />
      )}
      <DetailRow
        label={t('medications:refillsLeft')}
        value={refillsLeft || t('refills:queue.needsPrescription')}
        valueColor={refillsLeft > 0 ? 'text' : 'warning'}
      />
      <AllergiesRow allergies={refill.allergies} />
      <DetailRow
        label={t('refills:queue.lastVisit')}
        value={
          lastVisitAt ? formatPastDay(lastVisitAt) : t('refills:queue.noVisit')
        }
      />
      {lastSentAt ? (
        <DetailRow
          label={t('refills:queue.lastSent')}
          value={formatPastDay(lastSentAt)}
        />
      ) : null}
      <DetailRow
        label={t('refills:pharmacy')}
        value={appendCity(refill.pharmacyName, refill.pharmacyAddress)}
      />
    </Stack>
  );
}
