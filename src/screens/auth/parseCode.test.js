import { parseCode } from './parseCode';

test.each([
  ['a typed digit', '48', '482', '482'],
  ['a deleted digit', '482', '48', '48'],
  ['a typed letter', '48', '48a', '48'],
  ['a seventh digit', '482913', '4829137', '482913'],
  ['a paste with a space', '', ' 482 913\n', '482913'],
  ['a pasted sentence', '', 'For 10 minutes, your code is 482913.', '482913'],
  ['a paste after typed digits', '11', '11482913', '482913'],
  ['a paste after an incorrect code', '111111', '111111482913', '482913'],
  ['an autofill that starts with the typed digits', '48', '482913', '482913'],
])('handles %s', (description, previousCode, text, expectedCode) => {
  expect(parseCode(text, previousCode)).toBe(expectedCode);
});
