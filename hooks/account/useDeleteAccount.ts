import { useRef } from 'react';

import { getErrorCode } from '@/domain/errorCode';
import { deleteServerAccount } from '@/firebase/account';
import { reauthenticateUser, type SessionUser } from '@/firebase/auth';
import { savePendingDeletion } from '@/stores/accountDeletion';
import { endSession } from '@/stores/sessionStore';

import { useEraseLocalAccount } from './useEraseLocalAccount';

/**
 * Returns a function that deletes the account everywhere, and can be called again after a failure.
 * `onDeleted` runs once the server has confirmed, before the session ends.
 */
export function useDeleteAccount(
  { uid, email }: SessionUser,
  onDeleted: () => void,
): (password: string) => Promise<void> {
  const eraseLocalAccount = useEraseLocalAccount();
  const verifiedPasswordRef = useRef<string | null>(null);

  return async (password) => {
    // After a lost reply the auth record is gone, so a retry has to reuse the ID token.
    if (password !== verifiedPasswordRef.current) await reauthenticateUser({ email, password });
    verifiedPasswordRef.current = password;
    // Full device storage must not prevent the deletion.
    await savePendingDeletion(uid).catch(() => undefined);
    try {
      await deleteServerAccount();
    } catch (error) {
      const isTokenTooOld = getErrorCode(error) === 'failed-precondition';
      if (isTokenTooOld) verifiedPasswordRef.current = null;
      throw error;
    }
    onDeleted();
    // Signing out first stops the account's stores from writing their rows back.
    await endSession();
    await eraseLocalAccount(uid);
  };
}
