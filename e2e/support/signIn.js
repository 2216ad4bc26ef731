const { expect } = require('@playwright/test');

const { readEmailedCode } = require('./email');
const { pressButton } = require('./phone');

const PASSWORD = 'quiet-harbor-42';

function getField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

async function openSignIn(page, email) {
  await pressButton(page, 'Sign in');
  await getField(page, 'Email').fill(email);
}

async function signInWithPassword(page, email, password) {
  await openSignIn(page, email);
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
}

async function enterEmailedCode(page, email) {
  const codeField = getField(page, '6-digit code');
  await expect(codeField).toBeFocused();
  await codeField.pressSequentially(readEmailedCode(email));
}

/** Presses a row, whose accessible name is its title followed by its subtitle. */
function pressRow(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

module.exports = {
  enterEmailedCode,
  getField,
  openSignIn,
  PASSWORD,
  pressRow,
  signInWithPassword,
};
