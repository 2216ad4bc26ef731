const { expect } = require('@playwright/test');

const { readEmailedCode } = require('./email');
const { getField, pressButton } = require('./phone');

const PASSWORD = 'quiet-harbor-42';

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

module.exports = {
  enterEmailedCode,
  openSignIn,
  PASSWORD,
  signInWithPassword,
};
