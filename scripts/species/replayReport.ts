import type { Species } from '@/domain/species/types';

import { replaySpecies, type Hemisphere, type ReplayResult } from './replaySpecies';
import type { WeatherStation } from './replayWeather';

/** Whole percentages keyed by species id, then by station name. Null when no day has a score. */
type ReplayReport = Record<string, Record<string, number | null>>;

/** Reports the share of season days that are Favourable for each searchable species. */
export function createReplayReport(
  allSpecies: Species[],
  stations: WeatherStation[],
  hemisphere: Hemisphere,
): ReplayReport {
  const report: ReplayReport = {};
  for (const species of allSpecies.filter(({ supportedForSearch }) => supportedForSearch)) {
    report[species.id] = Object.fromEntries(
      stations.map(({ name, daily }) => [
        name,
        computeFavourablePercentage(replaySpecies(species, daily, hemisphere)),
      ]),
    );
  }
  return report;
}

function computeFavourablePercentage(result: ReplayResult): number | null {
  if (result.scoredDayCount === 0) return null;
  return Math.round((100 * result.favourableDayCount) / result.scoredDayCount);
}
