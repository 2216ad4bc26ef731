import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildMedicationDoses } from '../../../test/factories/checkIns';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { renderScreen } from '../../../test/renderScreen';
import { DoseTimesScreen } from './DoseTimesScreen';

const CHANGE_ROUTE = 'PUT /dose-times/{doseTimeId}';

async function openSheet(buttonName) {
  inMemoryServer.setResponse('GET /dose-schedule', [buildMedicationDoses()]);
  await renderScreen(DoseTimesScreen);
  await userEvent.press(
    await screen.findByRole('button', { name: buttonName }),
  );
}

test('renders the empty state without medications', async () => {
  await renderScreen(DoseTimesScreen);

  expect(await screen.findByText('No medications yet')).toBeOnTheScreen();
});

test('adds a suggested time', async () => {
  await openSheet('Add a time for Sertraline');

  await userEvent.press(screen.getByRole('radio', { name: 'Bedtime' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Reminder set for 10:00 PM');
  expect(
    inMemoryServer.getRequests('POST /medications/{medicationId}/dose-times'),
  ).toMatchObject([{ body: { time: '22:00' } }]);
});

test('changes a time with the picker', async () => {
  await openSheet(/Change 8:00/);

  await userEvent.press(screen.getByRole('button', { name: /^Time/ }));
  fireEvent.changeText(screen.getByLabelText('Time'), '07:30');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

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

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(
    await screen.findByText('You already have a reminder at that time.'),
  ).toBeOnTheScreen();
});

test('removes a time after confirmation', async () => {
  await openSheet(/Remove 8:00/);

  await userEvent.press(screen.getByRole('button', { name: 'Remove' }));

  await screen.findByText('Reminder removed');
  expect(
    inMemoryServer.getRequests('DELETE /dose-times/{doseTimeId}'),
  ).toHaveLength(1);
});
