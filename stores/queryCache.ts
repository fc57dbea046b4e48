import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';

import { subscribeToConnectivity } from '@/device/connectivity';
import { MINUTE_MS } from '@/domain/time/clock';

import { createQueryCachePersister } from './queryCachePersister';

const CACHE_FORMAT_VERSION = '1';
const STALE_TIME_MS = 15 * MINUTE_MS;

onlineManager.setEventListener(subscribeToConnectivity);
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The serializer evicts by size; results must not expire by age while there is no signal.
      gcTime: Infinity,
      staleTime: STALE_TIME_MS,
      // Automatic retries would multiply the 30 s timeout.
      retry: false,
    },
    // A paused mutation would run later, possibly under another account.
    mutations: { networkMode: 'always' },
  },
});

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createQueryCachePersister(AsyncStorage),
  buster: CACHE_FORMAT_VERSION,
  maxAge: Infinity,
  dehydrateOptions: {
    // The default drops a query, and its data, after one failed refetch.
    shouldDehydrateQuery: (query) => query.meta?.persist === true && query.state.data !== undefined,
  },
};

/** A response whose weather the server could not refresh is refetched at the next opportunity. */
export function getWeatherStaleTime(response: { stale: boolean } | undefined): number {
  return response?.stale ? 0 : STALE_TIME_MS;
}
