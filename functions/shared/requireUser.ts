import type { DocumentReference } from 'firebase-admin/firestore';
import { HttpsError, type CallableRequest } from 'firebase-functions/https';

import type { ServerServices } from '@/functions/services';

type CallerAuth = NonNullable<CallableRequest['auth']>;

/** While this document exists, the rules and the callables refuse the user's writes. */
export function getDeletionMarker(services: ServerServices, userId: string): DocumentReference {
  return services.firestore.collection('deletedAccounts').doc(userId);
}

export async function isAccountDeleted(services: ServerServices, userId: string): Promise<boolean> {
  return (await getDeletionMarker(services, userId).get()).exists;
}

export function createDeletedAccountError(): HttpsError {
  return new HttpsError('unauthenticated', 'The account of this ID token is deleted or disabled');
}

export function requireAuth(request: Pick<CallableRequest, 'auth'>): CallerAuth {
  if (!request.auth?.uid) throw new HttpsError('unauthenticated', 'An ID token is required');
  return request.auth;
}

/** Returns the caller's uid. An ID token outlives its account by up to an hour, so check both. */
export async function requireUser(
  services: ServerServices,
  request: Pick<CallableRequest, 'auth'>,
): Promise<string> {
  const { uid } = requireAuth(request);
  const [{ users }, isDeleted] = await Promise.all([
    services.auth.getUsers([{ uid }]),
    isAccountDeleted(services, uid),
  ]);
  if (isDeleted || users.length === 0 || users[0].disabled) throw createDeletedAccountError();
  return uid;
}
