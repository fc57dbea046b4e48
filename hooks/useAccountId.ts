import { getAccountId } from '@/stores/accountStorage';
import { useSessionStore } from '@/stores/sessionStore';

/** First element of every query key that holds a location, so that accounts never share a cache. */
export function useAccountId(): string {
  return useSessionStore((session) => getAccountId(session.user?.uid ?? null));
}
