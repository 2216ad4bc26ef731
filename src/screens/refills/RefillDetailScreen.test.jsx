import { screen } from '@testing-library/react-native';

import {
  buildDecidedRefill,
  buildRefill,
} from '../../../test/factories/refills';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { RefillDetailScreen } from './RefillDetailScreen';

function renderDetail(refill) {
  inMemoryServer.setResponse('GET /refills/{refillId}', refill);
  return renderScreen(RefillDetailScreen, { params: { id: refill.id } });
}

test('names the medication in a message about a denied request', async () => {
  const { onNavigate } = await renderDetail(
    buildDecidedRefill({ status: 'denied', reason: 'Too early.' }),
  );

  await pressButton('Contact care team');

  expect(onNavigate).toHaveBeenCalledWith('Messages', {
    draft: expect.stringContaining('Sertraline'),
  });
});

test('explains a denial that a stopped medication caused', async () => {
  await renderDetail(
    buildDecidedRefill({ status: 'denied', denialCause: 'medication_stopped' }),
  );

  expect(
    await screen.findByText('The medication was stopped before this was sent.'),
  ).toBeOnTheScreen();
});

test('says that a request of another account is not available', async () => {
  inMemoryServer.failNextRequest('GET /refills/{refillId}', {
    status: 404,
    code: 'not_found',
  });

  await renderDetail(buildRefill());

  expect(await screen.findByText('This is not available')).toBeOnTheScreen();
});
