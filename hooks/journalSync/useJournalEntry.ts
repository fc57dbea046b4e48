import type { JournalEntry } from '@/domain/journal/types';

import { useJournalState } from './useJournalState';

export function useJournalEntry(id: string | undefined): JournalEntry | undefined {
  return useJournalState((state) => state.entries.find((entry) => entry.id === id));
}
