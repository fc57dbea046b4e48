import type { Coordinates } from '@/domain/geo/coordinates';

export const SAMPLE_REGION_NAME = 'Sample woods';

/** In Franconia. Fewer than 200 sample woods lie within 25 km, and more than 200 within 50 km. */
export const SAMPLE_ORIGIN: Coordinates = { lat: 49.77, lon: 11.33 };

/** No sample wood lies within 5 km, and several lie within 10 km. */
export const SAMPLE_CLEARING: Coordinates = { lat: 49.58, lon: 11.0 };
