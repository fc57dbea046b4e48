import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { createFormSetup, type FormSetup } from '@/domain/journalForm/formSetup';
import type { EntryPrefill } from '@/domain/journalForm/prefill';
import { useJournalEntries } from '@/hooks/journalSync/useJournalEntries';
import { useSpecies } from '@/hooks/species/useSpecies';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';
import { useEntryDraftStore } from '@/stores/entryDraftStore';

/** `setup` never changes once it exists, so that a sync cannot reset or close an open form. */
export function useFormSetup(userId: string, routeId: string, prefill: EntryPrefill) {
  const { clock } = useServices();
  const journal = useJournalEntries();
  const drafts = useEntryDraftStore();
  const species = useSpecies(prefill.speciesId);
  const getSpeciesText = useSpeciesText();
  const [setup, setSetup] = useState<FormSetup | null>(null);
  const isLoading = journal.status !== 'ready' || drafts.status === 'loading';

  if (!setup && !isLoading) {
    const speciesText = species ? getSpeciesText(species).commonName : prefill.speciesText;
    const createdSetup = createFormSetup(
      routeId,
      { ...prefill, speciesText },
      {
        userId,
        entries: journal.entries,
        drafts: drafts.data,
        currentTimeMs: clock.getTime(),
        createUuid: randomUUID,
      },
    );
    if (createdSetup) setSetup(createdSetup);
  }

  return { setup, isLoading };
}
