const { captureScreen, captureWithText } = require('../support/captureScreen');
const { API_URL } = require('../support/environment');
const { test } = require('../support/fixtures');
const {
  getField,
  navigateTo,
  openTab,
  pressButton,
  setAirplaneMode,
} = require('../support/phone');
const { PASSWORD, signInWithPassword } = require('../support/signIn');

// The areas' own specs capture these states for Home, Check in and the refill queue.
const TABS = [
  {
    role: 'patient',
    tab: 'Appointments',
    path: '/appointments',
    name: 'appointments-list',
  },
  {
    role: 'patient',
    tab: 'Refills',
    path: '/medications',
    name: 'refills-list',
  },
  {
    role: 'patient',
    tab: 'Records',
    path: '/visit-summaries',
    name: 'records-visits',
  },
  { role: 'clinician', tab: 'Schedule', path: '/schedule', name: 'schedule' },
  {
    role: 'clinician',
    tab: 'Patients',
    path: '/patients',
    name: 'chart-patients',
  },
  {
    role: 'clinician',
    tab: 'Messages',
    path: '/threads',
    name: 'messages-inbox',
  },
];

const STACK_SCREENS = [
  {
    role: 'patient',
    routeName: 'Notifications',
    path: '/notifications',
    name: 'notifications-list',
  },
  {
    role: 'patient',
    routeName: 'NotificationSettings',
    path: '/notifications/preferences',
    name: 'notifications-settings',
  },
  {
    role: 'patient',
    routeName: 'Preferences',
    path: '/assessment',
    name: 'onboarding-preferences',
  },
  {
    role: 'clinician',
    routeName: 'Availability',
    path: '/weekly-hours',
    name: 'availability-hours',
  },
];

for (const { role, tab, routeName, path, name } of [
  ...TABS,
  ...STACK_SCREENS,
]) {
  test(`${tab ?? routeName} while loading, after a failure and offline`, async ({
    arrange,
    openApp,
  }) => {
    const logins = await arrange('demo.load_demo');
    const urlPattern = `${API_URL}${path}*`;
    let failRequests;
    const failure = new Promise(resolve => (failRequests = resolve));
    const page = await openApp(logins[role], {
      routes: { [urlPattern]: route => failure.then(() => route.abort()) },
    });
    await (tab ? openTab(page, tab) : navigateTo(page, routeName));
    await captureScreen(page, `${name}-loading`);

    failRequests();
    await captureWithText(page, 'Retry', `${name}-error`);

    await page.unroute(urlPattern);
    const response = page.waitForResponse(urlPattern);
    await pressButton(page, 'Retry');
    await (await response).finished();
    await setAirplaneMode(page, true);
    await captureScreen(page, `${name}-offline`);
  });
}

test('a form that is left with unsaved text', async ({ arrange, openApp }) => {
  const page = await openApp(await arrange('home.create_active_patient'));
  await navigateTo(page, 'PharmacyForm', {});
  await getField(page, 'Pharmacy name').fill('Harbor Drug');
  await pressButton(page, 'Back');
  await captureWithText(page, 'Discard your changes?', 'shared-discard');
});

test('a form that is submitting', async ({ openApp }) => {
  const page = await openApp();
  await page.route(`${API_URL}/auth/**`, () => {});
  await signInWithPassword(page, 'maya@example.com', PASSWORD);
  await captureScreen(page, 'auth-sign-in-submitting');
});

test('a link to something that is not available', async ({
  arrange,
  openApp,
}) => {
  const page = await openApp(await arrange('home.create_active_patient'));
  await navigateTo(page, 'NotAvailable');
  await captureWithText(page, 'This is not available', 'shared-not-available');
});

test('a launch with an unreadable keychain', async ({ openApp }) => {
  const page = await openApp();
  await page.evaluate(() =>
    localStorage.setItem('keychain:credentials', 'invalid JSON'),
  );
  await page.reload();
  await captureWithText(
    page,
    'We couldn’t open your account',
    'shared-launch-failed',
  );
});
