import { screen } from '@testing-library/react-native';

import { buildPage } from '../../../../test/factories/buildPage';
import {
  buildDecidedRefill,
  buildPendingRefill,
} from '../../../../test/factories/refills';
import { buildClinicianUser } from '../../../../test/factories/session';
import { inMemoryServer } from '../../../../test/inMemoryServer';
import {
  fillField,
  pressButton,
  waitForRequest,
} from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { RefillQueueScreen } from './RefillQueueScreen';

const DECISION_ROUTE = 'PATCH /refills/{refillId}';

function renderQueue(overrides) {
  inMemoryServer.setResponse('GET /refills/pending', [
    buildPendingRefill(overrides),
  ]);
  return renderScreen(RefillQueueScreen, { user: buildClinicianUser() });
}

test.each([
  [null, 'Not recorded'],
  ['', 'None known'],
  ['Penicillin', 'Penicillin'],
])('shows allergies of %j as "%s"', async (allergies, expectedText) => {
  await renderQueue({ allergies });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('approves a refill', async () => {
  await renderQueue();
  await pressButton('Approve');

  await pressButton('Approve and send');

  const { body } = await waitForRequest(DECISION_ROUTE);
  expect(body).toEqual({ status: 'approved', isSentExternally: false });
});

test('approves a request without refills as a new prescription', async () => {
  await renderQueue({ status: 'needs_visit', refillsLeft: 0 });
  await pressButton('Approve');
  await pressButton('More refills');

  await pressButton('Approve and send');

  const { body } = await waitForRequest(DECISION_ROUTE);
  expect(body.refillsLeft).toBe(1);
});

test('has the clinician confirm sending a controlled medication', async () => {
  await renderQueue({ deaSchedule: 'IV' });
  await pressButton('Approve');

  await pressButton('Confirm that I sent it');

  const { body } = await waitForRequest(DECISION_ROUTE);
  expect(body.isSentExternally).toBe(true);
});

test('requires a reason to deny', async () => {
  await renderQueue();
  await pressButton('Deny');

  await pressButton('Deny refill');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
});

test('asks for a visit without a reason', async () => {
  await renderQueue();
  await pressButton('Needs visit');

  await pressButton('Ask for a visit');

  const { body } = await waitForRequest(DECISION_ROUTE);
  expect(body).toEqual({ status: 'needs_visit', reason: '' });
});

test('keeps a typed reason when the sheet is dismissed', async () => {
  await renderQueue();
  await pressButton('Deny');
  await fillField('Reason', 'Too early.');

  await pressButton('Close');
  await pressButton('Deny');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Too early.');
});

test('explains a request that was decided on another device', async () => {
  await renderQueue();
  await pressButton('Approve');
  inMemoryServer.failNextRequest(DECISION_ROUTE, {
    status: 409,
    code: 'refill_already_decided',
  });
  inMemoryServer.setResponse('GET /refills/pending', []);

  await pressButton('Approve and send');

  await screen.findByText('You’re all caught up');
  expect(screen.getByText(/already been answered/)).toBeOnTheScreen();
});

test('lists decided requests with their status', async () => {
  inMemoryServer.setResponse(
    'GET /refills/decided',
    buildPage([buildDecidedRefill({ status: 'sent' })]),
  );
  await renderQueue();

  await pressButton('Decided');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});
