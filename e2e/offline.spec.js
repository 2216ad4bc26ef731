const { test, expect } = require('./support/fixtures');
const {
  getVisibleText,
  openTab,
  pressButton,
  setAirplaneMode,
} = require('./support/phone');

let page;

function hasDataForEveryQuery() {
  const { queries } = window.preview.store.getState().api;
  return Object.values(queries).every(query => query.data !== undefined);
}

// Only Home is opened before the cold start in airplane mode.
test.beforeEach(async ({ arrange, openApp }) => {
  page = await openApp(await arrange('home.create_active_patient'));
  await expect(page.getByText('Your plan')).toBeVisible();
  await page.waitForFunction(hasDataForEveryQuery);
  await setAirplaneMode(page, true);
  await page.reload();
});

test('check 10: cached appointments are readable and Request refill is disabled', async () => {
  await openTab(page, 'Appointments');
  await expect(
    page.getByRole('button', { name: 'Details', exact: true }),
  ).toBeVisible();
  await expect(
    getVisibleText(page, 'Dr. Amara Okafor', { exact: true }),
  ).toBeVisible();

  await openTab(page, 'Refills');
  await expect(getVisibleText(page, 'You’re offline').last()).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Request refill' }),
  ).toBeDisabled();
});

test('detail screens that were never opened are readable offline', async () => {
  await pressButton(page, 'See plan');
  await expect(getVisibleText(page, 'Sleep through the night')).toBeVisible();
  await pressButton(page, 'Back');

  await openTab(page, 'Appointments');
  await pressButton(page, 'Details');
  await expect(getVisibleText(page, 'Add to calendar')).toBeVisible();
  await pressButton(page, 'Back');

  await openTab(page, 'Refills');
  await page.getByRole('button', { name: /^Sertraline/ }).click();
  await expect(page.getByRole('heading', { name: 'Sertraline' })).toBeVisible();
  await pressButton(page, 'Back');

  await openTab(page, 'Records');
  await page.getByRole('button', { name: 'Follow-up' }).click();
  await expect(getVisibleText(page, 'Worry has eased.')).toBeVisible();
  await pressButton(page, 'Back');

  await openTab(page, 'Labs');
  await page.getByRole('button', { name: 'Vitamin D' }).click();
  await expect(getVisibleText(page, 'Usual range')).toBeVisible();
});

test('a PDF says that it needs a connection', async () => {
  await openTab(page, 'Records');
  await openTab(page, 'Documents');

  await page.getByRole('button', { name: 'Your first weeks' }).click();

  await expect(getVisibleText(page, /needs? a connection/)).toBeVisible();
});

test('write actions recover when the connection returns', async () => {
  await openTab(page, 'Refills');

  await setAirplaneMode(page, false);

  await expect(
    page.getByRole('button', { name: 'Request refill' }),
  ).toBeEnabled();
});

test('the phone’s storage holds no health data as plain text', async () => {
  const storage = await page.evaluate(() => JSON.stringify(localStorage));

  expect(storage).toContain(':queries:');
  expect(storage).not.toMatch(
    /Sertraline|Medications|Vitamin D|Okafor|Worry has eased/,
  );
});
