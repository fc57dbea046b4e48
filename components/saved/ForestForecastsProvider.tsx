import type { ReactNode } from 'react';

import { ForestForecastsContext } from '@/context/ForestForecastsContext';
import { useSavedForestScoring } from '@/hooks/saved/useSavedForestScoring';
import { useSavedWeatherQuery } from '@/hooks/saved/useSavedWeatherQuery';

/** Refreshes and scores the saved forests once, for both the alerts and the Saved screen. */
export function ForestForecastsProvider({ children }: { children: ReactNode }) {
  useSavedWeatherQuery();
  const forecasts = useSavedForestScoring();
  return <ForestForecastsContext value={forecasts}>{children}</ForestForecastsContext>;
}
