import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { requestCurrentLocation, type LocationFailure } from '@/device/location';
import type { Coordinates } from '@/domain/geo/coordinates';
import { encodeSearchParams } from '@/domain/planning/searchParams';
import { useAccountId } from '@/hooks/useAccountId';
import { findSimilarCachedRequest } from '@/stores/cachedSearchStore';
import { updateLastSearch, useLastSearch } from '@/stores/searchStore';
import { useSettingsStore } from '@/stores/settingsStore';

import { useSearchableSpecies } from './useSearchableSpecies';

export type SearchForm = ReturnType<typeof useSearchForm>;

export function useSearchForm() {
  const params = useLocalSearchParams<{ speciesId?: string }>();
  const lastSearch = useLastSearch();
  const radiusKm = useSettingsStore((settings) => settings.lastRadiusKm);
  const { options } = useSearchableSpecies(lastSearch.origin);
  const accountId = useAccountId();
  const [isLocating, setIsLocating] = useState(false);
  const [pinPicker, setPinPicker] = useState<{ locationFailure?: LocationFailure } | null>(null);
  const requestIdRef = useRef(0);
  const species = options.find(({ id }) => id === lastSearch.speciesId) ?? options[0];

  const cancelLocationRequest = useCallback(() => {
    requestIdRef.current += 1;
    setIsLocating(false);
  }, []);

  // A position that arrives after the user has left Home must not open Results.
  useFocusEffect(useCallback(() => cancelLocationRequest, [cancelLocationRequest]));

  // Species detail links here with `speciesId`, which is applied once.
  useFocusEffect(
    useCallback(() => {
      if (!params.speciesId) return;
      updateLastSearch({ speciesId: params.speciesId });
      router.setParams({ speciesId: undefined });
    }, [params.speciesId]),
  );

  const searchFromOrigin = useCallback(
    (speciesId: string, origin: Coordinates) => {
      const request = { speciesId, origin, radiusKm };
      // No two position fixes are equal, and a new cache key would have no result to fall back on.
      const cachedRequest = findSimilarCachedRequest(accountId, request);
      setPinPicker(null);
      updateLastSearch({ speciesId, origin });
      router.navigate({
        pathname: '/results',
        params: encodeSearchParams(cachedRequest ?? request),
      });
    },
    [accountId, radiusKm],
  );

  const searchFromCurrentLocation = useCallback(
    async (speciesId: string) => {
      const requestId = ++requestIdRef.current;
      updateLastSearch({ speciesId });
      setIsLocating(true);
      const result = await requestCurrentLocation('approximate');
      if (requestId !== requestIdRef.current) return;
      setIsLocating(false);
      if (result.status === 'success') searchFromOrigin(speciesId, result.coordinates);
      else setPinPicker({ locationFailure: result.status });
    },
    [searchFromOrigin],
  );

  const lastOrigin = lastSearch.origin;
  const searchFromLastOrigin = useCallback(
    (speciesId: string) => {
      if (lastOrigin) searchFromOrigin(speciesId, lastOrigin);
      else void searchFromCurrentLocation(speciesId);
    },
    [lastOrigin, searchFromOrigin, searchFromCurrentLocation],
  );

  function openPinPicker(): void {
    cancelLocationRequest();
    setPinPicker({});
  }

  return {
    species,
    options,
    radiusKm,
    lastOrigin,
    isLocating,
    pinPicker,
    openPinPicker,
    closePinPicker: () => setPinPicker(null),
    searchFromOrigin,
    searchFromCurrentLocation,
    searchFromLastOrigin,
  };
}
