const { test, expect } = require('./support/fixtures');
const { createAssignedPatient } = require('./support/people');
const {
  getVisibleText,
  openTab,
  pressButton,
  setAirplaneMode,
} = require('./support/phone');
const { PASSWORD, signInWithPassword } = require('./support/signIn');

let clinician;
let patient;

test.beforeEach(async ({ arrange }) => {
  ({ clinician, patient } = await createAssignedPatient(arrange));
});

function createUpcomingVisit(arrange) {
  return arrange('scheduling.create_appointment', {
    patientId: patient.id,
    clinicianId: clinician.id,
    minutesAhead: 3 * 24 * 60,
  });
}

function getDisplayedTitles(page) {
  return page.evaluate(() =>
    window.preview.services.notifier.displayed.map(({ title }) => title),
  );
}

function getScheduledReminders(page) {
  return page.evaluate(() =>
    window.preview.services.notifier.getScheduledReminders(),
  );
}

async function launchFromNotification(page, target) {
  await page.evaluate(
    press =>
      sessionStorage.setItem('initialNotification', JSON.stringify(press)),
    { id: 'tapped', target },
  );
  await page.reload();
}

test('check 8: a denied refill shows its status and reason, and a push notification', async ({
  arrange,
  openApp,
}) => {
  const reason = 'Let’s talk about the dose first.';
  const medication = await arrange('prescriptions.create_medication', {
    patientId: patient.id,
  });
  await arrange('prescriptions.create_refill_request', {
    medicationId: medication.id,
  });
  const patientPage = await openApp(patient);
  const clinicianPage = await openApp(clinician);

  await openTab(clinicianPage, 'Refills');
  await pressButton(clinicianPage, 'Deny');
  await clinicianPage.getByLabel('Reason').fill(reason);
  await pressButton(clinicianPage, 'Deny refill');
  await pressButton(
    patientPage,
    'Notification: Your refill request has an update',
  );

  await expect(
    getVisibleText(patientPage, 'Denied', { exact: true }),
  ).toBeVisible();
  await expect(getVisibleText(patientPage, reason)).toBeVisible();
});

test('check 9: tapping a result notification launches the app on that result', async ({
  arrange,
  openApp,
}) => {
  const result = await arrange('notifications.post_result', {
    patientId: patient.id,
  });
  const page = await openApp(patient);

  await launchFromNotification(page, { type: 'lab', id: result.id });

  await expect(
    page.getByRole('heading', { name: 'Lithium level' }),
  ).toBeVisible();
});

test.describe('after one patient signs out and another signs in', () => {
  let page;
  let nextPatient;

  test.beforeEach(async ({ arrange, openApp }) => {
    nextPatient = await arrange('accounts.create_patient', {
      name: 'Noah Bennett',
      password: PASSWORD,
    });
    await arrange('notifications.send_message', {
      patientId: patient.id,
      senderEmail: clinician.email,
      body: 'Your lithium level looks good.',
    });
    page = await openApp(patient);
    await page.getByRole('button', { name: /^Messages/ }).click();
    await getVisibleText(page, 'Your lithium level looks good.').waitFor();
    await page.getByLabel('Write a message').fill('Can I stop lithium?');
    await pressButton(page, 'Back');
    await pressButton(page, 'Settings');
    await pressButton(page, 'Sign out');
    await pressButton(page, 'Sign out now');
    await signInWithPassword(page, nextPatient.email, PASSWORD);
    await getVisibleText(page, 'Noah').waitFor();
  });

  test('only the second patient is notified', async ({ arrange }) => {
    await arrange('notifications.send_message', {
      patientId: patient.id,
      senderEmail: clinician.email,
      body: 'Let’s talk first.',
    });
    await arrange('notifications.post_result', { patientId: nextPatient.id });

    await expect
      .poll(() => getDisplayedTitles(page))
      .toEqual(['You have a new result']);
  });

  test('the first patient’s notification opens "not available"', async ({
    arrange,
  }) => {
    const result = await arrange('notifications.post_result', {
      patientId: patient.id,
    });

    await launchFromNotification(page, { type: 'lab', id: result.id });

    await expect(getVisibleText(page, 'This is not available')).toBeVisible();
  });

  test('the phone keeps no record or draft of the first patient', async () => {
    const memoryAndStorage = await page.evaluate(() =>
      JSON.stringify([window.preview.store.getState(), localStorage]),
    );

    expect(memoryAndStorage).toContain(nextPatient.id);
    expect(memoryAndStorage).not.toMatch(new RegExp(`lithium|${patient.id}`));
  });
});

test('notifications created while disconnected arrive once each, in order', async ({
  arrange,
  openApp,
}) => {
  const visit = await createUpcomingVisit(arrange);
  const page = await openApp(patient);
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await setAirplaneMode(page, true);
  await arrange('notifications.post_result', { patientId: patient.id });
  await arrange('notifications.send_message', {
    patientId: patient.id,
    senderEmail: clinician.email,
    body: 'Your level looks good.',
  });
  await arrange('notifications.cancel_visit', {
    appointmentId: visit.id,
    actorEmail: clinician.email,
  });

  const acknowledgement = page.waitForResponse('**/notifications/acknowledge');
  await setAirplaneMode(page, false);
  await acknowledgement;

  expect(await getDisplayedTitles(page)).toEqual([
    'You have a new result',
    'You have a new message',
    'A visit was cancelled',
  ]);
});

test('a visit cancelled on another device loses its local reminders', async ({
  arrange,
  openApp,
}) => {
  const visit = await createUpcomingVisit(arrange);
  const page = await openApp(patient);
  await expect.poll(() => getScheduledReminders(page)).toHaveLength(2);

  await arrange('notifications.cancel_visit', {
    appointmentId: visit.id,
    actorEmail: patient.email,
  });

  await expect.poll(() => getScheduledReminders(page)).toEqual([]);
});

test('a message and its reply arrive live', async ({ openApp }) => {
  const patientPage = await openApp(patient);
  const clinicianPage = await openApp(clinician);
  await openTab(clinicianPage, 'Messages');
  await pressButton(patientPage, 'Messages');

  await patientPage
    .getByLabel('Write a message')
    .fill('Is it normal to feel queasy?');
  await pressButton(patientPage, 'Send');
  await getVisibleText(clinicianPage, 'Is it normal to feel queasy?').click();
  await clinicianPage.getByLabel('Write a message').fill('It usually settles.');
  await pressButton(clinicianPage, 'Send');

  await expect(
    getVisibleText(patientPage, 'It usually settles.'),
  ).toBeVisible();
  await expect(getVisibleText(clinicianPage, '· Read')).toBeVisible();
});
