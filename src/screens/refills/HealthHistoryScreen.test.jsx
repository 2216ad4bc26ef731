import { screen, userEvent } from '@testing-library/react-native';

import { inMemoryServer } from '../../../test/inMemoryServer';
import {
  fillField,
  pressButton,
  waitForRequest,
} from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { HealthHistoryScreen } from './HealthHistoryScreen';

async function answerAllergyQuestion(name) {
  const [allergyChoice] = await screen.findAllByRole('radio', { name });
  await userEvent.press(allergyChoice);
}

test('leaves an unanswered question unrecorded', async () => {
  await renderScreen(HealthHistoryScreen);
  await answerAllergyQuestion('Yes');
  await fillField('What are you allergic to?', 'Penicillin');

  await pressButton('Save');

  const { body } = await waitForRequest('PUT /health-history');
  expect(body).toEqual({ allergies: 'Penicillin', currentMedications: null });
});

test('saves No as an empty text', async () => {
  inMemoryServer.setResponse('GET /health-history', {
    allergies: 'Penicillin',
    currentMedications: 'Vitamin D',
  });
  await renderScreen(HealthHistoryScreen);
  await answerAllergyQuestion('No');

  await pressButton('Save');

  const { body } = await waitForRequest('PUT /health-history');
  expect(body).toEqual({ allergies: '', currentMedications: 'Vitamin D' });
});

test('requires the details after Yes', async () => {
  await renderScreen(HealthHistoryScreen);
  await answerAllergyQuestion('Yes');

  await pressButton('Save');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
});

test('asks before discarding an answer', async () => {
  await renderScreen(HealthHistoryScreen);
  await answerAllergyQuestion('No');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
