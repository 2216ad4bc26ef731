import { getRangeLayout } from './getRangeLayout';

test.each([
  ['65', '30–100', 0.5],
  ['30', '30–100', 0.25],
  ['9000', '30–100', 0.97],
  ['0', '135–145', 0.03],
  ['200', '<200', 0.75],
  ['60', '>60', 0.25],
])('%s in the range %s is marked at %d', (value, range, expected) => {
  expect(getRangeLayout({ value, range, unit: '' }).marker).toBeCloseTo(
    expected,
  );
});

test.each([
  ['<0.1', '0–1'],
  ['5', 'Negative'],
  ['5', '>0'],
])('%s in the range %s has no bar', (value, range) => {
  expect(getRangeLayout({ value, range, unit: '' })).toBeNull();
});
