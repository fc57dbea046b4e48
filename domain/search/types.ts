import type { ForestArea } from '@/domain/forests/types';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { ConditionScore } from '@/domain/scoring/types';
import type { CellWeather } from '@/domain/weather/types';

import type { EncodedCellWeather } from './weatherEncoding';

export const SEARCH_RADII_KM = [5, 10, 25, 50, 100] as const;
export type SearchRadiusKm = (typeof SEARCH_RADII_KM)[number];
export const DEFAULT_RADIUS_KM: SearchRadiusKm = 25;
export const MAX_SEARCH_RESULTS = 200;

export interface SearchRequest {
  speciesId: string;
  origin: Coordinates;
  radiusKm: SearchRadiusKm;
}

export interface ScoredForest extends ForestArea {
  distanceKm: number;
  /** Null when the forest's weather cell has no usable data. */
  score: ConditionScore | null;
}

export interface ScoredForestList {
  /** Sorted by score, then by distance; forests without a score are last. */
  forests: ScoredForest[];
  /** Keyed by cell key. A cell with no data is absent. */
  weatherCells: Record<string, CellWeather>;
  /** True when the weather refresh failed for at least one cell. */
  stale: boolean;
  /** ISO 8601 timestamp. */
  computedAt: string;
  /** Attribution of each dataset that contributed a forest. */
  credits: string[];
}

interface NearestCoverage {
  regionName: string;
  /** A search from this origin returns forests. */
  origin: Coordinates;
  distanceKm: number;
}

export interface SearchResponse extends ScoredForestList {
  /** Distance of the farthest result when MAX_SEARCH_RESULTS truncated the list, otherwise null. */
  reachKm: number | null;
  /** False when no imported region covers the search area. */
  covered: boolean;
  /** Set when `forests` is empty and the dataset is not. */
  nearestCoverage: NearestCoverage | null;
}

/** A list as its callable returns it. Plain `weatherCells` alone can exceed MAX_REPLY_BYTES. */
export type EncodedReply<T extends ScoredForestList> = Omit<T, 'weatherCells'> & {
  encodedWeatherCells: EncodedCellWeather[];
};
