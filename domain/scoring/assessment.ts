import type { ForestType } from '@/domain/forests/types';
import type { SpeciesRequirements } from '@/domain/species/types';
import { getCellCenter } from '@/domain/weather/cell';
import type { CellWeather } from '@/domain/weather/types';

import { measureConditions } from './conditions';
import { findLimitingFactors } from './limitingFactors';
import { computeScore, OUT_OF_SEASON_SCORE } from './score';
import { isInSeason } from './season';
import type { Assessment, Conditions } from './types';

/** What all forests of one cell share on one date. */
export interface CellMeasurement {
  inSeason: boolean;
  conditions: Conditions | null;
}

export function measureCell(
  requirements: SpeciesRequirements,
  cellKey: string,
  cellWeather: CellWeather | undefined,
  date: string,
): CellMeasurement {
  return {
    inSeason: isInSeason(requirements.seasonMonths, date, getCellCenter(cellKey).lat),
    conditions: cellWeather ? measureConditions(requirements, cellWeather, date) : null,
  };
}

export function assessForest(
  requirements: SpeciesRequirements,
  forestType: ForestType | null,
  { inSeason, conditions }: CellMeasurement,
): Assessment {
  if (!conditions) {
    // The season gate does not depend on weather.
    return { score: inSeason ? null : OUT_OF_SEASON_SCORE, conditions, limitingFactors: [] };
  }
  return {
    score: computeScore(requirements, forestType, conditions),
    conditions,
    limitingFactors: findLimitingFactors(requirements, forestType, conditions),
  };
}
