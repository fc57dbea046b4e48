import { JournalClosedError } from '@/domain/journal/errors';
import { countUnsyncedRows, listEntries } from '@/domain/journal/listEntries';
import type { EntryInput, JournalEntry } from '@/domain/journal/types';
import { JournalStore, type KeyValueStorage } from '@/stores/journalStore';

import { deleteEntry, saveEntry } from './editEntries';
import type { JournalContext, JournalServices } from './journalContext';
import { createPhotoCache, type PhotoCache } from './photoCache';
import { createPhotoPrefetcher, type PhotoPrefetcher } from './photoPrefetch';
import { createSyncEngine, type SyncEngine } from './syncEngine';
import { createSyncScheduler, type SyncScheduler } from './syncScheduler';

interface JournalOptions extends JournalServices {
  storage: KeyValueStorage;
  /** Prefix of this user's journal keys in `storage`. */
  keyPrefix: string;
  getSignedInUserId(): string | null;
  /** Called when the result of `getContents` or `getProgress` has changed. */
  onChange(): void;
}

export interface JournalContents {
  /** Newest find first. */
  entries: JournalEntry[];
  unsyncedCount: number;
  corruptRowCount: number;
}

export interface Journal extends SyncEngine, SyncScheduler, PhotoCache, PhotoPrefetcher {
  userId: string;
  /** Returns the same object until a row changes. */
  getContents(): JournalContents;
  saveEntry(input: EntryInput): Promise<void>;
  deleteEntry(id: string): Promise<void>;
  discardCorruptRows(): Promise<void>;
  /** Stops syncing and keeps all data. Resolves when no storage write is in progress. */
  close(): Promise<void>;
}

/** Loads a user's journal from the device. Automatic sync starts with `setSyncEnabled(true)`. */
export async function openJournal(options: JournalOptions): Promise<Journal> {
  const { storage, keyPrefix, getSignedInUserId, onChange, ...services } = options;
  const { userId } = services;
  let isClosed = false;
  let contents: JournalContents | null = null;

  const store = new JournalStore(storage, keyPrefix, () => {
    contents = null;
    onChange();
  });
  await store.loadRows();

  const context: JournalContext = {
    ...services,
    store,
    assertActive() {
      if (isClosed || getSignedInUserId() !== userId) throw new JournalClosedError();
    },
  };
  const engine = createSyncEngine(context, onChange);
  const photoCache = createPhotoCache(context);
  const prefetcher = createPhotoPrefetcher(context, photoCache);
  const scheduler = createSyncScheduler(async () => {
    const { pullCount } = engine.getProgress();
    const isComplete = await engine.runSync();
    // Not awaited: downloads must not delay the next push.
    if (engine.getProgress().pullCount > pullCount) void prefetcher.prefetchPhotos();
    return isComplete;
  });

  return {
    ...engine,
    ...scheduler,
    ...photoCache,
    ...prefetcher,
    userId,
    getContents() {
      contents ??= {
        entries: listEntries(userId, store.listRows()),
        unsyncedCount: countUnsyncedRows(store.listRows()),
        corruptRowCount: store.listCorruptIds().length,
      };
      return contents;
    },
    async saveEntry(input) {
      await saveEntry(context, input);
      void scheduler.requestSync();
    },
    async deleteEntry(id) {
      await deleteEntry(context, id);
      void scheduler.requestSync();
    },
    discardCorruptRows: () => store.discardCorruptRows(),
    close() {
      isClosed = true;
      scheduler.setSyncEnabled(false);
      return store.close();
    },
  };
}
