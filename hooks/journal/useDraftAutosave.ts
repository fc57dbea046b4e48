import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useServices } from '@/context/ServicesContext';
import { createDraft } from '@/domain/journalForm/drafts';
import type { FormSetup } from '@/domain/journalForm/formSetup';
import type { EntryFormValues } from '@/domain/journalForm/formValues';
import { discardDraft, storeDraft } from '@/stores/entryDraftStore';

/** Stores the draft on every change. There is no debounce, because the app can be killed at any time. */
export function useDraftAutosave(
  { subscribe, getValues }: UseFormReturn<EntryFormValues>,
  { userId, entryId, baseValues }: FormSetup,
) {
  const { photoFiles } = useServices();
  const [hasAutosaveFailed, setHasAutosaveFailed] = useState(false);
  const isClosedRef = useRef(false);

  useEffect(() => {
    function storeValues(values: EntryFormValues): void {
      if (isClosedRef.current) return;
      storeDraft(entryId, createDraft(entryId, values, baseValues)).then(
        () => setHasAutosaveFailed(false),
        () => setHasAutosaveFailed(true),
      );
    }
    storeValues(getValues());
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => storeValues(values),
    });
  }, [subscribe, getValues, entryId, baseValues]);

  /** Stops autosaving and removes the draft. One that cannot be removed stays listed in the journal. */
  async function closeDraft(): Promise<void> {
    isClosedRef.current = true;
    await discardDraft(userId, entryId, photoFiles).catch(() => undefined);
  }

  return { hasAutosaveFailed, closeDraft };
}
