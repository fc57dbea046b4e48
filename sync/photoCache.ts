import { getPhotoPaths } from '@/domain/journal/journalRow';
import { getAccountFileKey } from '@/domain/media/photoFiles';
import { parsePhotoPath } from '@/domain/media/photoPath';
import { createTaskQueue } from '@/domain/taskQueue';

import type { JournalContext } from './journalContext';

export interface PhotoCache {
  /** Resolves to a local URI, after a download if needed. `signal` cancels a queued download. */
  loadPhotoUri(path: string, signal?: AbortSignal): Promise<string>;
}

export function createPhotoCache(context: JournalContext): PhotoCache {
  const { userId, store, mediaStore, photoFiles } = context;
  // One download at a time bounds memory use during fast scrolling.
  const enqueueDownload = createTaskQueue();

  function isPhotoInJournal(path: string): boolean {
    const parts = parsePhotoPath(path);
    return parts !== null && getPhotoPaths(store.getRow(parts.parentId)).includes(path);
  }

  async function downloadPhoto(path: string, key: string): Promise<void> {
    context.assertActive();
    const sourceUri = await mediaStore.url(path);
    // The entry or the account can be deleted during the download.
    context.assertActive();
    if (isPhotoInJournal(path)) await photoFiles.importFile(sourceUri, key);
  }

  async function loadPhotoUri(path: string, signal?: AbortSignal): Promise<string> {
    const key = getAccountFileKey(userId, path);
    const localUri = await photoFiles.getUri(key);
    if (localUri) return localUri;
    await enqueueDownload(async () => {
      const isDownloaded = (await photoFiles.getUri(key)) !== null;
      if (!isDownloaded && !signal?.aborted) await downloadPhoto(path, key);
    });
    const downloadedUri = await photoFiles.getUri(key);
    if (!downloadedUri) throw new Error('The photo download was aborted or its entry was deleted');
    return downloadedUri;
  }

  return { loadPhotoUri };
}
