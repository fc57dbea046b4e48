import { useDeletionRecovery } from '@/hooks/account/useDeletionRecovery';
import { useTemporaryFileCleanup } from '@/hooks/account/useTemporaryFileCleanup';
import { useJournalSync } from '@/hooks/journalSync/useJournalSync';
import { useCatalogRefresh } from '@/hooks/species/useCatalogRefresh';
import { useOfflinePhotoSync } from '@/hooks/species/useOfflinePhotoSync';

/** A component of its own, so that sync state changes do not re-render the navigator. */
export function BackgroundSync() {
  useTemporaryFileCleanup();
  useJournalSync();
  useCatalogRefresh();
  useOfflinePhotoSync();
  useDeletionRecovery();
  return null;
}
