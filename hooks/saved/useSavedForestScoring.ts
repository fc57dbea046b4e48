import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { buildForestForecasts, getForestDate, type ForestForecast } from '@/domain/saved/forecast';
import { useCatalog } from '@/hooks/species/useCatalog';
import { useAccountId } from '@/hooks/useAccountId';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { forestTypeStore } from '@/stores/forestTypeStore';
import { savedForestStore } from '@/stores/savedForestStore';

interface ScoringResult {
  accountId: string;
  forecasts: ForestForecast[];
}

/**
 * Scores the saved forests after rendering, and again when an input or a local date changes.
 * Returns the current account's latest result, or null before its first.
 */
export function useSavedForestScoring(): ForestForecast[] | null {
  const { clock } = useServices();
  const accountId = useAccountId();
  const { status: forestsStatus, data: savedForests } = savedForestStore.useStore();
  const { status: typesStatus, data: ownTypes } = forestTypeStore.useStore();
  const { speciesById } = useCatalog();
  const currentTimeMs = useCurrentTime();
  const [result, setResult] = useState<ScoringResult | null>(null);

  const isLoading = forestsStatus === 'loading' || typesStatus === 'loading';
  const localDatesKey = savedForests.map((saved) => getForestDate(saved, currentTimeMs)).join();

  useEffect(() => {
    if (isLoading) return;
    const controller = new AbortController();
    const context = { speciesById, ownTypes, timeMs: clock.getTime() };
    void buildForestForecasts(savedForests, context, controller.signal).then((forecasts) => {
      if (forecasts) setResult({ accountId, forecasts });
    });
    return () => controller.abort();
  }, [isLoading, accountId, savedForests, ownTypes, speciesById, clock, localDatesKey]);

  return result?.accountId === accountId ? result.forecasts : null;
}
