import { useState } from 'react';

import { useLocalValue } from '../../hooks/useLocalValue';
import { joinParagraphs } from '../../utils/mergeText';

/**
 * Returns `[text, setText]` for a thread's composer. `context` is a sentence to start from. It
 * follows any saved draft, and is itself saved only once the user edits the text.
 */
export function useMessageDraft(patientId, context = '') {
  const [savedText = '', saveText] = useLocalValue(`messageDraft:${patientId}`);
  const [isEdited, setIsEdited] = useState(false);
  const sentence = context.trim();
  const text =
    isEdited || savedText.includes(sentence)
      ? savedText
      : joinParagraphs([savedText, `${sentence} `]);

  function setText(newText) {
    setIsEdited(true);
    saveText(newText || undefined);
  }

  return [text, setText];
}
