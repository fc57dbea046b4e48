import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { parsePhotoPath, type PhotoPathParts } from '@/domain/media/photoPath';
import { DAY_MS } from '@/domain/time/clock';
import type { ServerServices, Settings } from '@/functions/services';
import { getNumberSetting } from '@/functions/shared/settings';

const PHOTO_RECORD_VERSION = 1;
/** Six photos on each of 5,000 entries. */
const DEFAULT_PHOTO_QUOTA = 30_000;
const IDENTIFY_PHOTO_TTL_MS = DAY_MS;

export function requirePhotoPath(path: string): PhotoPathParts {
  const parts = parsePhotoPath(path);
  if (parts) return parts;
  throw new HttpsError(
    'invalid-argument',
    'path must be journal/<uuid>/<uuid>.jpg or identify/<uuid>/<uuid>.jpg',
    { field: 'path' },
  );
}

function getBlobDirectory(userId: string): string {
  return `users/${userId}`;
}

function getBlobKey(userId: string, path: string): string {
  requirePhotoPath(path);
  return `${getBlobDirectory(userId)}/${path}`;
}

/** One record per stored photo. The quota counts them, so an expired photo frees its share. */
function getPhotoRecords(services: ServerServices, userId: string): CollectionReference {
  return services.firestore.collection(`users/${userId}/photos`);
}

function getPhotoRecord(services: ServerServices, userId: string, path: string): DocumentReference {
  return getPhotoRecords(services, userId).doc(path.replaceAll('/', '_'));
}

export function getPhotoQuota(settings: Settings): number {
  return getNumberSetting(settings, 'PHOTO_QUOTA', DEFAULT_PHOTO_QUOTA);
}

async function requireFreeQuota(services: ServerServices, userId: string): Promise<void> {
  const quota = getPhotoQuota(services.settings);
  const { count } = (await getPhotoRecords(services, userId).count().get()).data();
  if (count >= quota) {
    throw new HttpsError('resource-exhausted', `The account has reached PHOTO_QUOTA=${quota}`);
  }
}

export async function writePhoto(
  services: ServerServices,
  userId: string,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  const isTemporary = requirePhotoPath(path).kind === 'identify';
  const expiresAt = isTemporary
    ? new Date(services.clock.getTime() + IDENTIFY_PHOTO_TTL_MS)
    : undefined;
  const record = getPhotoRecord(services, userId, path);
  if (!(await record.get()).exists) await requireFreeQuota(services, userId);
  await record.set({
    version: PHOTO_RECORD_VERSION,
    byteCount: bytes.length,
    expiresAt: expiresAt ?? null,
  });
  await services.blobStore.putBlob(getBlobKey(userId, path), bytes, expiresAt);
}

/** Resolves to null when the user has no photo at `path`. */
export async function readPhoto(
  services: ServerServices,
  userId: string,
  path: string,
): Promise<Uint8Array | null> {
  return services.blobStore.getBlob(getBlobKey(userId, path));
}

export async function removePhoto(
  services: ServerServices,
  userId: string,
  path: string,
): Promise<void> {
  await services.blobStore.removeBlob(getBlobKey(userId, path));
  await getPhotoRecord(services, userId, path).delete();
}

/** Removes the bytes only. The photo records are deleted with the rest of `users/{userId}`. */
export async function removeAllPhotoBytes(services: ServerServices, userId: string): Promise<void> {
  await services.blobStore.removeDirectory(getBlobDirectory(userId));
}
