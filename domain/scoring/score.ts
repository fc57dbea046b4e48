import type { ForestType } from '@/domain/forests/types';
import type { SpeciesRequirements } from '@/domain/species/types';

import { roundByLargestRemainder } from './arithmetic';
import type { Conditions, Score, ScoreBand } from './types';

export const MAX_POINTS = { rainPts: 35, tempPts: 25, humidityPts: 20, forestPts: 20 } as const;
export const BAND_MINIMUMS = { favourable: 70, fair: 40, poor: 0 } as const;

const PENALTY_PER_DEGREE = 5;
const PENALTY_PER_HUMIDITY_POINT = 2;
const PARTIAL_FOREST_POINTS = 10;

export const OUT_OF_SEASON_SCORE: Score = {
  total: 0,
  rainPts: 0,
  tempPts: 0,
  humidityPts: 0,
  forestPts: 0,
  inSeason: false,
  band: 'poor',
};

export function computeScore(
  requirements: SpeciesRequirements,
  forestType: ForestType | null,
  conditions: Conditions,
): Score {
  if (!conditions.inSeason) return OUT_OF_SEASON_SCORE;

  const [rainPts, tempPts, humidityPts, forestPts] = roundByLargestRemainder([
    computeRainPoints(requirements, conditions.rainMm),
    computeTemperaturePoints(requirements, conditions.meanTempC),
    computeHumidityPoints(requirements, conditions.meanHumidityPct),
    computeForestPoints(requirements, forestType),
  ]);
  const total = rainPts + tempPts + humidityPts + forestPts;
  return { total, rainPts, tempPts, humidityPts, forestPts, inSeason: true, band: getBand(total) };
}

export function getBand(total: number): ScoreBand {
  if (total >= BAND_MINIMUMS.favourable) return 'favourable';
  return total >= BAND_MINIMUMS.fair ? 'fair' : 'poor';
}

export function computeForestPoints(
  { forestTypes }: SpeciesRequirements,
  forestType: ForestType | null,
): number {
  if (forestType === null) return PARTIAL_FOREST_POINTS;
  if (forestTypes.includes(forestType)) return MAX_POINTS.forestPts;
  const listsPureType = forestTypes.some((listedType) => listedType !== 'mixed');
  return forestType === 'mixed' && listsPureType ? PARTIAL_FOREST_POINTS : 0;
}

function computeRainPoints({ minRainMm }: SpeciesRequirements, rainMm: number): number {
  // The comparison comes first because minRainMm can be 0.
  return rainMm >= minRainMm ? MAX_POINTS.rainPts : (MAX_POINTS.rainPts * rainMm) / minRainMm;
}

function computeTemperaturePoints(requirements: SpeciesRequirements, meanTempC: number): number {
  const degreesOutside = Math.max(
    0,
    requirements.tempMinC - meanTempC,
    meanTempC - requirements.tempMaxC,
  );
  return Math.max(0, MAX_POINTS.tempPts - PENALTY_PER_DEGREE * degreesOutside);
}

function computeHumidityPoints(requirements: SpeciesRequirements, meanHumidityPct: number): number {
  const pointsBelow = Math.max(0, requirements.humidityMinPct - meanHumidityPct);
  return Math.max(0, MAX_POINTS.humidityPts - PENALTY_PER_HUMIDITY_POINT * pointsBelow);
}
