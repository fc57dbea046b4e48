import { useSessionStore } from '@/stores/sessionStore';

import { CLOSED_STATE, useJournalSessionStore, type JournalState } from './journalSession';

const GUEST_STATE: JournalState = { ...CLOSED_STATE, status: 'ready' };

/** Selects from the signed-in user's journal, never from that of an account that is still closing. */
export function useJournalState<T>(selectValue: (state: JournalState) => T): T {
  const userId = useSessionStore((session) => session.user?.uid);
  const isGuest = useSessionStore((session) => session.status === 'guest');
  return useJournalSessionStore((state) => {
    if (isGuest) return selectValue(GUEST_STATE);
    return selectValue(state.userId === userId ? state : CLOSED_STATE);
  });
}
