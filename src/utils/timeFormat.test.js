import { i18n } from '../i18n/i18n';
import { createTimeFormat } from './timeFormat';

function createFormat(timeZone, language = 'en') {
  return createTimeFormat({ timeZone, t: i18n.getFixedT(language) });
}

afterEach(() => jest.useRealTimers());

test('an instant is shown on the day that it has in the user’s zone', () => {
  expect(
    createFormat('America/Los_Angeles').formatLongDay('2027-01-15T01:30:00Z'),
  ).toBe('Thursday, January 14');
});

test.each([
  ['2027-03-12T19:00:00Z', '12:00\u00a0PM\u00a0MST'],
  ['2027-03-14T18:00:00Z', '11:00\u00a0AM\u00a0MST'],
])(
  '%s is %s in Phoenix, which has no daylight saving',
  (instant, expectedTime) => {
    expect(createFormat('America/Phoenix').formatTimeWithZone(instant)).toBe(
      expectedTime,
    );
  },
);

test.each(['Pacific/Honolulu', 'Pacific/Guam'])(
  'a date without a time keeps its day in %s',
  timeZone => {
    expect(createFormat(timeZone).formatDate('1991-07-01')).toBe(
      'Jul\u00a01,\u00a01991',
    );
  },
);

test('the day after a 23-hour day is tomorrow', () => {
  jest.useFakeTimers({ now: Date.parse('2027-03-14T15:00:00Z') });

  expect(
    createFormat('America/New_York').formatRelativeDay('2027-03-15T13:00:00Z'),
  ).toBe('Tomorrow');
});

test('dates follow the language', () => {
  expect(
    createFormat('America/New_York', 'es').formatLongDay(
      '2027-01-12T15:00:00Z',
    ),
  ).toBe('Martes, 12 de enero');
});

test('a short Spanish date has no period, so it can end a sentence', () => {
  expect(createFormat('America/New_York', 'es').formatDay('2027-01-13')).toBe(
    'Mié 13\u00a0ene',
  );
});
