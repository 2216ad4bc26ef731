import { buildFileName } from './buildFileName';

test.each([
  ['Guía del sueño', 'Guia-del-sueno.pdf'],
  ['ECG 2/4: 100% normal', 'ECG-2-4-100-normal.pdf'],
  ['睡眠', 'document.pdf'],
])('the title %s becomes %s', (title, expected) => {
  expect(buildFileName(title)).toBe(expected);
});
