import { nanoid } from '@reduxjs/toolkit';

import { messagesApi } from '../api/messagesApi';
import { localValueChanged, selectLocalValue } from './localValuesSlice';

const EMPTY_OUTBOX = [];

const getOutboxName = patientId => `messageOutbox:${patientId}`;

/** Returns the `{ patientId, idempotencyKey, body }` of each message that the thread lacks so far. */
export function selectOutbox(state, patientId) {
  return selectLocalValue(state, getOutboxName(patientId)) ?? EMPTY_OUTBOX;
}

/** Saves a message on the phone before sending it, so that a failure or a restart keeps it. */
export const addToOutbox =
  ({ patientId, body }) =>
  (dispatch, getState) => {
    const message = { patientId, idempotencyKey: nanoid(), body };
    const value = [...selectOutbox(getState(), patientId), message];
    dispatch(localValueChanged({ name: getOutboxName(patientId), value }));
    dispatch(
      messagesApi.endpoints.sendMessage.initiate(message, {
        fixedCacheKey: message.idempotencyKey,
      }),
    );
  };

export const removeFromOutbox =
  ({ patientId, idempotencyKey }) =>
  (dispatch, getState) => {
    const outbox = selectOutbox(getState(), patientId).filter(
      message => message.idempotencyKey !== idempotencyKey,
    );
    dispatch(
      localValueChanged({
        name: getOutboxName(patientId),
        value: outbox.length > 0 ? outbox : undefined,
      }),
    );
  };
