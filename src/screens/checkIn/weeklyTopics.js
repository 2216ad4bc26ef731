/** In the order of the API's `answers`. */
export const WEEKLY_TOPICS = [
  'mood',
  'worry',
  'sleep',
  'focus',
  'sideEffects',
  'goals',
  'selfHarm',
];

export const ANSWER_VALUES = [0, 1, 2, 3];
