import type { DecodedIdToken } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';

import { DAY_MS } from '@/domain/time/clock';
import { removeAllPhotoBytes } from '@/functions/photos/photoStorage';
import type { ServerServices } from '@/functions/services';
import { defineCallable } from '@/functions/shared/defineCallable';
import { getDeletionMarker } from '@/functions/shared/deletionMarker';
import { requireAuth } from '@/functions/shared/requireUser';

const MARKER_VERSION = 1;
/** Longer than the one-hour lifetime of an ID token. */
const MARKER_TTL_MS = DAY_MS;
const MAX_SIGN_IN_AGE_SECONDS = 10 * 60;

/** Refuses a token that was refreshed from an old session instead of issued for a password. */
function requireRecentSignIn(token: DecodedIdToken): void {
  if (token.iat - token.auth_time > MAX_SIGN_IN_AGE_SECONDS) {
    throw new HttpsError(
      'failed-precondition',
      `auth_time must be within ${MAX_SIGN_IN_AGE_SECONDS} s of the token's issue time; reauthenticate`,
    );
  }
}

async function deleteAuthRecord(services: ServerServices, userId: string): Promise<void> {
  try {
    await services.auth.deleteUser(userId);
  } catch (error) {
    if ((error as { code?: string }).code !== 'auth/user-not-found') throw error;
  }
}

/** Every step is idempotent. The auth record goes last, so the user can sign in and call again. */
async function deleteAccount(services: ServerServices, userId: string): Promise<void> {
  const marker = getDeletionMarker(services, userId);
  // The marker has no expiry until the deletion completes.
  await marker.set({ version: MARKER_VERSION });
  await removeAllPhotoBytes(services, userId);
  await services.firestore.recursiveDelete(services.firestore.doc(`users/${userId}`));
  await deleteAuthRecord(services, userId);
  await marker.update({ expiresAt: new Date(services.clock.getTime() + MARKER_TTL_MS) });
}

export function createAccountFunctions(services: ServerServices) {
  return {
    deleteAccount: defineCallable({ timeoutSeconds: 540 }, async (request) => {
      const { uid, token } = requireAuth(request);
      requireRecentSignIn(token);
      await deleteAccount(services, uid);
    }),
  };
}
