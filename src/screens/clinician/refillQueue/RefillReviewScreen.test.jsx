import { screen } from '@testing-library/react-native';

import {
  buildDecidedRefill,
  buildPendingRefill,
} from '../../../../test/factories/refills';
import { buildClinicianUser } from '../../../../test/factories/session';
import { inMemoryServer } from '../../../../test/inMemoryServer';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { RefillReviewScreen } from './RefillReviewScreen';

test('shows the outcome after a request is decided on its own screen', async () => {
  inMemoryServer.setResponse('GET /refills/pending', [
    buildPendingRefill({ id: 'refill-1' }),
    buildPendingRefill({ id: 'refill-2' }),
  ]);
  await renderScreen(RefillReviewScreen, {
    params: { id: 'refill-1' },
    user: buildClinicianUser(),
  });
  await pressButton('Approve');
  inMemoryServer.setResponse('GET /refills/{refillId}', buildDecidedRefill());

  await pressButton('Approve and send');

  expect(await screen.findByText('Approved')).toBeOnTheScreen();
});
