export const SCORE_BANDS = ['favourable', 'fair', 'poor'] as const;
export type ScoreBand = (typeof SCORE_BANDS)[number];

export interface Score {
  total: number;
  rainPts: number;
  tempPts: number;
  humidityPts: number;
  forestPts: number;
  inSeason: boolean;
  band: ScoreBand;
}

export interface ConditionScore extends Score {
  forestId: string;
  speciesId: string;
  /** ISO 8601 timestamp. */
  computedAt: string;
}

/** Actual values in one weather cell, over windows that end on the day before `date`. */
export interface Conditions {
  date: string;
  inSeason: boolean;
  /** Sum over `rainWindowDays`; equals `fallenRainMm + forecastRainMm`. */
  rainMm: number;
  fallenRainMm: number;
  /** The part of `rainMm` that was still a forecast when the weather was fetched. */
  forecastRainMm: number;
  /** The part of `rainMm` in the last RECENT_RAIN_DAYS. */
  recentRainMm: number;
  meanTempC: number;
  /** Lowest daily minimum in the temperature window. */
  lowestTempC: number;
  meanHumidityPct: number;
}

export type LimitingFactor = 'wrongTrees' | 'recentFrost' | 'tooDry' | 'rainTooRecent';

export interface Assessment {
  /** Null when weather is missing in season. Out of season it is 0 with or without weather. */
  score: Score | null;
  /** Null when weather is missing. */
  conditions: Conditions | null;
  limitingFactors: LimitingFactor[];
}
