import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  AsyncStorage,
  PersistedClient,
  Persister,
} from '@tanstack/react-query-persist-client';

import { serializeQueryCache } from './queryCacheSerializer';

/**
 * Writes the cache only when persisted data has changed: the provider calls `persistClient` on
 * every event of every query and mutation, and one write serializes up to MAX_CACHE_BYTES.
 */
export function createQueryCachePersister(storage: AsyncStorage): Persister {
  const persister = createAsyncStoragePersister({
    storage,
    key: 'queryCache',
    serialize: serializeQueryCache,
    // Timers stop in the background, so a throttled write is lost if the system kills the app.
    throttleTime: 0,
  });
  let lastFingerprint: string | undefined;
  let pendingWrites: Promise<unknown> = Promise.resolve();

  /** Resolves when every change so far has been written. */
  async function persistClient(client: PersistedClient): Promise<void> {
    const fingerprint = computeFingerprint(client);
    if (fingerprint !== lastFingerprint) {
      lastFingerprint = fingerprint;
      pendingWrites = Promise.all([pendingWrites, persister.persistClient(client)]);
    }
    await pendingWrites;
  }

  return { ...persister, persistClient };
}

function computeFingerprint({ clientState }: PersistedClient): string {
  return clientState.queries
    .map((query) => `${query.queryHash}@${query.state.dataUpdatedAt}`)
    .join();
}
