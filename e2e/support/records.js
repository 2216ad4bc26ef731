const { captureScreen } = require('./captureScreen');
const { getVisibleText } = require('./phone');

/** Presses the first button whose name contains `name`. */
function openCard(page, name) {
  return page.getByRole('button', { name }).first().click();
}

/** Captures the screen as `name` once `text` is visible. */
async function captureWithText(page, text, name) {
  await getVisibleText(page, text).first().waitFor();
  await captureScreen(page, name);
}

module.exports = { captureWithText, openCard };
