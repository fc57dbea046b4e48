import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';

import { startJournalSession } from './journalSession';
import { useJournalState } from './useJournalState';

/** The signed-in user's entries, newest first. `reload` retries when `status` is 'error'. */
export function useJournalEntries() {
  const services = useServices();
  const userId = useJournalState((state) => state.userId);
  const status = useJournalState((state) => state.status);
  const entries = useJournalState((state) => state.entries);

  const reload = useCallback(() => {
    if (userId) void startJournalSession(userId, services);
  }, [userId, services]);

  return { status, entries, reload };
}
