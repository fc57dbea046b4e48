import { callFunction } from './callFunction';

/** Idempotent. Requires an ID token from a recent password sign-in. */
export async function deleteServerAccount(): Promise<void> {
  await callFunction<null, null>('deleteAccount', null);
}
