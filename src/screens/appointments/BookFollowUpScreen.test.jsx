import { screen } from '@testing-library/react-native';

import { addMinutes } from '../../../test/factories/appointments';
import { buildClinicianUser } from '../../../test/factories/session';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { BookFollowUpScreen } from './BookFollowUpScreen';

test('books the chosen slot for the patient', async () => {
  inMemoryServer.setResponse('GET /patients/{patientId}/slots', [
    { id: 'slot-1', start: addMinutes(24 * 60), durationMin: 30 },
  ]);
  await renderScreen(BookFollowUpScreen, {
    params: { patientId: 'patient-1' },
    user: buildClinicianUser(),
  });

  await pressControl('radio', /[AP]M/);
  await pressButton(/^Continue with/);
  await pressButton('Book visit');

  await screen.findByText(/^Booked Maya Reyes/);
  expect(
    inMemoryServer.getRequests('POST /patients/{patientId}/appointments'),
  ).toMatchObject([
    { pathParams: { patientId: 'patient-1' }, body: { slotId: 'slot-1' } },
  ]);
});

test('names the patient who is being booked', async () => {
  await renderScreen(BookFollowUpScreen, {
    params: { patientId: 'patient-1' },
    user: buildClinicianUser(),
  });

  expect(await screen.findByText('Maya Reyes')).toBeOnTheScreen();
});
