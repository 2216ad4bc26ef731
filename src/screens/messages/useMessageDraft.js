import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import {
  localValueChanged,
  selectLocalValue,
} from '../../store/localValuesSlice';

/**
 * Returns `[text, setText]` for a thread's composer. `context` is a sentence to start from. It
 * follows any saved draft, and is itself saved only once the user edits the text.
 */
export function useMessageDraft(patientId, context) {
  const name = `messageDraft.${patientId}`;
  const dispatch = useDispatch();
  const store = useStore();
  const [text, setText] = useState(() => {
    const savedText = selectLocalValue(store.getState(), name) ?? '';
    const sentence = context?.trim() ?? '';
    return savedText.includes(sentence)
      ? savedText
      : joinParagraphs(savedText, `${sentence} `);
  });

  function saveText(newText) {
    setText(newText);
    dispatch(localValueChanged({ name, value: newText || undefined }));
  }

  return [text, saveText];
}

export function joinParagraphs(...paragraphs) {
  return paragraphs.filter(Boolean).join('\n\n');
}
