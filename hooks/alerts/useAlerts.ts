import { useEffect, useMemo } from 'react';

import { useForestForecasts } from '@/context/ForestForecastsContext';
import { findExtendedEndDates, listForestAlerts } from '@/domain/alerts/forestAlerts';
import {
  listSeasonAlerts,
  listSyncFailureAlerts,
  listUnidentifiedAlerts,
} from '@/domain/alerts/journalAlerts';
import type { AppAlert } from '@/domain/alerts/types';
import { useJournalEntries } from '@/hooks/journalSync/useJournalEntries';
import { useJournalState } from '@/hooks/journalSync/useJournalState';
import { useCatalog } from '@/hooks/species/useCatalog';
import { useSeasonContext } from '@/hooks/species/useSeasonContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { addDismissals, alertStore, useAlertThreshold } from '@/stores/alertStore';

/** The alerts that are not dismissed, most urgent first. Mount it once. */
export function useAlerts(): AppAlert[] {
  const forecasts = useForestForecasts();
  const threshold = useAlertThreshold();
  const isLoading = alertStore.useStore((state) => state.status === 'loading');
  const { endDates, eventIds } = alertStore.useStore((state) => state.data.dismissals);
  const { entries } = useJournalEntries();
  const failingEntries = useJournalState((state) => state.failingEntries);
  const { speciesById } = useCatalog();
  const seasonContext = useSeasonContext();
  const isOnline = useIsOnline();

  useEffect(() => {
    const extendedEndDates = findExtendedEndDates(forecasts ?? [], threshold, endDates);
    if (Object.keys(extendedEndDates).length === 0) return;
    // After a failed write, the next forecast computes the same extension again.
    addDismissals({ endDates: extendedEndDates, eventIds: [] }).catch(() => undefined);
  }, [forecasts, threshold, endDates]);

  return useMemo(() => {
    if (isLoading) return [];
    const dismissedIds = new Set(eventIds);
    return [
      ...listSyncFailureAlerts(entries, Object.keys(failingEntries)),
      ...listForestAlerts(forecasts ?? [], threshold, endDates),
      ...(isOnline ? listUnidentifiedAlerts(entries) : []),
      ...listSeasonAlerts(entries, speciesById, seasonContext),
    ].filter((alert) => !dismissedIds.has(alert.id));
  }, [
    isLoading,
    eventIds,
    entries,
    failingEntries,
    forecasts,
    threshold,
    endDates,
    isOnline,
    speciesById,
    seasonContext,
  ]);
}
