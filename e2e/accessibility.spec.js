const { API_URL } = require('./support/environment');
const { test, expect } = require('./support/fixtures');
const { getField, pressButton } = require('./support/phone');
const { PASSWORD, signInWithPassword } = require('./support/signIn');

test('a sheet holds focus until it closes, then returns it to its opener', async ({
  arrange,
  openApp,
}) => {
  const page = await openApp(await arrange('home.create_active_patient'));
  await pressButton(page, 'Settings');
  const opener = page.getByRole('button', { name: 'Sign out', exact: true });
  const sheet = page.getByRole('dialog', { name: 'Sign out of Fernwell?' });
  const firstButton = sheet.getByRole('button').first();

  await opener.press('Enter');
  await expect(firstButton).toBeFocused();

  await sheet.getByRole('button').last().press('Tab');
  await expect(firstButton).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
});

test('a field error is an alert', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Start assessment');
  await getField(page, 'Password').fill(PASSWORD);

  await pressButton(page, 'Create account');

  await expect(page.getByRole('alert')).toContainText(
    'Enter your email address.',
  );
});

test('a failed submission is an alert', async ({ openApp }) => {
  const page = await openApp();
  await page.route(`${API_URL}/auth/**`, route => route.abort());

  await signInWithPassword(page, 'maya@example.com', PASSWORD);

  await expect(page.getByRole('alert')).toContainText(
    'We can’t reach Fernwell.',
  );
});
