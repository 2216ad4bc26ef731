const { captureScreen, captureWithText } = require('../support/captureScreen');
const { API_URL } = require('../support/environment');
const { test } = require('../support/fixtures');
const { createAssignedPatient } = require('../support/people');
const {
  getVisibleText,
  navigateTo,
  openTab,
  pressButton,
  scrollListTo,
  setAirplaneMode,
} = require('../support/phone');

const LONG_NAME =
  'María de los Ángeles Featherstonehaugh-Cholmondeley de Núñez';

/** Answers read receipts in the browser, so that the demo keeps its unread messages. */
function blockReadReceipts(page) {
  return page.route(`${API_URL}/threads/*/read`, route =>
    route.fulfill({ status: 204 }),
  );
}

test('demo patient', async ({ arrange, openApp }) => {
  const page = await openApp((await arrange('demo.load_demo')).patient);
  await blockReadReceipts(page);

  await navigateTo(page, 'Notifications');
  await captureWithText(page, 'Mark all as read', 'notifications-list');
  await pressButton(page, 'Notification settings');
  await captureWithText(page, 'Tell me about', 'notifications-settings');
  await navigateTo(page, 'Messages');
  await captureWithText(page, 'That’s real progress', 'messages-thread');
  await setAirplaneMode(page, true);
  await captureWithText(page, 'You’re offline', 'messages-thread-offline');
});

test('demo clinician', async ({ arrange, openApp }) => {
  const page = await openApp((await arrange('demo.load_demo')).clinician);
  await blockReadReceipts(page);

  await openTab(page, 'Messages');
  await captureWithText(page, 'Needs reply', 'messages-inbox');
  await getVisibleText(page, 'I travel on Saturday').click();
  await captureWithText(
    page,
    'A cup in the morning',
    'messages-thread-clinician',
  );
  await navigateTo(page, 'Notifications');
  await captureWithText(
    page,
    'New refill request',
    'notifications-list-clinician',
  );
});

test('permission and empty states', async ({ arrange, openApp }) => {
  const { clinician } = await createAssignedPatient(arrange);
  const page = await openApp(clinician);
  await page.evaluate(() =>
    localStorage.setItem('notificationPermission', 'denied'),
  );
  await page.reload();

  await captureWithText(
    page,
    'Turn on notifications',
    'notifications-permission',
  );
  await pressButton(page, 'Not now');
  await openTab(page, 'Messages');
  await captureWithText(page, 'No messages yet', 'messages-inbox-empty');
  await navigateTo(page, 'Notifications');
  await captureWithText(
    page,
    'You’re all caught up',
    'notifications-list-empty',
  );
  await pressButton(page, 'Choose your notifications');
  await captureWithText(
    page,
    'Refill requests',
    'notifications-settings-clinician',
  );
});

test('the last of 500 notifications', async ({ arrange, openApp }) => {
  const { patient } = await createAssignedPatient(arrange);
  await arrange('notifications.create_daily_notifications', {
    patientId: patient.id,
    notificationCount: 500,
  });
  const page = await openApp(patient);
  await navigateTo(page, 'Notifications');
  await scrollListTo(page, getVisibleText(page, /insurance/i).first());
  await captureScreen(page, 'notifications-list-500');
});

test('thread states', async ({ arrange, openApp }) => {
  const { patient } = await createAssignedPatient(arrange);
  const page = await openApp(patient);
  const messagesUrl = `${API_URL}/threads/*/messages`;

  const heldRequest = new Promise(resolve => page.route(messagesUrl, resolve));
  await navigateTo(page, 'Messages', {
    draft: 'I need to move my visit tomorrow at 10:00 AM EST.',
  });
  await heldRequest;
  await captureScreen(page, 'messages-thread-loading');
  await page.route(messagesUrl, route => route.abort());
  await (await heldRequest).abort();
  await captureWithText(page, 'We couldn’t load this', 'messages-thread-error');
  await page.route(messagesUrl, route =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await pressButton(page, 'Retry');
  await captureWithText(page, 'How can we help?', 'messages-thread-empty');
  await pressButton(page, 'Send');
  await captureWithText(page, 'Not sent', 'messages-thread-failed');
});

test('long name and banner', async ({ arrange, openApp }) => {
  const { clinician, patient } = await createAssignedPatient(arrange, {
    name: LONG_NAME,
  });
  const page = await openApp(clinician);
  await openTab(page, 'Messages');

  await arrange('notifications.send_message', {
    patientId: patient.id,
    senderEmail: patient.email,
    body: `Is this article right? https://example.com/${'long'.repeat(30)}`,
  });
  await captureWithText(
    page,
    'You have a new message',
    'messages-inbox-long-name',
  );
  await getVisibleText(page, 'Is this article right?').click();
  await getVisibleText(page, 'You have a new message').waitFor({
    state: 'hidden',
  });
  await captureWithText(page, 'Mark as done', 'messages-thread-long-name');
});
