import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSessionStore } from '@/stores/sessionStore';

import { startJournalSession, stopJournalSession } from './journalSession';
import { useJournalState } from './useJournalState';

/** Opens the signed-in user's journal and keeps it in sync. Mount it once. */
export function useJournalSync(): void {
  const services = useServices();
  const isOnline = useIsOnline();
  const userId = useSessionStore((session) => session.user?.uid);
  const isRestoring = useSessionStore((session) => session.isRestoring);
  const journal = useJournalState((state) => state.journal);

  useEffect(() => {
    if (!userId) return;
    void startJournalSession(userId, services);
    return () => void stopJournalSession(userId);
  }, [userId, services]);

  useEffect(() => {
    // There is no ID token until Firebase has restored the session.
    journal?.setSyncEnabled(isOnline && !isRestoring);
  }, [journal, isOnline, isRestoring]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void journal?.requestSync();
    });
    return () => subscription.remove();
  }, [journal]);
}
