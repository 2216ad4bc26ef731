const { pressButton } = require('./phone');

/** Selects the first answer of the next `questionCount` questions. */
async function answerQuestions(
  page,
  questionCount,
  continueLabel = 'Continue',
) {
  for (let index = 0; index < questionCount; index += 1) {
    await page.getByRole('radio').first().click();
    await pressButton(page, continueLabel);
  }
}

function selectAnswer(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

module.exports = { answerQuestions, selectAnswer };
