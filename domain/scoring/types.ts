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
