import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Android cannot read an AsyncStorage row over about 2 MB. */
export const MAX_CACHE_BYTES = 1_500_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** Serializes the newest queries that fit in MAX_CACHE_BYTES. */
export function serializeQueryCache(client: PersistedClient): string {
  const queries: PersistedQuery[] = [];
  const trimmedClient = { ...client, clientState: { mutations: [], queries } };
  const newestFirst = client.clientState.queries
    .map(clearFetchError)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  let byteCount = countJsonBytes(trimmedClient);
  for (const query of newestFirst) {
    byteCount += countJsonBytes(query) + ','.length;
    if (byteCount > MAX_CACHE_BYTES) break;
    queries.push(query);
  }
  return JSON.stringify(trimmedClient);
}

/** An Error does not survive JSON, and a failure from the previous launch is not a current one. */
function clearFetchError(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}

function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}
