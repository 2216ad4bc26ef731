import { screen, userEvent } from '@testing-library/react-native';

import {
  addMinutes,
  buildAppointment,
} from '../../../test/factories/appointments';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { RescheduleScreen } from './RescheduleScreen';

const RESCHEDULE_ROUTE = 'POST /appointments/{appointmentId}/reschedule';
const SLOTS_ROUTE = 'GET /clinicians/{clinicianId}/slots';
const SLOT = { id: 'slot-1', start: addMinutes(2 * 24 * 60), durationMin: 30 };

function renderReschedule(overrides, slot = SLOT) {
  inMemoryServer.setResponse(
    'GET /appointments/{appointmentId}',
    buildAppointment(overrides),
  );
  inMemoryServer.setResponse(SLOTS_ROUTE, [slot]);
  return renderScreen(RescheduleScreen, { params: { id: 'appointment-1' } });
}

const findTimeChoice = () => screen.findByRole('radio', { name: /[AP]M/ });

async function chooseSlot() {
  await userEvent.press(await findTimeChoice());
  await pressButton(/^Continue with/);
}

test('names the slot that the visit moves from', async () => {
  await renderReschedule();

  await chooseSlot();
  await pressButton('Move visit');

  await screen.findByText(/^Visit moved to/);
  expect(inMemoryServer.getRequests(RESCHEDULE_ROUTE)[0].body).toEqual({
    slotId: 'slot-1',
    previousSlotId: 'booked-slot-1',
  });
});

test.each([
  [23, 1],
  [25, 0],
])(
  'a time %i hours ahead shows %i warnings that only the care team can change it',
  async (hours, expectedCount) => {
    await renderReschedule({}, { ...SLOT, start: addMinutes(hours * 60) });

    await chooseSlot();

    expect(
      screen.queryAllByText(/you’ll need to contact the care team/),
    ).toHaveLength(expectedCount);
  },
);

test('returns to the picker when the slot was taken', async () => {
  await renderReschedule();
  await chooseSlot();
  inMemoryServer.failNextRequest(RESCHEDULE_ROUTE, {
    status: 409,
    code: 'slot_taken',
  });
  inMemoryServer.setResponse(SLOTS_ROUTE, []);

  await pressButton('Move visit');

  expect(await screen.findByText(/^Slot taken/)).toBeOnTheScreen();
  expect(screen.queryByText('Move this visit?')).toBeNull();
});

test('keeps the chosen time after a network failure', async () => {
  await renderReschedule();
  await chooseSlot();
  inMemoryServer.failNextRequest(RESCHEDULE_ROUTE);
  await pressButton('Move visit');
  await screen.findByText(/Check your connection/);

  await pressButton('Move visit');

  expect(await screen.findByText(/^Visit moved to/)).toBeOnTheScreen();
});

test('selects the time that an alert offered', async () => {
  await renderReschedule({ earlierOpeningStart: SLOT.start });

  expect(await findTimeChoice()).toBeChecked();
});

test('says so when the offered time is gone', async () => {
  await renderReschedule({ earlierOpeningStart: addMinutes(60, SLOT.start) });

  expect(
    await screen.findByText('That earlier time has been taken'),
  ).toBeOnTheScreen();
});

test('leads to the details of a visit that can no longer move', async () => {
  const { onNavigate } = await renderReschedule({ start: addMinutes(60) });

  await pressButton('See visit details');

  expect(onNavigate).toHaveBeenCalledWith('AppointmentDetail', {
    id: 'appointment-1',
  });
});
