import { screen } from '@testing-library/react-native';

import {
  addMinutes,
  buildAppointment,
} from '../../../test/factories/appointments';
import { buildPage } from '../../../test/factories/buildPage';
import { buildUser } from '../../../test/factories/session';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { AppointmentsScreen } from './AppointmentsScreen';

function setAppointments(appointmentsByPeriod) {
  inMemoryServer.setResponse('GET /appointments', ({ params }) =>
    buildPage(appointmentsByPeriod[params.period]),
  );
}

test('offers booking when there is no upcoming visit', async () => {
  await renderScreen(AppointmentsScreen);

  expect(
    await screen.findByRole('button', { name: 'Book a visit' }),
  ).toBeEnabled();
});

test('shows a visit in the time zone of the patient', async () => {
  setAppointments({
    upcoming: [buildAppointment({ start: '2038-01-15T01:30:00Z' })],
  });

  await renderScreen(AppointmentsScreen, {
    user: buildUser({ timeZone: 'America/Denver' }),
  });

  expect(await screen.findByText('Thu, Jan 14')).toBeOnTheScreen();
  expect(screen.getByText('6:30 PM MST')).toBeOnTheScreen();
});

test.each([
  [25, /^Reschedule/],
  [23, /^Join at/],
])('a visit in %i hours offers %s', async (hours, expectedName) => {
  setAppointments({
    upcoming: [buildAppointment({ start: addMinutes(hours * 60) })],
  });

  await renderScreen(AppointmentsScreen);

  expect(
    await screen.findByRole('button', { name: expectedName }),
  ).toBeOnTheScreen();
});

test('opens a visit from the Past tab', async () => {
  setAppointments({ past: [buildAppointment({ status: 'completed' })] });
  const { onNavigate } = await renderScreen(AppointmentsScreen);

  await pressButton('Past');
  await pressButton(/Completed/);

  expect(onNavigate).toHaveBeenCalledWith('AppointmentDetail', {
    id: 'appointment-1',
  });
});

test('explains that a follow-up waits for the evaluation', async () => {
  setAppointments({ upcoming: [buildAppointment({ type: 'evaluation' })] });
  await renderScreen(AppointmentsScreen);
  await screen.findByText('Scheduled');

  await pressButton('Book');

  expect(screen.getByText('Your evaluation comes first')).toBeOnTheScreen();
});
