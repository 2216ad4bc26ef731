import { screen } from '@testing-library/react-native';

import { buildPage } from '../../../test/factories/buildPage';
import {
  buildDecidedRefill,
  buildMedication,
  buildMedicationChange,
  buildRefill,
} from '../../../test/factories/refills';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { RefillsScreen } from './RefillsScreen';

function setMedication(overrides) {
  inMemoryServer.setResponse('GET /medications', [buildMedication(overrides)]);
}

test('opens the request form for the chosen medication', async () => {
  const { onNavigate } = await renderScreen(RefillsScreen);

  await pressButton('Request refill');

  expect(onNavigate).toHaveBeenCalledWith('RequestRefill', {
    medicationId: 'medication-1',
  });
});

test('shows progress instead of the button while a request is open', async () => {
  setMedication({ latestRefill: buildDecidedRefill({ status: 'approved' }) });

  await renderScreen(RefillsScreen);

  expect(
    await screen.findByLabelText('Approved, step 2 of 3'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Request refill' })).toBeNull();
});

test('offers a visit for a request that needs one', async () => {
  setMedication({ latestRefill: buildRefill({ status: 'needs_visit' }) });

  await renderScreen(RefillsScreen);

  expect(
    await screen.findByRole('button', { name: 'Book a visit' }),
  ).toBeEnabled();
});

test('stops offering a visit once the medication is renewed', async () => {
  setMedication({
    latestRefill: buildDecidedRefill({
      status: 'needs_visit',
      decidedAt: '2026-12-02T15:00:00Z',
    }),
    changes: [
      buildMedicationChange({
        kind: 'renewed',
        createdAt: '2026-12-09T15:00:00Z',
      }),
    ],
  });

  await renderScreen(RefillsScreen);

  await screen.findByRole('button', { name: 'Request refill' });
  expect(screen.queryByRole('button', { name: 'Book a visit' })).toBeNull();
});

test('shows the reason for a denial in the history', async () => {
  const refill = buildDecidedRefill({ status: 'denied', reason: 'Too early.' });
  inMemoryServer.setResponse('GET /refills', buildPage([refill]));

  await renderScreen(RefillsScreen);

  expect(await screen.findByText('“Too early.” Dr. Okafor')).toBeOnTheScreen();
});

test('shows the empty state when every medication is stopped', async () => {
  setMedication({ stoppedAt: '2026-12-02T15:00:00Z' });

  await renderScreen(RefillsScreen);

  expect(await screen.findByText('Nothing to refill')).toBeOnTheScreen();
});

test('loads the medications after a retry', async () => {
  inMemoryServer.failNextRequest('GET /medications');
  await renderScreen(RefillsScreen);

  await pressButton('Retry');

  expect(await screen.findByText('Sertraline 50 mg')).toBeOnTheScreen();
});
