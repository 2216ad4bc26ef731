import { screen } from '@testing-library/react-native';

import { buildMedicationDoses } from '../../../test/factories/checkIns';
import { inMemoryServer } from '../../../test/inMemoryServer';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { DoseTimesScreen } from './DoseTimesScreen';

const CHANGE_ROUTE = 'PUT /dose-times/{doseTimeId}';

async function openSheet(buttonName) {
  inMemoryServer.setResponse('GET /dose-schedule', [buildMedicationDoses()]);
  await renderScreen(DoseTimesScreen);
  await pressButton(buttonName);
}

test('renders the empty state without medications', async () => {
  await renderScreen(DoseTimesScreen);

  expect(await screen.findByText('No medications yet')).toBeOnTheScreen();
});

test('adds a suggested time', async () => {
  await openSheet('Add a time for Sertraline');

  await pressControl('radio', 'Bedtime');
  await pressButton('Save');

  await screen.findByText('Reminder set for 10:00 PM');
  expect(
    inMemoryServer.getRequests('POST /medications/{medicationId}/dose-times'),
  ).toMatchObject([{ body: { time: '22:00' } }]);
});

test('changes a time with the picker', async () => {
  await openSheet(/Change 8:00/);

  await pressButton(/^Time/);
  await fillField('Time', '07:30');
  await pressButton('Save');

  await screen.findByText('Reminder set for 7:30 AM');
  expect(inMemoryServer.getRequests(CHANGE_ROUTE)).toMatchObject([
    { body: { time: '07:30' } },
  ]);
});

test('a refused time shows the reason in the sheet', async () => {
  inMemoryServer.failNextRequest(CHANGE_ROUTE, {
    status: 409,
    code: 'duplicate_dose_time',
  });
  await openSheet(/Change 8:00/);

  await pressButton('Save');

  expect(
    await screen.findByText('You already have a reminder at that time.'),
  ).toBeOnTheScreen();
});

test('removes a time after confirmation', async () => {
  await openSheet(/Remove 8:00/);

  await pressButton('Remove');

  await screen.findByText('Reminder removed');
  expect(
    inMemoryServer.getRequests('DELETE /dose-times/{doseTimeId}'),
  ).toHaveLength(1);
});
