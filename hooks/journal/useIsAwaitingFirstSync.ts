import { useSyncStatus } from '@/hooks/journalSync/useSyncStatus';
import { useIsOnline } from '@/hooks/useIsOnline';

/** True while entries that the device lacks may be about to arrive. */
export function useIsAwaitingFirstSync(): boolean {
  const { hasSynced, hasSyncError } = useSyncStatus();
  return useIsOnline() && !hasSynced && !hasSyncError;
}
