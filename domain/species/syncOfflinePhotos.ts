import type { PhotoFiles } from '@/domain/media/photoFiles';

import { getPhotoId } from './photoUrl';

export const OFFLINE_PHOTO_DIRECTORY = 'species';

interface SyncOptions {
  imageUrls: string[];
  /** The photos of the previous sync; those that `imageUrls` no longer holds are removed. */
  previousPhotoIds: string[];
  photoFiles: Pick<PhotoFiles, 'getUri' | 'writeBytes' | 'removeFile'>;
  downloadPhoto: (imageUrl: string) => Promise<Uint8Array>;
  /** Receives the local URIs of all photos stored so far, keyed by photo id. */
  onProgress: (localUris: Record<string, string>) => void;
  signal: AbortSignal;
}

function getFileKey(photoId: string): string {
  return `${OFFLINE_PHOTO_DIRECTORY}/${encodeURIComponent(photoId)}.jpg`;
}

/** Reports the stored photos first, so that they show offline, then downloads the missing ones. */
export async function syncOfflinePhotos(options: SyncOptions): Promise<void> {
  const { imageUrls, previousPhotoIds, photoFiles, downloadPhoto, onProgress, signal } = options;
  const imageUrlsById = new Map(imageUrls.map((imageUrl) => [getPhotoId(imageUrl), imageUrl]));
  const localUris: Record<string, string> = {};

  async function resolveLocalUri(photoId: string): Promise<void> {
    const uri = await photoFiles.getUri(getFileKey(photoId));
    if (uri) localUris[photoId] = uri;
  }

  function reportProgress(): void {
    if (!signal.aborted) onProgress({ ...localUris });
  }

  const obsoleteIds = previousPhotoIds.filter((photoId) => !imageUrlsById.has(photoId));
  await Promise.all(obsoleteIds.map((photoId) => photoFiles.removeFile(getFileKey(photoId))));
  await Promise.all([...imageUrlsById.keys()].map(resolveLocalUri));
  reportProgress();

  for (const [photoId, imageUrl] of imageUrlsById) {
    if (photoId in localUris) continue;
    const bytes = await downloadPhoto(imageUrl);
    if (signal.aborted) return;
    await photoFiles.writeBytes(getFileKey(photoId), bytes);
    await resolveLocalUri(photoId);
    reportProgress();
  }
}
