import { screen, waitFor } from '@testing-library/react-native';

import { buildAssessment } from '../../../test/factories/onboarding';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { AssessmentScreen } from './AssessmentScreen';

function renderAssessment(answers = {}) {
  inMemoryServer.setResponse(
    'GET /assessment',
    buildAssessment({ status: 'draft', answers }),
  );
  inMemoryServer.setResponse('PATCH /assessment', ({ body }) =>
    buildAssessment({ status: 'draft', ...body }),
  );
  return renderScreen(AssessmentScreen);
}

async function answerStep(role, name) {
  await pressControl(role, name);
  await pressButton('Continue');
}

test('Continue is disabled until the step has an answer', async () => {
  await renderAssessment();

  expect(
    await screen.findByRole('button', { name: 'Continue' }),
  ).toBeDisabled();
});

test('the crisis lines are shown even when the questions fail to load', async () => {
  inMemoryServer.failNextRequest('GET /assessment/questions');
  await renderAssessment();

  await screen.findByRole('button', { name: 'Retry' });

  expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});

test('a step is saved on the server', async () => {
  await renderAssessment();

  await pressControl('checkbox', 'Sleep');
  await answerStep('checkbox', 'Anxiety');

  await waitFor(() =>
    expect(inMemoryServer.getRequests('PATCH /assessment')[0].body).toEqual({
      answers: { concerns: ['sleep', 'anxiety'] },
    }),
  );
});

test('answers from another phone resume at the first unanswered step', async () => {
  await renderAssessment({ concerns: ['sleep'] });

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
});

test('a single-choice step keeps only the latest choice', async () => {
  await renderAssessment({ concerns: ['sleep'], duration: ['weeks'] });

  await pressControl('radio', 'A few months');

  expect(screen.getByRole('radio', { name: 'A few weeks' })).not.toBeChecked();
});

test('Back shows the previous step with its answer', async () => {
  await renderAssessment();
  await answerStep('checkbox', 'Sleep');

  await pressButton('Back');

  expect(screen.getByRole('checkbox', { name: 'Sleep' })).toBeChecked();
});

test('the submission includes a step whose save failed', async () => {
  inMemoryServer.failNextRequest('PATCH /assessment');
  const { onNavigate } = await renderAssessment();

  await answerStep('checkbox', 'Sleep');
  await answerStep('radio', 'A few weeks');

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('PatientDetails', undefined),
  );
  expect(inMemoryServer.getRequests('POST /assessment/submit')[0].body).toEqual(
    {
      answers: { concerns: ['sleep'], duration: ['weeks'] },
    },
  );
});

test('a failed submission keeps the answer', async () => {
  inMemoryServer.failNextRequest('POST /assessment/submit');
  await renderAssessment({ concerns: ['sleep'] });

  await answerStep('radio', 'A few weeks');

  await screen.findByText(/We can’t reach Fernwell/);
  expect(screen.getByRole('radio', { name: 'A few weeks' })).toBeChecked();
});
