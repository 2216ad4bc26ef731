import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function renderPicker(platform, props) {
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<DateTimePicker mode="time" value="09:00" {...handlers} {...props} />);
  return { ...handlers, nativeProps: NativeDateTimePicker.mock.lastCall[0] };
}

test('passes a date as that calendar day on the device', () => {
  const { nativeProps } = renderPicker('ios', {
    mode: 'date',
    value: '2027-03-14',
  });

  expect(nativeProps.value).toEqual(new Date(2027, 2, 14, 12));
});

test('reports the selected wall-clock time', () => {
  const { nativeProps, onChange } = renderPicker('ios');

  nativeProps.onValueChange({}, new Date(2020, 0, 15, 14, 30));

  expect(onChange).toHaveBeenCalledWith('14:30');
});

test.each([
  ['android', 1],
  ['ios', 0],
])('a selection on %s calls onClose %i times', (platform, expectedCount) => {
  const { nativeProps, onClose } = renderPicker(platform);

  nativeProps.onValueChange({}, new Date());

  expect(onClose).toHaveBeenCalledTimes(expectedCount);
});

test('a re-render changes no prop of the open Android dialog', () => {
  const { nativeProps } = renderPicker('android');

  screen.rerender(
    <DateTimePicker
      mode="time"
      value="09:00"
      onChange={jest.fn()}
      onClose={jest.fn()}
    />,
  );

  expect(NativeDateTimePicker.mock.lastCall[0]).toEqual(nativeProps);
});
