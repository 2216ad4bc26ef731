import { act, screen } from '@testing-library/react-native';

import {
  addMinutes,
  buildAppointment,
} from '../../../test/factories/appointments';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { clockOffsetMeasured } from '../../store/deviceSlice';
import { JoinButton } from './JoinButton';

function renderButton(overrides, options) {
  const appointment = buildAppointment(overrides);
  return renderScreen(() => <JoinButton appointment={appointment} />, options);
}

afterEach(() => jest.useRealTimers());

test('is disabled before the join window', async () => {
  await renderButton({ start: addMinutes(12) });

  expect(screen.getByRole('button', { name: /^Join at/ })).toBeDisabled();
});

test('enables itself when the join window opens', async () => {
  jest.useFakeTimers();
  await renderButton({ start: addMinutes(12) });

  act(() => jest.advanceTimersByTime(2 * 60 * 1000));

  expect(screen.getByRole('button', { name: 'Join visit' })).toBeEnabled();
});

test('follows the server when the device clock is an hour slow', async () => {
  const { store } = await renderButton({ start: addMinutes(65) });

  act(() => store.dispatch(clockOffsetMeasured(60 * 60 * 1000)));

  expect(screen.getByRole('button', { name: 'Join visit' })).toBeEnabled();
});

test('is disabled after the join window', async () => {
  await renderButton({ start: addMinutes(-31) });

  expect(
    screen.getByRole('button', { name: 'Joining has closed' }),
  ).toBeDisabled();
});

test('is disabled offline', async () => {
  await renderButton({ start: addMinutes(5) }, { isOffline: true });

  expect(screen.getByRole('button', { name: 'Join visit' })).toBeDisabled();
});

test('opens the room of a visit in progress', async () => {
  const { onNavigate } = await renderButton({
    start: addMinutes(-40),
    status: 'in_progress',
    joinClosesAt: addMinutes(20),
  });

  await pressButton('Rejoin visit');

  expect(onNavigate).toHaveBeenCalledWith('VisitRoom', { id: 'appointment-1' });
});
