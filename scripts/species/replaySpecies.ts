import { measureConditions } from '@/domain/scoring/conditions';
import { computeScore } from '@/domain/scoring/score';
import type { SpeciesRequirements } from '@/domain/species/types';
import { addDays } from '@/domain/time/localDate';
import { getCellKey } from '@/domain/weather/cell';
import { convertToCellWeather } from '@/domain/weather/snapshot';
import type { CellWeather, DailyWeather } from '@/domain/weather/types';

export const HEMISPHERES = ['north', 'south'] as const;
export type Hemisphere = (typeof HEMISPHERES)[number];

export interface ReplayResult {
  /** Season days that have a score; a day with a missing value in any window has none. */
  scoredDayCount: number;
  favourableDayCount: number;
}

/** The season gate reads only the sign of the latitude. */
const HEMISPHERE_LATITUDES = { north: 45, south: -45 };

/** Scores every date of `daily` in a forest type that matches `requirements`. */
export function replaySpecies(
  requirements: SpeciesRequirements,
  daily: DailyWeather[],
  hemisphere: Hemisphere,
): ReplayResult {
  const cellWeather = createHistoricalCell(daily, hemisphere);
  const [forestType] = requirements.forestTypes;
  const scores = daily
    .map(({ date }) => measureConditions(requirements, cellWeather, date))
    .filter((conditions) => conditions !== null)
    .filter((conditions) => conditions.inSeason)
    .map((conditions) => computeScore(requirements, forestType, conditions));
  return {
    scoredDayCount: scores.length,
    favourableDayCount: scores.filter((score) => score.band === 'favourable').length,
  };
}

function createHistoricalCell(daily: DailyWeather[], hemisphere: Hemisphere): CellWeather {
  // A fetch date after the last record makes every value an observation, not a forecast.
  const fetchDate = addDays(daily[0].date, daily.length);
  return convertToCellWeather({
    cellKey: getCellKey({ lat: HEMISPHERE_LATITUDES[hemisphere], lon: 0 }),
    fetchedAt: new Date(fetchDate).toISOString(),
    utcOffsetSeconds: 0,
    current: { tempC: null, humidityPct: null, precipMm: null },
    stale: false,
    daily,
  });
}
