import { createContext, useContext } from 'react';

import type { ForestForecast } from '@/domain/saved/forecast';

export const ForestForecastsContext = createContext<ForestForecast[] | null>(null);

/** The week's scores of every saved forest, best first. Null until they are first computed. */
export function useForestForecasts(): ForestForecast[] | null {
  return useContext(ForestForecastsContext);
}
