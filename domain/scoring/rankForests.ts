import type { ForestType } from '@/domain/forests/types';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { SpeciesRequirements } from '@/domain/species/types';
import { getCellKey } from '@/domain/weather/cell';
import type { CellWeather } from '@/domain/weather/types';

import { assessForest, measureCell, type CellMeasurement } from './assessment';
import type { Assessment } from './types';

interface RankableForest {
  centroid: Coordinates;
  forestType: ForestType | null;
  distanceKm: number;
}

export interface RankedForest<Forest extends RankableForest> extends Assessment {
  forest: Forest;
}

/** Scores `forests` on `date` and sorts by score, then distance. Forests without a score are last. */
export function rankForests<Forest extends RankableForest>(
  requirements: SpeciesRequirements,
  forests: Forest[],
  weatherCells: Record<string, CellWeather>,
  date: string,
): RankedForest<Forest>[] {
  const measurements = new Map<string, CellMeasurement>();
  const rankedForests = forests.map((forest) => {
    const cellKey = getCellKey(forest.centroid);
    const measurement =
      measurements.get(cellKey) ?? measureCell(requirements, cellKey, weatherCells[cellKey], date);
    measurements.set(cellKey, measurement);
    return { forest, ...assessForest(requirements, forest.forestType, measurement) };
  });
  return rankedForests.sort(
    (a, b) => compareByScore(a, b) || a.forest.distanceKm - b.forest.distanceKm,
  );
}

/** Sorts the highest total first, and a missing score last. */
export function compareByScore(
  first: Pick<Assessment, 'score'>,
  second: Pick<Assessment, 'score'>,
): number {
  return (second.score?.total ?? -1) - (first.score?.total ?? -1);
}
