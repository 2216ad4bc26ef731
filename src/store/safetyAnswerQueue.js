import { safetyAlertsApi } from '../api/safetyAlertsApi';
import { getServerTime } from './deviceSlice';
import { localValueChanged, selectLocalValue } from './localValuesSlice';

const QUEUE_NAME = 'unsentSafetyAnswers';
const EMPTY_QUEUE = [];

export function selectUnsentSafetyAnswers(state) {
  return selectLocalValue(state, QUEUE_NAME) ?? EMPTY_QUEUE;
}

/** Stores a self-harm answer on the phone until the server has confirmed it. */
export const queueSafetyAnswer =
  ({ attemptId, kind, answer }) =>
  (dispatch, getState) => {
    const answeredAt = new Date(getServerTime(getState())).toISOString();
    const value = [
      ...selectUnsentSafetyAnswers(getState()),
      { attemptId, kind, answer, answeredAt },
    ];
    dispatch(localValueChanged({ name: QUEUE_NAME, value }));
  };

/** Sends every queued answer once. The server ignores a repeat, so calls may overlap. */
export const sendSafetyAnswers = () => (dispatch, getState) =>
  Promise.all(
    selectUnsentSafetyAnswers(getState()).map(entry =>
      dispatch(sendSafetyAnswer(entry)),
    ),
  );

const sendSafetyAnswer = entry => async (dispatch, getState) => {
  const { error } = await dispatch(
    safetyAlertsApi.endpoints.sendSelfHarmAnswer.initiate(entry, {
      track: false,
    }),
  );
  if (!error) {
    const value = selectUnsentSafetyAnswers(getState()).filter(
      other => other !== entry,
    );
    dispatch(localValueChanged({ name: QUEUE_NAME, value }));
  }
};
