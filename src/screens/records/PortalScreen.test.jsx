import { fireEvent, screen } from '@testing-library/react-native';

import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { PortalScreen } from './PortalScreen';

const PORTAL_URL = 'https://portal.fernwell.example';

test('Retry reloads an unreachable portal', async () => {
  await renderScreen(PortalScreen);
  fireEvent(await screen.findByText(PORTAL_URL), 'error');
  expect(screen.getByText('We can’t reach the portal')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByText(PORTAL_URL)).toBeOnTheScreen();
});

test('the skeleton is removed once the page has loaded', async () => {
  await renderScreen(PortalScreen);

  fireEvent(await screen.findByText(PORTAL_URL), 'load');

  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('a practice without a portal offers the care team', async () => {
  inMemoryServer.setResponse('GET /practice', { portalUrl: null });

  await renderScreen(PortalScreen);

  expect(
    await screen.findByRole('button', { name: 'Contact care team' }),
  ).toBeOnTheScreen();
});
