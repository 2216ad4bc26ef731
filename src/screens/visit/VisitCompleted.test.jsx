import { screen } from '@testing-library/react-native';

import { buildAppointment } from '../../../test/factories/appointments';
import { buildHome } from '../../../test/factories/home';
import {
  buildChart,
  buildChartVisit,
  buildSignedNote,
} from '../../../test/factories/records';
import { buildClinicianUser } from '../../../test/factories/session';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { renderScreen } from '../../../test/renderScreen';
import { VisitCompleted } from './VisitCompleted';

const appointment = buildAppointment({ status: 'completed' });
const LATER_VISIT = { id: 'later-visit', start: '2030-02-04T19:00:00Z' };

function renderCompletion(options) {
  return renderScreen(
    () => <VisitCompleted appointment={appointment} />,
    options,
  );
}

test('a patient sees a booked visit in place of Book a follow-up', async () => {
  inMemoryServer.setResponse(
    'GET /home',
    buildHome({ nextVisit: buildAppointment(LATER_VISIT) }),
  );

  await renderCompletion();

  expect(await screen.findByText(/Mon,\sFeb\s4/)).toBeOnTheScreen();
  expect(screen.queryByText('Book a follow-up')).toBeNull();
});

test('a clinician sees the visit after the completed one', async () => {
  inMemoryServer.setResponse(
    'GET /patients/{patientId}/chart',
    buildChart({
      upcomingVisits: [
        buildChartVisit({ id: appointment.id }),
        buildChartVisit(LATER_VISIT),
      ],
    }),
  );

  await renderCompletion({ user: buildClinicianUser() });

  expect(await screen.findByText(/Mon,\sFeb\s4/)).toBeOnTheScreen();
});

test('a signed note is confirmed in place of Write visit note', async () => {
  inMemoryServer.setResponse(
    'GET /appointments/{appointmentId}/note',
    buildSignedNote(),
  );

  await renderCompletion({ user: buildClinicianUser() });

  expect(await screen.findByText(/Your note is signed/)).toBeOnTheScreen();
  expect(screen.queryByText('Write visit note')).toBeNull();
});
