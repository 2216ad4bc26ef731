import NativeDateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { Platform } from 'react-native';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const IOS_DISPLAYS = { date: 'inline', time: 'spinner' };

/**
 * Picks a wall-clock `value`: "2027-02-09" in `mode` "date", "14:30" in `mode` "time".
 * It is drawn in place on iOS. On Android it is a dialog, which calls `onClose` as it closes.
 */
export function DateTimePicker({
  mode,
  value,
  label,
  locale,
  onChange,
  onClose,
}) {
  // Neither noon nor the fixed date falls in a daylight-saving gap of the device's zone.
  const date = moment(
    mode === 'date' ? `${value}T12:00` : `2020-01-15T${value}`,
  ).toDate();

  function selectDate(_, selectedDate) {
    if (Platform.OS === 'android') {
      onClose();
    }
    onChange(moment(selectedDate).format(FORMATS[mode]));
  }

  const handlers = { onValueChange: selectDate, onDismiss: onClose };
  // A new handler makes the library reset its open Android dialog to `value`.
  const [initialHandlers] = useState(handlers);

  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      minuteInterval={15}
      locale={locale}
      value={date}
      {...(Platform.OS === 'android' ? initialHandlers : handlers)}
    />
  );
}
