const { chooseFile, pressButton, pressRow } = require('./phone');

const ASSESSMENT_ANSWERS = [
  'Anxiety',
  'A few months',
  'Some days are hard',
  'Worry less',
  'This is my first time',
  'Medication and therapy',
  'No preference',
  'English',
  'Weekdays',
  'Mornings, before noon',
];

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGM4eeYrAATsAovNDMX1AAAAAElFTkSuQmCC';

function getChoice(page, name) {
  return page
    .getByRole('radio', { name, exact: true })
    .or(page.getByRole('checkbox', { name, exact: true }));
}

function fillField(page, name, text) {
  return page.getByRole('textbox', { name }).fill(text);
}

async function selectOption(page, fieldName, optionName) {
  await pressRow(page, fieldName);
  await getChoice(page, optionName).click();
}

async function answerAssessment(page, answers = ASSESSMENT_ANSWERS) {
  for (const answer of answers) {
    await getChoice(page, answer).click();
    await pressButton(page, 'Continue');
  }
}

async function fillDetails(page, { state = 'New York' } = {}) {
  await fillField(page, 'Legal name', 'Siobhán D’Arcy-Núñez');
  await page
    .getByRole('textbox', { name: 'Date of birth' })
    .pressSequentially('07011991');
  await selectOption(page, 'State', state);
  await fillField(page, 'Phone number', '(518) 555-0142');
  await getChoice(page, 'I agree to get care by telehealth').click();
}

async function fillInsurance(page, { payerName }) {
  await selectOption(page, 'Insurance company', payerName);
  await fillField(page, 'Member ID', 'W284 119 730');
}

async function addCardFront(page) {
  const buffer = Buffer.from(ONE_PIXEL_PNG, 'base64');
  await pressButton(page, 'Add front');
  await chooseFile(page, 'Choose from library', {
    name: 'card.png',
    mimeType: 'image/png',
    buffer,
  });
}

async function continueWithTime(page, time) {
  await getChoice(page, time).first().click();
  await page.getByRole('button', { name: 'Continue with' }).click();
}

module.exports = {
  addCardFront,
  answerAssessment,
  continueWithTime,
  fillDetails,
  fillField,
  fillInsurance,
  getChoice,
  selectOption,
};
