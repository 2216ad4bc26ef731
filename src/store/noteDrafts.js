import { isAnyOf } from '@reduxjs/toolkit';

import { notesApi, pickNewerNote } from '../api/notesApi';
import { createSerialQueue } from '../utils/createSerialQueue';
import { getMissingText, joinParagraphs, mergeText } from '../utils/mergeText';
import { connectivityChanged, selectIsOffline } from './deviceSlice';
import { localValueChanged, selectLocalValue } from './localValuesSlice';
import { sessionRestored } from './sessionSlice';

// Every keystroke in a note is stored on the phone as `{ body, nextSteps, revision }`.
// That draft is removed once the server has the same text.
const DRAFT_PREFIX = 'noteDraft:';
const ADDENDUM_PREFIX = 'addendumDraft:';
const CONFLICT_STATUS = 409;

// Requests go one at a time, so that older text can never arrive after newer text.
const enqueueRequest = createSerialQueue();

export const getAddendumName = id => ADDENDUM_PREFIX + id;
export const getMergeNoticeName = id => `noteMergeNotice:${id}`;

export const selectNoteDraft = (state, id) =>
  selectLocalValue(state, DRAFT_PREFIX + id);

const selectNoteIds = (state, prefix) =>
  Object.keys(state.localValues)
    .filter(name => name.startsWith(prefix) && selectLocalValue(state, name))
    .map(name => name.slice(prefix.length));

/** Whether a note or an addendum has text that exists only on this phone. */
export const selectHasUnsentNoteText = state =>
  [DRAFT_PREFIX, ADDENDUM_PREFIX].some(
    prefix => selectNoteIds(state, prefix).length > 0,
  );

const setNoteDraft = (id, value) =>
  localValueChanged({ name: DRAFT_PREFIX + id, value });

const cacheNote = note =>
  notesApi.util.updateQueryData('getNote', note.id, cachedNote =>
    pickNewerNote(cachedNote, note),
  );

/** Applies `changes` to the draft of `note`, or to its saved text if there is no draft. */
export const editNoteDraft =
  ({ id, body, nextSteps, revision }, changes) =>
  (dispatch, getState) => {
    const draft = selectNoteDraft(getState(), id) ?? {
      body,
      nextSteps,
      revision,
    };
    dispatch(setNoteDraft(id, { ...draft, ...changes }));
  };

/** Sends the draft of note `id`, if there is one. Rejects with the API error. */
export const saveNoteDraft = id => (dispatch, getState) =>
  enqueueRequest(async () => {
    const sentDraft = selectNoteDraft(getState(), id);
    if (!sentDraft) {
      return;
    }
    const { revision } = await dispatch(
      sendNote(notesApi.endpoints.saveNote, { id, ...sentDraft }),
    );
    const draft = selectNoteDraft(getState(), id);
    const hasNewerText = draft && draft !== sentDraft;
    dispatch(
      setNoteDraft(id, hasNewerText ? { ...draft, revision } : undefined),
    );
  });

/** Sends every draft. One that fails stays on the phone. */
export const saveNoteDrafts = () => async (dispatch, getState) => {
  if (!selectIsOffline(getState())) {
    const ids = selectNoteIds(getState(), DRAFT_PREFIX);
    await Promise.allSettled(ids.map(id => dispatch(saveNoteDraft(id))));
  }
};

/** Signs exactly the given text. Rejects with the API error. */
export const signNoteDraft =
  ({ id, body, nextSteps, revision }) =>
  dispatch =>
    enqueueRequest(async () => {
      await dispatch(
        sendNote(notesApi.endpoints.signNote, {
          id,
          body,
          nextSteps,
          revision,
        }),
      );
      dispatch(setNoteDraft(id, undefined));
      dispatch(localValueChanged({ name: getMergeNoticeName(id) }));
    });

const sendNote = (endpoint, request) => async dispatch => {
  const { data: note, error } = await dispatch(
    endpoint.initiate(request, { track: false }),
  );
  if (error?.status === CONFLICT_STATUS) {
    await dispatch(reconcileNoteDraft(request.id));
  }
  if (error) {
    throw error;
  }
  dispatch(cacheNote(note));
  return note;
};

/** Keeps the draft's text after another device saved or signed the same note. */
const reconcileNoteDraft = id => async (dispatch, getState) => {
  const note = await dispatch(
    notesApi.endpoints.getNote.initiate(id, {
      forceRefetch: true,
      subscribe: false,
    }),
  ).unwrap();
  const draft = selectNoteDraft(getState(), id);
  if (!draft) {
    return;
  }
  const versions = ['body', 'nextSteps'].map(field => ({
    savedText: note[field],
    localText: draft[field],
  }));

  if (note.signedAt) {
    const name = getAddendumName(id);
    const paragraphs = [
      selectLocalValue(getState(), name),
      ...versions.map(getMissingText),
    ];
    dispatch(
      localValueChanged({
        name,
        value: joinParagraphs(paragraphs) || undefined,
      }),
    );
    dispatch(setNoteDraft(id, undefined));
  } else {
    const [body, nextSteps] = versions.map(mergeText);
    dispatch(setNoteDraft(id, { body, nextSteps, revision: note.revision }));
    dispatch(localValueChanged({ name: getMergeNoticeName(id), value: true }));
  }
};

/** Sends the drafts that were left on the phone, at launch and when the connection returns. */
export function startNoteDraftSync(listenerMiddleware) {
  listenerMiddleware.startListening({
    matcher: isAnyOf(sessionRestored, connectivityChanged),
    effect: (action, { dispatch }) => dispatch(saveNoteDrafts()),
  });
}
