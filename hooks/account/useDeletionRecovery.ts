import { useIsRestoring, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { verifyUserExists } from '@/firebase/auth';
import { clearPendingDeletion, loadPendingDeletion } from '@/stores/accountDeletion';
import { useSessionStore } from '@/stores/sessionStore';

import { useEraseLocalAccount } from './useEraseLocalAccount';

/**
 * Resolves an account deletion whose reply never arrived. Firebase signs a deleted user out, so a
 * request that outlives its session has succeeded. A failure is retried on the next launch.
 * Mount it once.
 */
export function useDeletionRecovery(): void {
  const status = useSessionStore((session) => session.status);
  const isCacheRestoring = useIsRestoring();
  const eraseLocalAccount = useEraseLocalAccount();

  const { mutate: resolvePendingDeletion } = useMutation({
    mutationFn: async () => {
      const uid = await loadPendingDeletion();
      if (uid === null) return;
      if (uid !== useSessionStore.getState().user?.uid) return eraseLocalAccount(uid);
      await verifyUserExists();
      await clearPendingDeletion();
    },
  });

  useEffect(() => {
    if (status !== 'loading' && !isCacheRestoring) resolvePendingDeletion();
  }, [status, isCacheRestoring, resolvePendingDeletion]);
}
