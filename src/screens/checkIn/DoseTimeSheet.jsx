import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  useAddDoseTimeMutation,
  useChangeDoseTimeMutation,
} from '../../api/doseApi';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ChoiceChip } from '../../components/forms/ChoiceChip';
import { Row } from '../../components/Row';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useToast } from '../../hooks/useToast';
import { DateTimeFields } from '../../components/forms/DateTimeFields';
import { DAY_PERIODS } from './dayPeriods';

/** Changes `doseTime`, or adds one to `medication` if it is null. */
export function DoseTimeSheet({ medication, doseTime, onClose }) {
  const { t } = useTranslation();
  const { formatClockTime } = useTimeFormat();
  const showToast = useToast();
  const { requestPermission } = useNotificationPermission();
  const [addDoseTime] = useAddDoseTimeMutation();
  const [changeDoseTime] = useChangeDoseTimeMutation();
  const [time, setTime] = useState(doseTime?.time ?? suggestTime(medication));

  async function saveDoseTime() {
    if (doseTime) {
      await changeDoseTime({ id: doseTime.id, time }).unwrap();
    } else {
      await addDoseTime({ medicationId: medication.id, time }).unwrap();
      await requestPermission();
    }
    showToast(t('checkIn:doseTimes.saved', { time: formatClockTime(time) }));
  }

  return (
    <ConfirmSheet
      isVisible
      title={t('checkIn:doseTimes.sheetTitle')}
      message={`${medication.name} · ${medication.sig}`}
      confirmLabel={t('actions.save')}
      onConfirm={saveDoseTime}
      onClose={onClose}
    >
      <Row
        role="radiogroup"
        aria-label={t('checkIn:doseTimes.sheetTitle')}
        wrap
      >
        {DAY_PERIODS.map(period => (
          <ChoiceChip
            key={period.key}
            label={t(`checkIn:doseTimes.periods.${period.key}`)}
            isSelected={period.time === time}
            onPress={() => setTime(period.time)}
            style={styles.period}
          />
        ))}
      </Row>
      <DateTimeFields
        fields={[
          {
            label: t('checkIn:doseTimes.time'),
            mode: 'time',
            value: time,
            onChange: setTime,
          },
        ]}
      />
    </ConfirmSheet>
  );
}

function suggestTime({ doseTimes }) {
  const usedTimes = doseTimes.map(({ time }) => time);
  const period =
    DAY_PERIODS.find(({ time }) => !usedTimes.includes(time)) ?? DAY_PERIODS[0];
  return period.time;
}

const styles = StyleSheet.create({
  period: { flexGrow: 1, minWidth: '40%' },
});
