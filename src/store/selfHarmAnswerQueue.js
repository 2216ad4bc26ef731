import { safetyAlertsApi } from '../api/safetyAlertsApi';
import { getServerTime } from './deviceSlice';
import { localValueChanged, selectLocalValue } from './localValuesSlice';
import { selectUser, signedIn, signedOut } from './sessionSlice';

const QUEUE_NAME = 'unsentSelfHarmAnswers';
const EMPTY_QUEUE = [];

export function selectUnsentSelfHarmAnswers(state) {
  return selectLocalValue(state, QUEUE_NAME) ?? EMPTY_QUEUE;
}

/** Stores a self-harm answer on the phone until the server has confirmed it. */
export const queueSelfHarmAnswer =
  ({ attemptId, kind, answer }) =>
  (dispatch, getState) => {
    const answeredAt = new Date(getServerTime(getState())).toISOString();
    const value = [
      ...selectUnsentSelfHarmAnswers(getState()),
      { attemptId, kind, answer, answeredAt },
    ];
    dispatch(localValueChanged({ name: QUEUE_NAME, value }));
  };

/** Sends every queued answer once. The server ignores a repeat, so calls may overlap. */
export const sendSelfHarmAnswers = () => (dispatch, getState) =>
  Promise.all(
    selectUnsentSelfHarmAnswers(getState()).map(entry =>
      dispatch(sendSelfHarmAnswer(entry)),
    ),
  );

const sendSelfHarmAnswer = entry => async (dispatch, getState) => {
  const { error } = await dispatch(
    safetyAlertsApi.endpoints.sendSelfHarmAnswer.initiate(entry, {
      track: false,
    }),
  );
  if (!error) {
    const value = selectUnsentSelfHarmAnswers(getState()).filter(
      other => other !== entry,
    );
    dispatch(localValueChanged({ name: QUEUE_NAME, value }));
  }
};

/**
 * A revoked session can end while an answer is queued. The queue then stays in memory, so that
 * Welcome reports it, and is sent if the same patient is the next to sign in.
 */
export function startSelfHarmAnswerRetention({ startListening }) {
  startListening({
    actionCreator: signedOut,
    async effect(action, { dispatch, getOriginalState, take }) {
      const previousState = getOriginalState();
      const patient = selectUser(previousState);
      const value = selectUnsentSelfHarmAnswers(previousState);
      if (!patient || value.length === 0) {
        return;
      }
      dispatch(localValueChanged({ name: QUEUE_NAME, value }));
      const [{ payload: nextUser }] = await take(signedIn.match);
      if (nextUser.id === patient.id) {
        dispatch(localValueChanged({ name: QUEUE_NAME, value }));
      }
    },
  });
}
