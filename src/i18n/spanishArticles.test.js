import { i18n } from './i18n';

const t = i18n.getFixedT('es');

test.each([
  ['1:30 PM', 'Jue 4 feb a la 1:30 PM'],
  ['2:00 PM', 'Jue 4 feb a las 2:00 PM'],
  ['11:00 AM', 'Jue 4 feb a las 11:00 AM'],
])('the article of %s agrees with its hour', (time, expected) => {
  expect(t('appointments:dayAndTime', { day: 'Jue 4 feb', time })).toBe(
    expected,
  );
});

test('a weekday inside a sentence is lowercase and has an article', () => {
  const values = { day: 'Jueves, 4 de febrero', time: '2:00 PM' };

  expect(t('notifications:reminders.visitStart', values)).toBe(
    'Empieza el jueves, 4 de febrero a las 2:00 PM.',
  );
});
