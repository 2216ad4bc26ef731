import { createTestStore } from '../../test/createTestStore';
import { buildTokens, buildUser } from '../../test/factories/session';
import { inMemoryServer } from '../../test/inMemoryServer';
import { accountApi } from '../api/accountApi';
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
let services;

const signIn = user => store.dispatch(startSession({ ...buildTokens(), user }));

async function restartApp() {
  // Pending keychain writes finish first.
  await new Promise(setImmediate);
  ({ store } = await createTestStore({ services, user: null }));
}

beforeEach(async () => {
  ({ store, services } = await createTestStore());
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

test('a confirmed answer does not return after a restart', async () => {
  await store.dispatch(sendSelfHarmAnswers());

  await restartApp();

  expect(selectUnsentSelfHarmAnswers(store.getState())).toEqual([]);
});

test('background fetch sends an answer after a restart', async () => {
  await restartApp();

  await store.dispatch(syncInBackground());

  expect(inMemoryServer.getRequests(ROUTE)).toMatchObject([{ body: ANSWER }]);
});

test('an answer is sent even if the keychain fails', async () => {
  services.secureStorage.setItem.mockRejectedValue(new Error('Keystore error'));
  store.dispatch(queueSelfHarmAnswer({ ...ANSWER, answer: 3 }));

  await store.dispatch(sendSelfHarmAnswers());

  expect(inMemoryServer.getRequests(ROUTE).at(-1).body.answer).toBe(3);
});

test('deleting the account erases its answers', async () => {
  await store.dispatch(accountApi.endpoints.deleteAccount.initiate({}));

  await restartApp();

  expect(selectUnsentSelfHarmAnswers(store.getState())).toEqual([]);
});

test('signing out sends a queued answer first', async () => {
  await store.dispatch(signOut());

  expect(inMemoryServer.getRequests(ROUTE)).toMatchObject([{ body: ANSWER }]);
});

describe('after the session is revoked', () => {
  beforeEach(() => store.dispatch(endSession()));

  test('the answer is still reported as unsent', () => {
    expect(selectUnsentSelfHarmAnswers(store.getState())).toMatchObject([
      ANSWER,
    ]);
  });

  test('the answer is queued again for the same patient', async () => {
    await signIn(buildUser());

    expect(selectUnsentSelfHarmAnswers(store.getState())).toMatchObject([
      ANSWER,
    ]);
  });

  test('the same patient sends the answer after a restart', async () => {
    await restartApp();
    await signIn(buildUser());

    await store.dispatch(sendSelfHarmAnswers());

    expect(inMemoryServer.getRequests(ROUTE)).toMatchObject([{ body: ANSWER }]);
  });

  test('the answer is not reported while signed out after a restart', async () => {
    await restartApp();

    expect(selectUnsentSelfHarmAnswers(store.getState())).toEqual([]);
  });

  test('the answer survives another patient’s session', async () => {
    await signIn(buildUser({ id: 'patient-2' }));
    await store.dispatch(signOut());

    await signIn(buildUser());

    expect(selectUnsentSelfHarmAnswers(store.getState())).toMatchObject([
      ANSWER,
    ]);
  });

  test('the answer is not sent as another patient', async () => {
    await signIn(buildUser({ id: 'patient-2' }));

    await store.dispatch(syncInBackground());

    expect(selectUnsentSelfHarmAnswers(store.getState())).toEqual([]);
    expect(inMemoryServer.getRequests(ROUTE)).toEqual([]);
  });
});
