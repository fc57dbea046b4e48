import { getErrorCode } from '@/domain/errorCode';
import { getPhotoPaths } from '@/domain/journal/journalRow';
import { listEntries } from '@/domain/journal/listEntries';
import { createTaskQueue } from '@/domain/journal/taskQueue';
import { getAccountFileKey } from '@/domain/media/photoFiles';
import { parsePhotoPath } from '@/domain/media/photoPath';

import type { JournalContext } from './journalContext';

/** Older entries download on first view: a whole journal can be gigabytes of mobile data. */
export const PREFETCH_ENTRY_COUNT = 100;

export interface PhotoCache {
  /** Resolves to a local URI, after a download if needed. `signal` cancels a queued download. */
  loadPhotoUri(path: string, signal?: AbortSignal): Promise<string>;
  /** Downloads the missing photos of the newest entries. Never rejects. */
  prefetchPhotos(): Promise<void>;
}

export function createPhotoCache(context: JournalContext): PhotoCache {
  const { userId, store, mediaStore, photoFiles } = context;
  // One download at a time bounds memory use during fast scrolling.
  const enqueueDownload = createTaskQueue();
  let prefetchController = new AbortController();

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

  async function prefetchPhotos(): Promise<void> {
    // A new prefetch has the current entries, so it replaces the running one.
    prefetchController.abort();
    prefetchController = new AbortController();
    const { signal } = prefetchController;
    const entries = listEntries(userId, store.listRows()).slice(0, PREFETCH_ENTRY_COUNT);
    for (const path of entries.flatMap((entry) => entry.photoPaths)) {
      if (signal.aborted) return;
      try {
        await loadPhotoUri(path, signal);
      } catch (error) {
        // A missing photo may still be uploading. Any other error would repeat for every photo.
        if (getErrorCode(error) !== 'not-found') return;
      }
    }
  }

  return { loadPhotoUri, prefetchPhotos };
}
