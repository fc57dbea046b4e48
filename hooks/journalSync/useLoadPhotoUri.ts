import { useCallback } from 'react';

import { requireJournal } from './useJournalActions';
import { useJournalState } from './useJournalState';

/** The imperative form of usePhotoUri. The function rejects when the download fails. */
export function useLoadPhotoUri(): (path: string) => Promise<string> {
  const journal = useJournalState((state) => state.journal);
  return useCallback(async (path) => requireJournal(journal).loadPhotoUri(path), [journal]);
}
