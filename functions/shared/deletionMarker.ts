import type { DocumentReference } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { ServerServices } from '@/functions/services';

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
