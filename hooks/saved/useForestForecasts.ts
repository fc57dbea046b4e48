import { useMemo } from 'react';

import { buildForestForecasts, type ForestForecast } from '@/domain/saved/forecast';
import { MINUTE_MS } from '@/domain/time/clock';
import { useCatalog } from '@/hooks/species/useCatalog';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useOwnForestTypes } from '@/stores/forestTypeStore';
import { useSavedForests } from '@/stores/savedForestStore';

/** Every time zone's midnight falls on a quarter hour, so scores cannot change in between. */
const RESCORE_INTERVAL_MS = 15 * MINUTE_MS;

/** The week's scores of every saved forest, best first. */
export function useForestForecasts(): ForestForecast[] {
  const savedForests = useSavedForests();
  const ownTypes = useOwnForestTypes();
  const { speciesById } = useCatalog();
  const timeMs = Math.floor(useCurrentTime() / RESCORE_INTERVAL_MS) * RESCORE_INTERVAL_MS;
  return useMemo(
    () => buildForestForecasts(savedForests, { speciesById, ownTypes, timeMs }),
    [savedForests, speciesById, ownTypes, timeMs],
  );
}
