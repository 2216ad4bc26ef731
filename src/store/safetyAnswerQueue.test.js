import { createTestStore } from '../../test/createTestStore';
import { inMemoryServer } from '../../test/inMemoryServer';
import {
  queueSafetyAnswer,
  selectUnsentSafetyAnswers,
  sendSafetyAnswers,
} from './safetyAnswerQueue';

const ROUTE = 'POST /self-harm-answers';
const ANSWER = { attemptId: 'attempt-1', kind: 'weekly', answer: 1 };

let store;

beforeEach(async () => {
  ({ store } = await createTestStore());
  store.dispatch(queueSafetyAnswer(ANSWER));
});

test('a confirmed answer leaves the queue', async () => {
  await store.dispatch(sendSafetyAnswers());

  expect(selectUnsentSafetyAnswers(store.getState())).toEqual([]);
});

test.each([
  ['a network error', {}],
  ['a server error', { status: 500 }],
])('an answer stays queued after %s', async (_, failure) => {
  inMemoryServer.failNextRequest(ROUTE, failure);

  await store.dispatch(sendSafetyAnswers());

  expect(selectUnsentSafetyAnswers(store.getState())).toMatchObject([ANSWER]);
});

test('an answer queued during a request is kept', async () => {
  const sending = store.dispatch(sendSafetyAnswers());

  store.dispatch(queueSafetyAnswer({ ...ANSWER, answer: 3 }));
  await sending;

  expect(selectUnsentSafetyAnswers(store.getState())).toMatchObject([
    { answer: 3 },
  ]);
});
