import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';
import { getAccountDirectory } from '@/domain/media/photoFiles';
import { stopJournalSession } from '@/hooks/journalSync/journalSession';
import { clearPendingDeletion, removeAccountRows } from '@/stores/accountDeletion';
import { persistOptions, queryClient } from '@/stores/queryCache';

/** Returns an idempotent function that erases an account's files, rows and cached queries. */
export function useEraseLocalAccount(): (uid: string) => Promise<void> {
  const { photoFiles } = useServices();
  return useCallback(
    async (uid) => {
      await stopJournalSession(uid);
      await photoFiles.removeDirectory(getAccountDirectory(uid));
      await removeAccountRows(uid);
      queryClient.removeQueries({ queryKey: [uid] });
      await persistQueryClientSave({ ...persistOptions, queryClient });
      await clearPendingDeletion();
    },
    [photoFiles],
  );
}
