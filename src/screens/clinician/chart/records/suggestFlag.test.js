import { suggestFlag } from './suggestFlag';

test.each([
  ['22', '30–100', 'low'],
  ['30', '30–100', 'normal'],
  ['101', '30–100', 'high'],
  ['240', '<200', 'high'],
  ['200', '<200', null],
  ['Negative', 'Negative', null],
])('%s in the range %s suggests %p', (value, range, expected) => {
  expect(suggestFlag({ value, range, unit: '' })).toBe(expected);
});
