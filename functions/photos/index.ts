import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import { object, string } from 'yup';

import type { ServerServices } from '@/functions/services';
import { defineCallable } from '@/functions/shared/defineCallable';
import { createDeletedAccountError, isAccountDeleted } from '@/functions/shared/deletionMarker';
import { parseRequest } from '@/functions/shared/parseRequest';
import { requireUser } from '@/functions/shared/requireUser';

import { decodeJpeg } from './decodeJpeg';
import { readPhoto, removePhoto, requirePhotoPath, writePhoto } from './photoStorage';

const photoRequestSchema = object({ path: string().required(), expectedUserId: string() });
const uploadSchema = object({ jpegBase64: string().required() });

/** The uid comes from the token alone; `expectedUserId` can only cause a refusal. */
async function authorizePhotoRequest(services: ServerServices, request: CallableRequest) {
  const userId = await requireUser(services, request);
  const { path, expectedUserId = userId } = parseRequest(photoRequestSchema, request.data);
  if (expectedUserId !== userId) {
    throw new HttpsError('permission-denied', 'expectedUserId does not match the ID token');
  }
  return { userId, path };
}

async function isPhotoReferenced(services: ServerServices, userId: string, path: string) {
  const { kind, parentId } = requirePhotoPath(path);
  if (kind !== 'journal') return false;
  const entry = await services.firestore.doc(`users/${userId}/entries/${parentId}`).get();
  const photoPaths: string[] = entry.get('photoPaths') ?? [];
  return photoPaths.includes(path);
}

export function createPhotoFunctions(services: ServerServices) {
  return {
    putPhoto: defineCallable({ memory: '512MiB', concurrency: 20 }, async (request) => {
      const { userId, path } = await authorizePhotoRequest(services, request);
      const { jpegBase64 } = parseRequest(uploadSchema, request.data);
      await writePhoto(services, userId, path, decodeJpeg(jpegBase64));
      // deleteAccount can run between the authorization and the write.
      if (await isAccountDeleted(services, userId)) {
        await removePhoto(services, userId, path);
        throw createDeletedAccountError();
      }
    }),

    getPhoto: defineCallable({ memory: '512MiB', concurrency: 20 }, async (request) => {
      const { userId, path } = await authorizePhotoRequest(services, request);
      const bytes = await readPhoto(services, userId, path);
      if (!bytes) throw new HttpsError('not-found', 'No photo exists at path');
      return { jpegBase64: Buffer.from(bytes).toString('base64') };
    }),

    removePhoto: defineCallable({}, async (request) => {
      const { userId, path } = await authorizePhotoRequest(services, request);
      // A delayed removal must not take a photo from an entry that another device has restored.
      if (await isPhotoReferenced(services, userId, path)) return;
      await removePhoto(services, userId, path);
    }),
  };
}
