import { screen } from '@testing-library/react-native';

import { buildAppointment } from '../../../test/factories/appointments';
import {
  buildClinicianDetail,
  buildInsurance,
} from '../../../test/factories/onboarding';
import { buildUser } from '../../../test/factories/session';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { onboardingRoutes } from '../../navigation/routes/onboardingRoutes';
import { ClinicianDetailScreen } from './ClinicianDetailScreen';
import { MatchesScreen } from './MatchesScreen';

const SLOTS_ROUTE = 'GET /clinicians/{clinicianId}/slots';
const HOLD_ROUTE = 'POST /slots/{slotId}/hold';

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse('2027-01-11T17:00:00Z') }),
);
afterEach(() => jest.useRealTimers());

/** Opens a clinician with one slot at 5:30 PM for a patient in Los Angeles. */
async function openClinician({
  start = '2027-01-15T01:30:00Z',
  bookingTerms,
  ...userFields
} = {}) {
  inMemoryServer.setResponse(
    'GET /clinicians/{clinicianId}',
    buildClinicianDetail({ bookingTerms }),
  );
  inMemoryServer.setResponse(SLOTS_ROUTE, [
    { id: 'slot-1', start, durationMin: 60 },
  ]);
  inMemoryServer.setResponse('POST /appointments', buildAppointment({ start }));
  await renderScreen(MatchesScreen, {
    routes: onboardingRoutes.patient,
    user: buildUser({ timeZone: 'America/Los_Angeles', ...userFields }),
  });
  await pressButton(/Amara Okafor/);
}

async function openBookingConfirm(options) {
  await openClinician(options);
  await pressControl('radio', '5:30 PM');
  await pressButton(/^Continue with/);
}

test('the confirmation shows the day and time in the patient’s time zone', async () => {
  await openBookingConfirm();

  await pressButton('Confirm');

  expect(
    await screen.findByText(/Thursday, January 14 at 5:30 PM PST/),
  ).toBeOnTheScreen();
});

test('a booking error is cleared when the patient leaves to update the insurance', async () => {
  inMemoryServer.setResponse(
    'GET /insurance',
    buildInsurance({ verified: 'rejected', rejectionReason: 'Plan ended.' }),
  );
  inMemoryServer.failNextRequest(HOLD_ROUTE, {
    status: 409,
    code: 'insurance_rejected',
  });
  await openBookingConfirm();
  await pressButton('Confirm');
  await screen.findByText(/needs new details/);

  await pressButton('Update insurance');
  await pressButton('Back');

  await screen.findByText('What to expect');
  expect(screen.queryByText(/needs new details/)).toBeNull();
});

test('the confirmation asks to verify an unverified email', async () => {
  await openBookingConfirm({ isEmailVerified: false });

  await pressButton('Confirm');

  expect(await screen.findByText('Verify your email')).toBeOnTheScreen();
});

test.each([
  ['evaluation', /^Evaluation · /],
  ['follow_up', /^Follow-up · /],
])(
  'Booking confirm names the visit type %s',
  async (visitType, expectedText) => {
    await openBookingConfirm({ bookingTerms: { visitType } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test.each([
  ['2027-01-15T01:30:00Z', /until Wed, Jan 13 at 5:30 PM PST/],
  ['2027-01-12T01:30:00Z', /To change it after booking, contact the care team/],
])(
  'Booking confirm states the change policy of a visit at %s',
  async (start, expectedText) => {
    await openBookingConfirm({ start });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test.each([HOLD_ROUTE, 'POST /appointments'])(
  'slot_taken from %s returns to the picker',
  async route => {
    await openBookingConfirm();
    inMemoryServer.failNextRequest(route, { status: 409, code: 'slot_taken' });
    inMemoryServer.setResponse(SLOTS_ROUTE, []);

    await pressButton('Confirm');

    await screen.findByText('No openings in these two weeks');
    expect(screen.getByText('Slot taken')).toBeOnTheScreen();
  },
);

test('Confirm can be repeated after a lost response', async () => {
  await openBookingConfirm();
  inMemoryServer.failNextRequest('POST /appointments');
  await pressButton('Confirm');
  await screen.findByText(/We can’t reach Fernwell/);

  await pressButton('Confirm');

  expect(await screen.findByText('You’re booked')).toBeOnTheScreen();
});

test.each([
  ['evaluation', 0],
  ['follow_up', 1],
])(
  'the %s picker has %i buttons for later dates',
  async (visitType, expectedCount) => {
    await openClinician({ bookingTerms: { visitType } });

    await screen.findByRole('radio', { name: '5:30 PM' });

    expect(
      screen.queryAllByRole('button', { name: 'Later dates' }),
    ).toHaveLength(expectedCount);
  },
);

test('a clinician without openings offers the care team', async () => {
  inMemoryServer.setResponse(SLOTS_ROUTE, []);
  const { onNavigate } = await renderScreen(ClinicianDetailScreen, {
    params: { clinicianId: 'clinician-1' },
  });

  await pressButton('Contact care team');

  expect(onNavigate).toHaveBeenCalledWith('Messages', {
    draft: expect.stringContaining('open time with Dr. Amara Okafor'),
  });
});

test('times that could not be refreshed are marked as outdated', async () => {
  await openClinician();
  await screen.findByRole('radio', { name: '5:30 PM' });
  await pressButton('Back');
  inMemoryServer.failNextRequest(SLOTS_ROUTE);

  await pressButton(/Amara Okafor/);

  expect(await screen.findByText('Retry')).toBeOnTheScreen();
});

test('a scheduled evaluation replaces the picker', async () => {
  await openClinician({
    bookingTerms: { scheduledEvaluationId: 'appointment-1' },
  });

  await screen.findByText('Your evaluation is booked');

  expect(screen.queryByText('Pick a time')).toBeNull();
});
