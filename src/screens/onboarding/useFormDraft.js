import { useEffect, useEffectEvent, useState } from 'react';

import { useLocalValue } from '../../hooks/useLocalValue';

/**
 * Keeps edits to the `fieldNames` of `form` on the phone, under `draftName`, and restores them on
 * mount. Returns `{ isRestored, removeDraft }`; call `removeDraft()` after a save or a discard.
 */
export function useFormDraft(form, { draftName, fieldNames }) {
  const [draft, setDraft] = useLocalValue(draftName);
  const [initialDraft] = useState(draft);

  const saveDraft = useEffectEvent(({ type, values, defaultValues }) => {
    // A reset also notifies subscribers, but only the user's own edit has this type.
    if (type !== 'change') {
      return;
    }
    const editedEntries = fieldNames
      .filter(name => values[name] !== defaultValues[name])
      .map(name => [name, values[name]]);
    setDraft(
      editedEntries.length > 0 ? Object.fromEntries(editedEntries) : undefined,
    );
  });

  useEffect(() => {
    for (const [name, value] of Object.entries(initialDraft ?? {})) {
      form.setValue(name, value, { shouldDirty: true });
    }
    return form.subscribe({ formState: { values: true }, callback: saveDraft });
  }, [form, initialDraft]);

  return {
    isRestored: initialDraft !== undefined && draft !== undefined,
    removeDraft: () => setDraft(undefined),
  };
}
