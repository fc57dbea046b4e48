import { computeDistanceKm } from '@/domain/geo/coordinates';
import { searchRequestSchema } from '@/domain/search/searchRequestSchema';
import type { SearchRequest } from '@/domain/search/types';

/** About 100 m: enough for a search, and the server never sees the exact position. */
const ORIGIN_FRACTION_DIGITS = 3;
const SAME_ORIGIN_DISTANCE_KM = 0.3;

export type SearchParams = Record<'speciesId' | 'lat' | 'lon' | 'radiusKm', string>;

export function encodeSearchParams({ speciesId, origin, radiusKm }: SearchRequest): SearchParams {
  return {
    speciesId,
    lat: origin.lat.toFixed(ORIGIN_FRACTION_DIGITS),
    lon: origin.lon.toFixed(ORIGIN_FRACTION_DIGITS),
    radiusKm: String(radiusKm),
  };
}

/** Returns null when a route parameter is missing or invalid. */
export function parseSearchParams({
  speciesId,
  lat,
  lon,
  radiusKm,
}: Partial<SearchParams>): SearchRequest | null {
  const request = { speciesId, origin: { lat, lon }, radiusKm };
  return searchRequestSchema.isValidSync(request) ? searchRequestSchema.cast(request) : null;
}

/** True when two requests differ only by the drift between position fixes. */
export function isSimilarRequest(first: SearchRequest, second: SearchRequest): boolean {
  return (
    first.speciesId === second.speciesId &&
    first.radiusKm === second.radiusKm &&
    computeDistanceKm(first.origin, second.origin) < SAME_ORIGIN_DISTANCE_KM
  );
}
