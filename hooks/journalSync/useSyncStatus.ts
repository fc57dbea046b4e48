import { useShallow } from 'zustand/react/shallow';

import type { JournalState } from './journalSession';
import { useJournalState } from './useJournalState';

function selectSyncStatus(state: JournalState) {
  return {
    isSyncing: state.isSyncing,
    /** False until a pull completes. Before that, an empty journal may have entries on the server. */
    hasSynced: state.pullCount > 0,
    hasSyncError: state.hasSyncError,
    unsyncedCount: state.unsyncedCount,
    failingEntries: state.failingEntries,
    corruptRowCount: state.corruptRowCount,
  };
}

export function useSyncStatus() {
  return useJournalState(useShallow(selectSyncStatus));
}
