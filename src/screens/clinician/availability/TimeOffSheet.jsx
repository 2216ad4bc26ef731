import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddTimeOffMutation } from '../../../api/availabilityApi';
import { Button } from '../../../components/Button';
import { DateTimeFields } from '../../../components/forms/DateTimeFields';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Sheet } from '../../../components/Sheet';
import { useAction } from '../../../hooks/useAction';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { useToast } from '../../../hooks/useToast';
import {
  getErrorMessage,
  getFieldErrorMessage,
} from '../../../i18n/errorMessages';
import { addDays, getLocalDate } from '../../../utils/calendarDates';

export function TimeOffSheet({ onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { formatZoneName, timeZone, toLocal } = useTimeFormat();
  const [addTimeOff] = useAddTimeOffMutation();
  const [errorMessage, setErrorMessage] = useState(null);
  const [values, setValues] = useState(() => {
    const tomorrow = addDays(getLocalDate(Date.now(), timeZone), 1);
    return {
      firstDay: tomorrow,
      lastDay: tomorrow,
      isAllDay: true,
      startTime: '09:00',
      endTime: '17:00',
    };
  });

  function changeValue(name, value) {
    const changedValues = { ...values, [name]: value };
    if (name === 'firstDay' && values.lastDay < value) {
      changedValues.lastDay = value;
    }
    setValues(changedValues);
    setErrorMessage(null);
  }

  const [saveTimeOff, isSaving] = useAction(
    async () => {
      const [start, end] = getLocalBounds(values).map(bound =>
        toLocal(bound).toISOString(),
      );
      const { overlappingAppointments } = await addTimeOff({
        start,
        end,
      }).unwrap();
      showToast(
        t('availability:timeOff.added', {
          count: overlappingAppointments.length,
        }),
      );
      onClose();
    },
    error => {
      const [fieldCode] = Object.values(error.fields ?? {}).flat();
      setErrorMessage(
        fieldCode ? getFieldErrorMessage(fieldCode) : getErrorMessage(error),
      );
    },
  );

  const buildField = (name, mode) => ({
    label: t(`availability:timeOff.${name}`),
    mode,
    value: values[name],
    onChange: value => changeValue(name, value),
  });
  const dateFields = [
    buildField('firstDay', 'date'),
    buildField('lastDay', 'date'),
  ];
  const timeFields = [
    buildField('startTime', 'time'),
    buildField('endTime', 'time'),
  ];

  return (
    <Sheet isVisible title={t('availability:timeOff.add')} onClose={onClose}>
      <SwitchRow
        title={t('availability:timeOff.allDay')}
        isOn={values.isAllDay}
        onChange={isOn => changeValue('isAllDay', isOn)}
      />
      <DateTimeFields
        fields={values.isAllDay ? dateFields : [...dateFields, ...timeFields]}
        hint={t('availability:zoneNotice', { zone: formatZoneName() })}
        error={errorMessage}
      />
      <OfflineBanner />
      <Button
        label={t('availability:timeOff.save')}
        isLoading={isSaving}
        requiresConnection
        onPress={saveTimeOff}
      />
    </Sheet>
  );
}

function getLocalBounds({ firstDay, lastDay, isAllDay, startTime, endTime }) {
  return isAllDay
    ? [firstDay, addDays(lastDay, 1)]
    : [`${firstDay}T${startTime}`, `${lastDay}T${endTime}`];
}
