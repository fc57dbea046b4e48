import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { useCallback } from 'react';

import { useRemoveLocalJournal } from '@/hooks/journalSync/useRemoveLocalJournal';
import { clearPendingDeletion, removeAccountRows } from '@/stores/accountDeletion';
import { persistOptions, queryClient } from '@/stores/queryCache';

/** Returns an idempotent function that erases an account's files, rows and cached queries. */
export function useEraseLocalAccount(): (uid: string) => Promise<void> {
  const removeLocalJournal = useRemoveLocalJournal();
  return useCallback(
    async (uid) => {
      await removeLocalJournal(uid);
      await removeAccountRows(uid);
      queryClient.removeQueries({ queryKey: [uid] });
      await persistQueryClientSave({ ...persistOptions, queryClient });
      await clearPendingDeletion();
    },
    [removeLocalJournal],
  );
}
