import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useIsAppActive } from '../../../../hooks/useIsAppActive';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import {
  editNoteDraft,
  saveNoteDraft,
  selectNoteDraft,
} from '../../../../store/noteDrafts';

const AUTOSAVE_DELAY_MS = 1500;
const RETRY_DELAY_MS = 5000;

/**
 * Returns `{ text, saveStatus, editText }` for the editor of `note`. `text` is the note with any
 * edits that the server does not have yet. `saveStatus` is empty, saved, saving or local.
 */
export function useNoteDraft(note) {
  const { id } = note;
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const isAppActive = useIsAppActive();
  const draft = useSelector(state => selectNoteDraft(state, id));
  const [failureCount, setFailureCount] = useState(0);

  const saveDraft = useCallback(async () => {
    try {
      await dispatch(saveNoteDraft(id));
      setFailureCount(0);
    } catch {
      setFailureCount(count => count + 1);
    }
  }, [dispatch, id]);

  useEffect(() => {
    if (!draft || isOffline) {
      return undefined;
    }
    const timer = setTimeout(
      saveDraft,
      failureCount > 0 ? RETRY_DELAY_MS : AUTOSAVE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [draft, isOffline, failureCount, saveDraft]);

  // The cleanup saves at once when the editor closes or the app leaves the foreground.
  useEffect(
    () => () => {
      saveDraft();
    },
    [isAppActive, saveDraft],
  );

  function getSaveStatus() {
    if (!draft) {
      return note.revision === 0 ? 'empty' : 'saved';
    }
    return isOffline || failureCount > 0 ? 'local' : 'saving';
  }

  return {
    text: { ...note, ...draft },
    saveStatus: getSaveStatus(),
    editText: changes => dispatch(editNoteDraft(note, changes)),
  };
}
