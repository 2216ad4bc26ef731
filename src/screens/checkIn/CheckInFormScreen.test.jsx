import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  buildCheckIn,
  buildQuestionnaire,
} from '../../../test/factories/checkIns';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { CheckInFormScreen } from './CheckInFormScreen';
import { SelfHarmAnswerSender } from './SelfHarmAnswerSender';

const SELF_HARM_ROUTE = 'POST /self-harm-answers';

function FormWithSender(props) {
  return (
    <>
      <CheckInFormScreen {...props} />
      <SelfHarmAnswerSender />
    </>
  );
}

function renderForm(kind, options) {
  return renderScreen(FormWithSender, { params: { kind }, ...options });
}

function selectAnswer(name) {
  return pressControl('radio', name);
}

beforeEach(() =>
  inMemoryServer.setResponse('GET /questionnaires', [
    buildQuestionnaire({ selfHarmIndex: 0 }),
  ]),
);

test('the weekly check-in submits its answers in order', async () => {
  await renderForm('weekly');
  for (const answer of [
    'Very low',
    'A little',
    'Well',
    'Clear',
    'They bother me',
    'Small steps',
  ]) {
    await selectAnswer(answer);
    await pressButton('Continue');
  }
  await selectAnswer('No');

  await pressButton('Finish');

  await screen.findByText('Thanks for checking in');
  expect(inMemoryServer.getRequests('POST /check-ins')).toMatchObject([
    { body: { kind: 'weekly', answers: [3, 1, 0, 0, 2, 1, 0] } },
  ]);
});

test('an unfinished check-in resumes after a restart', async () => {
  const { services } = await renderForm('weekly');
  await selectAnswer('Up and down');
  screen.unmount();

  await renderForm('weekly', { services });

  expect(
    await screen.findByRole('radio', { name: 'Up and down' }),
  ).toBeChecked();
});

test('a questionnaire shows the score that the server computed', async () => {
  inMemoryServer.setResponse(
    'POST /check-ins',
    buildCheckIn({ kind: 'phq9', score: 8, maxScore: 27, band: 'mild' }),
  );
  await renderForm('phq9');
  await selectAnswer('Never');

  await pressButton('Finish');

  expect(
    await screen.findByText(/8 of 27, in the mild range/),
  ).toBeOnTheScreen();
});

test('a failed submission is retried with the same body', async () => {
  inMemoryServer.failNextRequest('POST /check-ins');
  await renderForm('phq9');
  await selectAnswer('Never');
  await pressButton('Finish');
  await screen.findByText(/Check your connection/);

  await pressButton('Finish');

  await screen.findByText('Thanks for checking in');
  const [first, second] = inMemoryServer.getRequests('POST /check-ins');
  expect(second.body).toEqual(first.body);
});

test('a questionnaire that is not imported is not available', async () => {
  await renderForm('gad7');

  expect(await screen.findByText('This is not available')).toBeOnTheScreen();
});

test('a self-harm answer is sent on selection', async () => {
  await renderForm('phq9');

  await selectAnswer('Often');

  await screen.findAllByText(/was sent to your care team/);
  expect(inMemoryServer.getRequests(SELF_HARM_ROUTE)).toMatchObject([
    { body: { kind: 'phq9', answer: 2 } },
  ]);
});

test('a self-harm answer of zero is not sent on selection', async () => {
  await renderForm('phq9');

  await selectAnswer('Never');

  expect(inMemoryServer.getRequests(SELF_HARM_ROUTE)).toEqual([]);
});

test('a self-harm answer says that answers are not watched live', async () => {
  await renderForm('phq9');

  await selectAnswer('Sometimes');

  expect(
    await screen.findByText(/Your answers aren’t watched live/),
  ).toBeOnTheScreen();
});

test('crisis help places a call while the server is unreachable', async () => {
  inMemoryServer.failNextRequest(SELF_HARM_ROUTE);
  await renderForm('phq9', { isOffline: true });
  await selectAnswer('Always');

  await pressButton(/Call 911/);

  expect(Linking.openURL).toHaveBeenCalledWith('tel:911');
});

test('a self-harm answer shows as not sent until the connection returns', async () => {
  inMemoryServer.failNextRequest(SELF_HARM_ROUTE);
  const { services } = await renderForm('phq9', { isOffline: true });
  await selectAnswer('Sometimes');
  await screen.findAllByText('Your answer is not sent yet');

  act(() => services.network.setConnected(true));

  await screen.findAllByText(/was sent to your care team/);
  expect(screen.queryByText('Your answer is not sent yet')).toBeNull();
});
