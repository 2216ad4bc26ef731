import { formatBlockTimes, parseEndTime } from './weeklyHours';

test.each([
  [540, 720, '9 AM–12 PM'],
  [780, 1050, '1–5:30 PM'],
  [1200, 1440, '8 PM–12 AM'],
  [0, 1440, '12 AM–12 AM'],
])('formats minutes %i to %i as %s', (startMinute, endMinute, expected) => {
  expect(formatBlockTimes({ startMinute, endMinute })).toBe(expected);
});

test('parses an end at midnight as the end of the day', () => {
  expect(parseEndTime('00:00')).toBe(1440);
});
