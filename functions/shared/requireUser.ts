import { HttpsError, type CallableRequest } from 'firebase-functions/https';

import type { ServerServices } from '@/functions/services';

import { createDeletedAccountError, isAccountDeleted } from './deletionMarker';

type CallerAuth = NonNullable<CallableRequest['auth']>;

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
