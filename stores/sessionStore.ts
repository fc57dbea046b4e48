import { create } from 'zustand';

import { signOutUser, subscribeToUser, type SessionUser } from '@/firebase/auth';

import { loadSessionRow, saveSessionRow } from './sessionRow';

interface Session {
  status: 'loading' | 'guest' | 'signedIn';
  user: SessionUser | null;
  /** `user` comes from the previous launch, and Firebase cannot authenticate requests yet. */
  isRestoring: boolean;
}

export const useSessionStore = create<Session>(() => ({
  status: 'loading',
  user: null,
  isRestoring: false,
}));

let isSignOutPending = false;

function publishUser(user: SessionUser | null): Promise<void> {
  useSessionStore.setState({ status: user ? 'signedIn' : 'guest', user, isRestoring: false });
  return saveSessionRow({ user, isSignOutPending });
}

function handleAuthEvent(user: SessionUser | null): void {
  // Firebase reports the persisted user before it runs a queued sign-out.
  if (user && isSignOutPending) return;
  isSignOutPending = false;
  void publishUser(user);
}

/** Takes effect at once, although Firebase queues its sign-out behind its start-up request. */
export async function endSession(): Promise<void> {
  isSignOutPending = true;
  await publishUser(null);
  signOutUser().then(
    () => handleAuthEvent(null),
    // The stored row still has isSignOutPending, so the next launch retries.
    () => (isSignOutPending = false),
  );
}

/**
 * Publishes the previous launch's user, then follows Firebase, whose first event can take a minute
 * on a weak signal. Returns the unsubscribe function.
 */
export function startSessionListener(): () => void {
  const subscription = loadSessionRow().then((row) => {
    if (row?.isSignOutPending) void endSession();
    if (row?.user)
      useSessionStore.setState({ status: 'signedIn', user: row.user, isRestoring: true });
    return subscribeToUser(handleAuthEvent);
  });
  return () => void subscription.then((unsubscribe) => unsubscribe());
}
