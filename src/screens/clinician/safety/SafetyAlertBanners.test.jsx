import { screen, userEvent } from '@testing-library/react-native';

import { buildSafetyAlert } from '../../../../test/factories/checkIns';
import { buildClinicianUser } from '../../../../test/factories/session';
import { inMemoryServer } from '../../../../test/inMemoryServer';
import { renderScreen } from '../../../../test/renderScreen';
import { SafetyAlertBanners } from './SafetyAlertBanners';

function renderBanners() {
  inMemoryServer.setResponse('GET /safety-alerts', [buildSafetyAlert()]);
  return renderScreen(SafetyAlertBanners, { user: buildClinicianUser() });
}

test('a banner gives the cause and age of its alert', async () => {
  await renderBanners();

  expect(
    await screen.findByText('PHQ-9 item 9 positive, 25 minutes ago'),
  ).toBeOnTheScreen();
});

test('Review opens the alert', async () => {
  const { onNavigate } = await renderBanners();

  await userEvent.press(await screen.findByRole('button', { name: /Review/ }));

  expect(onNavigate).toHaveBeenCalledWith('SafetyAlert', { id: 'alert-1' });
});

test('a failed request is not shown as an absence of alerts', async () => {
  inMemoryServer.failNextRequest('GET /safety-alerts', { status: 500 });

  await renderBanners();

  expect(
    await screen.findByText('We couldn’t check for safety alerts'),
  ).toBeOnTheScreen();
});
