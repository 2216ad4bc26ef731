/** Presses the first button whose name contains `name`. */
function openCard(page, name) {
  return page.getByRole('button', { name }).first().click();
}

module.exports = { openCard };
