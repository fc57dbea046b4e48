import { getErrorCode } from '@/domain/errorCode';
import { listEntries } from '@/domain/journal/listEntries';
import type { JournalEntry } from '@/domain/journal/types';
import { yieldToEventLoop } from '@/domain/time/eventLoop';

import type { JournalContext } from './journalContext';
import type { PhotoCache } from './photoCache';

/** Older entries wait for an unmetered connection, because a whole journal can be gigabytes. */
export const METERED_ENTRY_COUNT = 100;
/** Downloads must not use the storage that saving a new entry needs. */
export const MIN_FREE_BYTES = 500_000_000;

export interface PhotoPrefetcher {
  /** Downloads the missing photos, newest entry first. Never rejects. */
  prefetchPhotos(): Promise<void>;
}

export function createPhotoPrefetcher(
  { userId, store, photoFiles, isConnectionMetered }: JournalContext,
  photoCache: PhotoCache,
): PhotoPrefetcher {
  /** A changed entry is a new object, so it is checked again. */
  const downloadedEntries = new WeakSet<JournalEntry>();
  let controller = new AbortController();

  async function canDownload(entryIndex: number): Promise<boolean> {
    if ((await photoFiles.getFreeByteCount()) < MIN_FREE_BYTES) return false;
    return entryIndex < METERED_ENTRY_COUNT || !(await isConnectionMetered());
  }

  async function downloadEntryPhotos(entry: JournalEntry, signal: AbortSignal): Promise<void> {
    let hasMissingPhoto = false;
    for (const path of entry.photoPaths) {
      try {
        await photoCache.loadPhotoUri(path, signal);
      } catch (error) {
        // A missing photo may still be uploading. Any other error would repeat for every photo.
        if (getErrorCode(error) !== 'not-found') throw error;
        hasMissingPhoto = true;
      }
    }
    if (!hasMissingPhoto) downloadedEntries.add(entry);
  }

  async function downloadMissingPhotos(signal: AbortSignal): Promise<void> {
    for (const [index, entry] of listEntries(userId, store.listRows()).entries()) {
      if (entry.photoPaths.length === 0 || downloadedEntries.has(entry)) continue;
      if (signal.aborted || !(await canDownload(index))) return;
      await downloadEntryPhotos(entry, signal);
      // File checks are synchronous on a phone, so thousands in a row would block the UI.
      await yieldToEventLoop();
    }
  }

  async function prefetchPhotos(): Promise<void> {
    // A new prefetch has the current entries, so it replaces the running one.
    controller.abort();
    controller = new AbortController();
    // After a failure, the prefetch that follows the next pull resumes the work.
    await downloadMissingPhotos(controller.signal).catch(() => undefined);
  }

  return { prefetchPhotos };
}
