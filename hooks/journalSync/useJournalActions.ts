import { useMemo } from 'react';

import { JournalClosedError } from '@/domain/journal/errors';
import type { EntryInput } from '@/domain/journal/types';
import type { Journal } from '@/sync/openJournal';

import { useJournalState } from './useJournalState';

export function requireJournal(journal: Journal | null): Journal {
  if (!journal) throw new JournalClosedError();
  return journal;
}

/** The write actions reject with the errors in domain/journal/errors. `syncNow` never rejects. */
export function useJournalActions() {
  const journal = useJournalState((state) => state.journal);
  return useMemo(
    () => ({
      saveEntry: async (input: EntryInput) => requireJournal(journal).saveEntry(input),
      deleteEntry: async (id: string) => requireJournal(journal).deleteEntry(id),
      discardCorruptRows: async () => requireJournal(journal).discardCorruptRows(),
      syncNow: async () => journal?.requestSync(),
    }),
    [journal],
  );
}
