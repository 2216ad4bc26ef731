import { mergeText } from './mergeText';

test.each([
  ['continues the saved text', 'Calm', 'Calm at work', 'Calm at work'],
  [
    'is an earlier state of the saved text',
    'Calm at work',
    'Calm',
    'Calm at work',
  ],
  [
    'adds a different line',
    'Calm\nSleeps well',
    'Calm\nEats well',
    'Calm\nSleeps well\n\nEats well',
  ],
  [
    'is only the end of a saved line',
    'No nausea',
    'nausea',
    'No nausea\n\nnausea',
  ],
  ['is empty', 'Calm', '', 'Calm'],
])(
  'merges local text that %s',
  (description, savedText, localText, expected) => {
    expect(mergeText({ savedText, localText })).toBe(expected);
  },
);
