import type { LatLngTuple } from 'leaflet';

import { normalizeLongitude, type Coordinates } from '@/domain/geo/coordinates';

/** Leaflet does not wrap layers at the antimeridian, so longitudes are kept near `centerLon`. */
export function convertToLatLng({ lat, lon }: Coordinates, centerLon: number): LatLngTuple {
  return [lat, centerLon + normalizeLongitude(lon - centerLon)];
}
