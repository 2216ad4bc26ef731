import { screen } from '@testing-library/react-native';

import { buildAppointment } from '../../../../test/factories/appointments';
import { buildTimeOff } from '../../../../test/factories/availability';
import { buildClinicianUser } from '../../../../test/factories/session';
import { inMemoryServer } from '../../../../test/inMemoryServer';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { AvailabilityScreen } from './AvailabilityScreen';

const renderAvailability = () =>
  renderScreen(AvailabilityScreen, { user: buildClinicianUser() });

async function pressSwitch(name) {
  await pressControl('switch', name);
}

async function pickValue(label, value) {
  await pressButton(new RegExp(`^${label},`));
  await fillField(label, value);
}

describe('weekly hours', () => {
  async function saveBlocks() {
    await pressButton('Save hours');
    await screen.findByText('Hours saved');
    return inMemoryServer.getRequests('PUT /weekly-hours')[0].body.blocks;
  }

  test('saves an edited block', async () => {
    await renderAvailability();

    await pressButton('9 AM–12 PM · Evaluations');
    await pickValue('Until', '13:00');
    await pressButton('Done');

    expect(await saveBlocks()).toEqual([
      { weekday: 1, startMinute: 540, endMinute: 780, visitType: 'evaluation' },
    ]);
  });

  test('saves no block for a day that is switched off', async () => {
    await renderAvailability();

    await pressSwitch('Monday');

    expect(await saveBlocks()).toEqual([]);
  });

  test('names the block that new hours overlap', async () => {
    await renderAvailability();

    await pressButton('Add Monday hours');
    await pickValue('From', '11:30');

    expect(screen.getByText('This overlaps 9 AM–12 PM.')).toBeOnTheScreen();
  });

  test('refuses hours shorter than one visit', async () => {
    await renderAvailability();

    await pressButton('9 AM–12 PM · Evaluations');
    await pickValue('Until', '09:30');

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('keeps the edits when saving fails', async () => {
    inMemoryServer.failNextRequest('PUT /weekly-hours');
    await renderAvailability();
    await pressSwitch('Monday');

    await pressButton('Save hours');

    await screen.findByText(/Check your connection/);
    expect(screen.getByRole('switch', { name: 'Monday' })).not.toBeChecked();
  });

  test('asks before discarding edits', async () => {
    await renderAvailability();
    await pressSwitch('Monday');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('time off', () => {
  async function renderTimeOff(periods = []) {
    inMemoryServer.setResponse('GET /time-off', periods);
    await renderAvailability();
    await pressButton('Time off');
  }

  test('a whole day runs between local midnights across daylight saving', async () => {
    await renderTimeOff();

    await pressButton('Add time off');
    await pickValue('First day', '2027-03-14');
    await pickValue('Last day', '2027-03-14');
    await pressButton('Save time off');

    await screen.findByText('Time off added');
    expect(inMemoryServer.getRequests('POST /time-off')[0].body).toEqual({
      start: '2027-03-14T05:00:00.000Z',
      end: '2027-03-15T04:00:00.000Z',
    });
  });

  test('shows why the server refused the dates', async () => {
    inMemoryServer.failNextRequest('POST /time-off', {
      status: 400,
      code: 'invalid_input',
      fields: { end: ['end_too_early'] },
    });
    await renderTimeOff();

    await pressButton('Add time off');
    await pressButton('Save time off');

    expect(
      await screen.findByText(/^The end must be after the start/),
    ).toBeOnTheScreen();
  });

  test('shows whole days up to the last one included', async () => {
    await renderTimeOff([buildTimeOff()]);

    expect(await screen.findByText(/^Mar 4.* – Mar 6/)).toBeOnTheScreen();
  });

  test('names a visit that is still booked', async () => {
    await renderTimeOff([
      buildTimeOff({ overlappingAppointments: [buildAppointment()] }),
    ]);

    expect(
      await screen.findByRole('button', { name: /Maya Reyes/ }),
    ).toBeOnTheScreen();
  });

  test('removes time off after confirmation', async () => {
    await renderTimeOff([buildTimeOff()]);

    await pressButton(/^Remove time off/);
    await pressButton('Remove');

    expect(await screen.findByText('Time off removed')).toBeOnTheScreen();
  });
});
