import type { ForestType } from '@/domain/forests/types';
import type { SpeciesRequirements } from '@/domain/species/types';

import { computeForestPoints } from './score';
import type { Conditions, LimitingFactor } from './types';

/** Below this fraction of `minRainMm`, the ground counts as dry. */
const DRY_RAIN_FRACTION = 0.5;
/** From this fraction of the window's rain on, the last days dominate the sum. */
const RECENT_RAIN_FRACTION = 2 / 3;
/** In a shorter window, even steady rain exceeds RECENT_RAIN_FRACTION. */
const MIN_WINDOW_DAYS_FOR_RECENT_RAIN = 5;

/** The score adds its parts, so it can be high when one part rules out a find. This names those. */
export function findLimitingFactors(
  requirements: SpeciesRequirements,
  forestType: ForestType | null,
  conditions: Conditions,
): LimitingFactor[] {
  if (!conditions.inSeason) return [];

  const factors: LimitingFactor[] = [];
  if (computeForestPoints(requirements, forestType) === 0) factors.push('wrongTrees');
  if (conditions.lowestTempC < 0 && !requirements.frostTolerant) factors.push('recentFrost');
  if (isTooDry(requirements, conditions.rainMm)) factors.push('tooDry');
  else if (isRainTooRecent(requirements, conditions)) factors.push('rainTooRecent');
  return factors;
}

function isTooDry(requirements: SpeciesRequirements, rainMm: number): boolean {
  return rainMm < requirements.minRainMm * DRY_RAIN_FRACTION;
}

function isRainTooRecent(requirements: SpeciesRequirements, conditions: Conditions): boolean {
  const { rainMm, recentRainMm } = conditions;
  return (
    requirements.rainWindowDays >= MIN_WINDOW_DAYS_FOR_RECENT_RAIN &&
    recentRainMm >= rainMm * RECENT_RAIN_FRACTION &&
    isTooDry(requirements, rainMm - recentRainMm)
  );
}
