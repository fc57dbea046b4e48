import { getFirebase } from './client';

/** Reads the SDK directly, because the session store learns of an account switch later. */
export function getSignedInUserId(): string | null {
  return getFirebase().auth.currentUser?.uid ?? null;
}

export function requireSignedInUserId(): string {
  const userId = getSignedInUserId();
  if (userId === null) throw new Error('The operation requires a signed-in user');
  return userId;
}
