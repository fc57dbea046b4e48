import { useMemo, useState } from 'react';

import type { Coordinates } from '@/domain/geo/coordinates';
import { listResultDates } from '@/domain/planning/resultDates';
import { getSearchDate } from '@/domain/scoring/week';
import type { ScoredForestList } from '@/domain/search/types';
import { useCurrentTime } from '@/hooks/useCurrentTime';

export type ResultWeather = Pick<ScoredForestList, 'weatherCells' | 'computedAt'>;

/** The dates that a result can be scored on, and the one that the user has selected. */
export function useResultDates(
  location: Coordinates,
  { weatherCells, computedAt }: ResultWeather,
  initialDate?: string,
) {
  const [requestedDate, selectDate] = useState(initialDate);
  const today = getSearchDate(useCurrentTime(), location, weatherCells);
  const resultDate = getSearchDate(Date.parse(computedAt), location, weatherCells);
  const dates = useMemo(() => listResultDates(resultDate, today), [resultDate, today]);
  const selectedDate = dates.find((date) => date === requestedDate) ?? dates[0];
  return { today, dates, selectedDate, selectDate };
}
