import { insertDateSlashes, parseDateInput } from './dateInput';

test.each([
  '07/01/1991',
  '7/1/1991',
  ' 07-01-1991 ',
  '7.1.1991',
  '07011991',
  '1991-07-01',
  'July 1, 1991',
  'Jul 1, 1991',
])('parseDateInput reads %p as July 1, 1991', text => {
  expect(parseDateInput(text)).toBe('1991-07-01');
});

test.each(['', '07/01', '07/01/91', '02/30/1991', '13/01/1991'])(
  'parseDateInput refuses %p',
  text => {
    expect(parseDateInput(text)).toBeNull();
  },
);

test.each([
  ['07', '07'],
  ['070', '07/0'],
  ['07/011', '07/01/1'],
  ['07011991', '07/01/1991'],
  ['1991-07-01', '1991-07-01'],
])('insertDateSlashes turns %p into %p', (text, expected) => {
  expect(insertDateSlashes(text)).toBe(expected);
});
