import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../test/factories/session';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { SlotPicker } from './SlotPicker';
import { useSlotPicker } from './useSlotPicker';

const SLOTS_ROUTE = 'GET /clinicians/{clinicianId}/slots';

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse('2027-01-11T17:00:00Z') }),
);
afterEach(() => jest.useRealTimers());

function PickerScreen({ route }) {
  return (
    <SlotPicker
      picker={useSlotPicker({ clinicianId: 'clinician-1', ...route.params })}
    />
  );
}

function renderPicker({ starts = [], user, ...params }) {
  inMemoryServer.setResponse(
    SLOTS_ROUTE,
    starts.map(start => ({ id: start, start, durationMin: 60 })),
  );
  return renderScreen(PickerScreen, { params, user });
}

test('a slot appears on its day in the patient’s time zone', async () => {
  await renderPicker({
    starts: ['2027-01-15T01:30:00Z'],
    user: buildUser({ timeZone: 'America/Los_Angeles' }),
  });

  expect(
    await screen.findByRole('radio', { name: 'Thursday, January 14, 1 open' }),
  ).toBeChecked();
  expect(screen.getByRole('radio', { name: '5:30 PM' })).toBeOnTheScreen();
  expect(screen.getByText('January · Pacific Time')).toBeOnTheScreen();
});

test('a day without slots cannot be chosen', async () => {
  await renderPicker({ starts: ['2027-01-12T15:00:00Z'] });

  expect(
    await screen.findByRole('radio', { name: 'Monday, January 11, Full' }),
  ).toBeDisabled();
});

test('only the times chosen in the assessment are marked as preferred', async () => {
  await renderPicker({
    starts: ['2027-01-12T15:00:00Z', '2027-01-12T19:00:00Z'],
  });

  expect(await screen.findByText(/your preference/)).toHaveTextContent(
    /^Morning/,
  );
});

test('choosing another day shows its times', async () => {
  await renderPicker({
    starts: ['2027-01-12T15:00:00Z', '2027-01-13T19:00:00Z'],
  });

  await pressControl('radio', /January 13/);

  expect(screen.getByRole('radio', { name: '2:00 PM' })).toBeOnTheScreen();
});

test('initialStart selects its slot on a later page', async () => {
  const start = '2027-03-15T14:00:00Z';

  await renderPicker({
    starts: ['2027-03-09T15:00:00Z', start],
    canPage: true,
    initialStart: start,
  });

  expect(await screen.findByRole('radio', { name: /March 15/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: '10:00 AM' })).toBeChecked();
});

test('Later dates requests the next 14 days', async () => {
  await renderPicker({ canPage: true });

  await pressButton('Later dates');

  await screen.findByText('No openings in these two weeks');
  expect(inMemoryServer.getRequests(SLOTS_ROUTE).at(-1).params).toEqual({
    startDate: '2027-01-25',
  });
});

test('paging ends at the page that holds day 90', async () => {
  await renderPicker({ canPage: true, initialStart: '2027-04-11T15:00:00Z' });

  await screen.findByText('No openings in these two weeks');

  expect(screen.getByRole('button', { name: 'Later dates' })).toBeDisabled();
});
