const { API_URL } = require('./environment');
const { pressButton } = require('./phone');

const CONSOLE_URL = `${API_URL}/staff/`;
const DESKTOP_VIEWPORT = { width: 1360, height: 860 };

async function openConsole(page) {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto(CONSOLE_URL);
}

async function signInToConsole(page, account) {
  await openConsole(page);
  await submitSignIn(page, account);
}

async function submitSignIn(page, { email, password }) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await pressButton(page, 'Sign in');
}

function openSection(page, name) {
  return page
    .getByRole('navigation', { name: 'Console' })
    .getByRole('link', { name })
    .click();
}

function followLink(page, name) {
  return page.getByRole('main').getByRole('link', { name }).first().click();
}

async function searchList(page, text) {
  await page.getByRole('searchbox').fill(text);
  await pressButton(page, 'Search');
}

async function openRecord(page, sectionName, recordName) {
  await openSection(page, sectionName);
  await searchList(page, recordName);
  await followLink(page, recordName);
}

function expandAction(page, name) {
  return page.getByRole('heading', { name, exact: true }).click();
}

module.exports = {
  CONSOLE_URL,
  expandAction,
  followLink,
  openConsole,
  openRecord,
  openSection,
  searchList,
  signInToConsole,
  submitSignIn,
};
