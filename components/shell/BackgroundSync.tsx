import { useDeletionRecovery } from '@/hooks/account/useDeletionRecovery';
import { useJournalSync } from '@/hooks/journalSync/useJournalSync';
import { useCatalogRefresh } from '@/hooks/species/useCatalogRefresh';

/** A component of its own, so that sync state changes do not re-render the navigator. */
export function BackgroundSync() {
  useJournalSync();
  useCatalogRefresh();
  useDeletionRecovery();
  return null;
}
