import { screen, userEvent } from '@testing-library/react-native';

import { buildSafetyAlert } from '../../../../test/factories/checkIns';
import { buildClinicianUser } from '../../../../test/factories/session';
import { inMemoryServer } from '../../../../test/inMemoryServer';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { SafetyAlertScreen } from './SafetyAlertScreen';

const ACKNOWLEDGE_ROUTE = 'POST /safety-alerts/{alertId}/acknowledge';

beforeEach(async () => {
  await renderScreen(SafetyAlertScreen, {
    user: buildClinicianUser(),
    params: { id: 'alert-1' },
  });
  await screen.findByText('Jordan Beck');
});

async function acknowledgeAlert(note) {
  await userEvent.paste(screen.getByLabelText('Your note'), note);
  await pressButton('Acknowledge');
}

test('says when the patient did not finish the form', () => {
  expect(screen.getByText('Form not finished')).toBeOnTheScreen();
});

test('an acknowledgement requires a note', async () => {
  await acknowledgeAlert(' ');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
});

test('an acknowledgement sends its note', async () => {
  await acknowledgeAlert('Called.');

  await screen.findByText('Previous screen');
  expect(inMemoryServer.getRequests(ACKNOWLEDGE_ROUTE)).toMatchObject([
    { body: { note: 'Called.' } },
  ]);
});

test('the typed note is kept when staff acknowledged first', async () => {
  inMemoryServer.failNextRequest(ACKNOWLEDGE_ROUTE, {
    status: 409,
    code: 'alert_already_acknowledged',
  });
  inMemoryServer.setResponse(
    'GET /safety-alerts/{alertId}',
    buildSafetyAlert({
      acknowledgedAt: '2030-01-14T17:00:00Z',
      note: 'Reached.',
    }),
  );

  await acknowledgeAlert('Called.');

  await screen.findByText('Acknowledged by staff');
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Called.');
});
