import { waitFor } from '@testing-library/react-native';

import { createTestStore } from '../../test/createTestStore';
import { buildTokens, buildUser } from '../../test/factories/session';
import { inMemoryServer } from '../../test/inMemoryServer';
import { syncInBackground } from './notificationThunks';
import {
  queueSelfHarmAnswer,
  selectUnsentSelfHarmAnswers,
  sendSelfHarmAnswers,
} from './selfHarmAnswerQueue';
import { endSession, signOut, startSession } from './sessionThunks';

const ROUTE = 'POST /self-harm-answers';
const ANSWER = { attemptId: 'attempt-1', kind: 'weekly', answer: 1 };

let store;

beforeEach(async () => {
  ({ store } = await createTestStore());
  store.dispatch(queueSelfHarmAnswer(ANSWER));
});

test('a confirmed answer leaves the queue', async () => {
  await store.dispatch(sendSelfHarmAnswers());

  expect(selectUnsentSelfHarmAnswers(store.getState())).toEqual([]);
});

test.each([
  ['a network error', {}],
  ['a server error', { status: 500 }],
])('an answer stays queued after %s', async (_, failure) => {
  inMemoryServer.failNextRequest(ROUTE, failure);

  await store.dispatch(sendSelfHarmAnswers());

  expect(selectUnsentSelfHarmAnswers(store.getState())).toMatchObject([ANSWER]);
});

test('an answer queued during a request is kept', async () => {
  const sending = store.dispatch(sendSelfHarmAnswers());

  store.dispatch(queueSelfHarmAnswer({ ...ANSWER, answer: 3 }));
  await sending;

  expect(selectUnsentSelfHarmAnswers(store.getState())).toMatchObject([
    { answer: 3 },
  ]);
});

test('signing out sends a queued answer first', async () => {
  await store.dispatch(signOut());

  expect(inMemoryServer.getRequests(ROUTE)).toMatchObject([{ body: ANSWER }]);
});

describe('after the session is revoked', () => {
  const signIn = user =>
    store.dispatch(startSession({ ...buildTokens(), user }));

  beforeEach(() => store.dispatch(endSession()));

  test('the answer is still reported as unsent', () => {
    expect(selectUnsentSelfHarmAnswers(store.getState())).toMatchObject([
      ANSWER,
    ]);
  });

  test('the answer is queued again for the same patient', async () => {
    await signIn(buildUser());

    await waitFor(() =>
      expect(selectUnsentSelfHarmAnswers(store.getState())).toMatchObject([
        ANSWER,
      ]),
    );
  });

  test('the answer is not sent as another patient', async () => {
    await signIn(buildUser({ id: 'patient-2' }));

    await store.dispatch(syncInBackground());

    expect(selectUnsentSelfHarmAnswers(store.getState())).toEqual([]);
    expect(inMemoryServer.getRequests(ROUTE)).toEqual([]);
  });
});
