import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';

import { parseSpeciesResponse } from '@/domain/species/parseSpeciesResponse';
import { getSpecies } from '@/firebase/species';
import { loadStoredCatalog, saveCatalog } from '@/stores/catalogRows';
import { applyCatalog, useCatalogStore } from '@/stores/catalogStore';
import { queryClient } from '@/stores/queryCache';

import { useOfflinePhotoSync } from './useOfflinePhotoSync';

const DOWNLOAD_QUERY_KEY = ['catalog', 'download'];

function getCurrentVersion(): number {
  return useCatalogStore.getState().version;
}

async function restoreCatalog(): Promise<number> {
  const catalog = await loadStoredCatalog(AsyncStorage, getCurrentVersion());
  if (catalog) applyCatalog(catalog);
  return getCurrentVersion();
}

async function downloadCatalog(): Promise<number> {
  const version = getCurrentVersion();
  const catalog = await parseSpeciesResponse(await getSpecies(version), version);
  // A correction applies even when storage is full; the next launch then downloads it again.
  if (catalog) await saveCatalog(AsyncStorage, catalog).finally(() => applyCatalog(catalog));
  return getCurrentVersion();
}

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
    queryFn: restoreCatalog,
    networkMode: 'always',
    staleTime: Infinity,
  });
  useQuery({
    queryKey: DOWNLOAD_QUERY_KEY,
    queryFn: downloadCatalog,
    enabled: !isRestoring,
    staleTime: 0,
    notifyOnChangeProps: [],
  });
  useOfflinePhotoSync();
}
