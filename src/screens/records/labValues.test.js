import { appendUnit, parseLabRange, parseLabValue } from './labValues';

test.each([
  ['22', 22],
  ['.5', 0.5],
  ['1,250', 1250],
  ['−2.5', -2.5],
  ['22 ng/mL', 22],
])('the value %s is numeric', (value, expected) => {
  expect(parseLabValue({ value, unit: 'ng/mL' })).toBe(expected);
});

test.each(['<0.1', 'Negative', '1:160', '2+', '0,125', '1,5', '1 2', ''])(
  'the value "%s" is text',
  value => {
    expect(parseLabValue({ value, unit: '' })).toBeNull();
  },
);

test.each([
  ['30–100', 30, 100],
  ['30 - 100 ng/mL', 30, 100],
  ['0.4 to 4.0', 0.4, 4],
  ['-2 - 2', -2, 2],
  ['4,500-11,000', 4500, 11000],
  ['< 200', null, 200],
  ['≥60', 60, null],
])('the range %s is numeric', (range, low, high) => {
  expect(parseLabRange({ range, unit: 'ng/mL' })).toEqual({ low, high });
});

test.each(['Negative', '100-30', '5-5', ''])(
  'the range "%s" is text',
  range => {
    expect(parseLabRange({ range, unit: '' })).toBeNull();
  },
);

test.each(['22', '22 ng/mL'])('the unit appears once after %s', value => {
  expect(appendUnit(value, 'ng/mL')).toBe('22 ng/mL');
});
