import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';

import { systemClock } from '@/domain/time/clock';
import { getSpecies } from '@/firebase/species';
import { downloadCatalog, isBackoffActive, restoreCatalog } from '@/stores/catalogDownload';
import { queryClient } from '@/stores/queryCache';

const DOWNLOAD_QUERY_KEY = ['catalog', 'download'];

export function requestCatalogRefresh(): void {
  void queryClient.invalidateQueries({ queryKey: DOWNLOAD_QUERY_KEY }, { cancelRefetch: false });
}

/**
 * Restores the stored catalogue, then checks for a newer one at launch, on reconnecting and on
 * returning to the foreground. Any failure keeps the current catalogue. Mount once.
 */
export function useCatalogRefresh(): void {
  const { isPending: isRestoring } = useQuery({
    queryKey: ['catalog', 'restore'],
    queryFn: () => restoreCatalog(AsyncStorage),
    networkMode: 'always',
    staleTime: Infinity,
  });
  useQuery({
    queryKey: DOWNLOAD_QUERY_KEY,
    queryFn: () => downloadCatalog(AsyncStorage, getSpecies),
    // The query's timestamps come from the system clock, not from the injected one.
    enabled: ({ state }) => !isRestoring && !isBackoffActive(state, systemClock.getTime()),
    staleTime: 0,
    notifyOnChangeProps: [],
  });
}
