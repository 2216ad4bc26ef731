import { screen } from '@testing-library/react-native';

import {
  buildAppointment,
  buildScheduleEntry,
  buildScheduleSummary,
} from '../../../../test/factories/appointments';
import { buildClinicianUser } from '../../../../test/factories/session';
import { inMemoryServer } from '../../../../test/inMemoryServer';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { ScheduleScreen } from './ScheduleScreen';

function renderSchedule({ entries = [], summary } = {}) {
  inMemoryServer.setResponse('GET /schedule', entries.map(buildScheduleEntry));
  inMemoryServer.setResponse(
    'GET /schedule/summary',
    buildScheduleSummary(summary),
  );
  return renderScreen(ScheduleScreen, { user: buildClinicianUser() });
}

// Tuesday, 9:57 AM in New York.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-02-09T14:57:00Z') }));
afterEach(() => jest.useRealTimers());

test('shows a waiting patient with their state', async () => {
  await renderSchedule({
    entries: [
      {
        start: '2027-02-09T15:00:00Z',
        isPatientWaiting: true,
        patientState: 'NY',
      },
    ],
  });

  expect(
    await screen.findByRole('button', { name: /Maya Reyes/ }),
  ).toHaveTextContent(/in NY.*Waiting/);
});

test('joins a visit from the timeline', async () => {
  const { onNavigate } = await renderSchedule({
    entries: [{ start: '2027-02-09T15:00:00Z' }],
  });

  await pressButton('Join visit');

  expect(onNavigate).toHaveBeenCalledWith('VisitRoom', { id: 'appointment-1' });
});

test('flags a completed visit whose note is due', async () => {
  await renderSchedule({
    entries: [
      { start: '2027-02-09T14:00:00Z', status: 'completed', isNoteDue: true },
    ],
  });

  expect(await screen.findByText('Note due')).toBeOnTheScreen();
});

test('lists a visit of another local day only in the week', async () => {
  await renderSchedule({ entries: [{ start: '2027-02-09T02:00:00Z' }] });
  await screen.findByText('No visits this day');

  await pressButton('Week');

  expect(
    screen.getByRole('heading', { name: 'Monday, February 8' }),
  ).toBeOnTheScreen();
});

test('requests the next week from its Monday', async () => {
  await renderSchedule();
  await pressButton('Week');

  await pressButton('Next week');

  await screen.findByText('No visits this week');
  expect(inMemoryServer.getRequests('GET /schedule').at(-1).params).toEqual({
    startDate: '2027-02-15',
  });
});

test('opens the note of an earlier visit', async () => {
  const { onNavigate } = await renderSchedule({
    summary: { overdueNotes: [buildAppointment()] },
  });

  await pressButton(/Maya Reyes/);

  expect(onNavigate).toHaveBeenCalledWith('VisitNote', {
    appointmentId: 'appointment-1',
  });
});

test('leads a clinician without hours to Availability', async () => {
  const { onNavigate } = await renderSchedule({
    summary: { hasWeeklyHours: false },
  });

  await pressButton('Set hours');

  expect(onNavigate).toHaveBeenCalledWith('Availability', undefined);
});

test('Retry reloads the summary as well as the visits', async () => {
  inMemoryServer.failNextRequest('GET /schedule');
  inMemoryServer.failNextRequest('GET /schedule/summary');
  await renderSchedule();

  await pressButton('Retry');

  expect(await screen.findByText('Dr. Okafor')).toBeOnTheScreen();
});
