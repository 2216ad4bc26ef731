import { createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { safetyAlertsApi } from '../api/safetyAlertsApi';
import { getServerTime } from './deviceSlice';
import { selectUser } from './sessionSlice';

const omitEntry = (entries, entry) =>
  entries.filter(other => !shallowEqual(other, entry));

/** The last user's unsent answers. They outlive a sign-out, so that Welcome reports them. */
export const selfHarmAnswersSlice = createSlice({
  name: 'selfHarmAnswers',
  initialState: [],
  reducers: {
    answersLoaded: (entries, { payload }) => payload,
    answerQueued: (entries, { payload }) => [...entries, payload],
    answerConfirmed: (entries, { payload }) => omitEntry(entries, payload),
  },
  selectors: { selectUnsentSelfHarmAnswers: entries => entries },
});

const { answersLoaded, answerQueued, answerConfirmed } =
  selfHarmAnswersSlice.actions;
export const { selectUnsentSelfHarmAnswers } = selfHarmAnswersSlice.selectors;

/** Replaces the queue with that of `userId`. Await it before that user's session starts. */
export const loadSelfHarmAnswers =
  userId =>
  async (dispatch, getState, { selfHarmAnswerStore }) =>
    dispatch(answersLoaded(await selfHarmAnswerStore.load(userId)));

/** Stores a self-harm answer on the phone until the server has confirmed it. */
export const queueSelfHarmAnswer =
  ({ attemptId, kind, answer }) =>
  (dispatch, getState, { selfHarmAnswerStore }) => {
    const patient = selectUser(getState());
    const answeredAt = new Date(getServerTime(getState())).toISOString();
    const entry = { attemptId, kind, answer, answeredAt };
    selfHarmAnswerStore.update(patient.id, entries => [...entries, entry]);
    dispatch(answerQueued(entry));
  };

/** Sends every queued answer once. The server ignores a repeat, so calls may overlap. */
export const sendSelfHarmAnswers = () => (dispatch, getState) =>
  Promise.all(
    selectUnsentSelfHarmAnswers(getState()).map(entry =>
      dispatch(sendSelfHarmAnswer(entry)),
    ),
  );

const sendSelfHarmAnswer =
  entry =>
  async (dispatch, getState, { selfHarmAnswerStore }) => {
    const patient = selectUser(getState());
    const { error } = await dispatch(
      safetyAlertsApi.endpoints.sendSelfHarmAnswer.initiate(entry, {
        track: false,
      }),
    );
    if (!error) {
      dispatch(answerConfirmed(entry));
      await selfHarmAnswerStore.update(patient.id, entries =>
        omitEntry(entries, entry),
      );
    }
  };

/** For a deleted account, which can never send its answers. */
export const discardSelfHarmAnswers =
  () =>
  (dispatch, getState, { selfHarmAnswerStore }) => {
    dispatch(answersLoaded([]));
    return selfHarmAnswerStore.update(selectUser(getState()).id, () => []);
  };
