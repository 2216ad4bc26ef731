import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { getServerTime } from '../../store/deviceSlice';
import {
  localValueChanged,
  selectLocalValue,
} from '../../store/localValuesSlice';
import { queueSelfHarmAnswer } from '../../store/selfHarmAnswerQueue';

// Older answers no longer describe the period that the questions ask about.
const DRAFT_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** The unfinished check-in of `kind`, saved on the phone after every change. */
export function useCheckInDraft(kind) {
  const dispatch = useDispatch();
  const store = useStore();
  const name = `checkInDraft:${kind}`;
  const [draft, setDraft] = useState(() =>
    restoreDraft(store.getState(), name),
  );

  function updateDraft(changes) {
    const value = { ...draft, ...changes };
    setDraft(value);
    dispatch(localValueChanged({ name, value }));
  }

  function selectAnswer(answer, { isSelfHarmAnswer }) {
    if (isSelfHarmAnswer) {
      dispatch(
        queueSelfHarmAnswer({ attemptId: draft.attemptId, kind, answer }),
      );
    }
    const answers = [...draft.answers];
    answers[draft.index] = answer;
    updateDraft({
      answers,
      hasSelfHarmAnswer: draft.hasSelfHarmAnswer || isSelfHarmAnswer,
    });
  }

  return {
    draft,
    selectAnswer,
    showQuestion: index => updateDraft({ index }),
    deleteDraft: () => dispatch(localValueChanged({ name, value: undefined })),
  };
}

function restoreDraft(state, name) {
  const savedDraft = selectLocalValue(state, name);
  const now = getServerTime(state);
  if (savedDraft && now - savedDraft.startedAt < DRAFT_LIFETIME_MS) {
    return savedDraft;
  }
  return {
    attemptId: nanoid(),
    startedAt: now,
    index: 0,
    answers: [],
    hasSelfHarmAnswer: false,
  };
}
