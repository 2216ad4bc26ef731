import {
  buildDoseTime,
  buildMedicationDoses,
} from '../../test/factories/checkIns';
import { listCurrentDoses, listDoseReminders } from './doses';

function buildInput(now, ...doseTimes) {
  return {
    medications: doseTimes.map(doseTime =>
      buildMedicationDoses({ doseTimes: [buildDoseTime(doseTime)] }),
    ),
    timeZone: 'America/New_York',
    now: Date.parse(now),
  };
}

function getNextTwoReminders(input) {
  return listDoseReminders(input)
    .slice(0, 2)
    .map(({ timestamp }) => new Date(timestamp));
}

test('reminders keep their local time across a daylight-saving change', () => {
  const input = buildInput('2027-03-13T06:00Z', { time: '08:00' });

  expect(getNextTwoReminders(input)).toEqual([
    new Date('2027-03-13T13:00Z'),
    new Date('2027-03-14T12:00Z'),
  ]);
});

test('two medications at one time share a reminder', () => {
  const input = buildInput(
    '2027-01-08T06:00Z',
    { time: '08:00' },
    { time: '08:00' },
  );

  expect(getNextTwoReminders(input)).toEqual([
    new Date('2027-01-08T13:00Z'),
    new Date('2027-01-09T13:00Z'),
  ]);
});

test('a dose logged early has no reminder', () => {
  const logs = [{ date: '2027-01-08', takenAt: '2027-01-08T12:00Z' }];
  const input = buildInput('2027-01-08T12:30Z', { time: '08:00', logs });

  expect(getNextTwoReminders(input)[0]).toEqual(new Date('2027-01-09T13:00Z'));
});

test.each([
  ['2027-01-08T05:30Z', ['2027-01-07', '2027-01-08']],
  ['2027-01-08T09:00Z', ['2027-01-08']],
])('at %s the 22:00 dose is listed for %j', (now, expectedDates) => {
  const doses = listCurrentDoses(buildInput(now, { time: '22:00' }));

  expect(doses.map(({ date }) => date)).toEqual(expectedDates);
});
