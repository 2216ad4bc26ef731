const { expect } = require('@playwright/test');

const { PREVIEW_URL } = require('./environment');

/** Cuts or restores the network. The app's own files stay available, so a reload is a cold start. */
async function setAirplaneMode(page, isOn) {
  const context = page.context();
  if (isOn) {
    // Chromium does not count a page that Playwright serves as being on loopback.
    await context.grantPermissions(['local-network-access']);
    await context.route(
      `${PREVIEW_URL}/{app,logo.svg,dev/*,fonts/*}`,
      async route =>
        route.fulfill({ response: await route.fetch({ headers: {} }) }),
    );
  }
  await context.setOffline(isOn);
  await page.evaluate(isAirplaneMode => {
    sessionStorage.setItem('isAirplaneMode', isAirplaneMode);
    dispatchEvent(new Event(isAirplaneMode ? 'offline' : 'online'));
  }, isOn);
}

/** Opens a route directly, where the way to it is not what the test is about. */
async function navigateTo(page, name, params) {
  await page.waitForFunction(() => window.preview.navigation.isReady());
  await page.evaluate(
    route => window.preview.navigation.navigate(route.name, route.params),
    { name, params },
  );
}

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Presses a row, whose accessible name is its title followed by its subtitle. */
function pressRow(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

/** Presses the first button whose name contains `name`. */
function openCard(page, name) {
  return page.getByRole('button', { name }).first().click();
}

function getField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Locates text on the current screen. Screens below it in the stack stay in the document. */
function getVisibleText(page, text, options) {
  return page.getByText(text, options).filter({ visible: true });
}

/** Scrolls a paged list, loading page after page, until `locator` is on screen. */
async function scrollListTo(page, locator) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    await page.mouse.wheel(0, 10000);
    await expect(locator).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
}

/** Presses the button whose name contains `buttonName`, and gives `file` to the file chooser. */
async function chooseFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(file);
}

module.exports = {
  chooseFile,
  getField,
  getVisibleText,
  navigateTo,
  openCard,
  openTab,
  pressButton,
  pressRow,
  scrollListTo,
  setAirplaneMode,
};
