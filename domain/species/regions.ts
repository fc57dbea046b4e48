import { isWithinBounds, type Bounds } from '@/domain/geo/bounds';
import type { Coordinates } from '@/domain/geo/coordinates';

import type { Region, Species } from './types';

/** Adjacent boxes overlap on purpose: a species' range has no sharp border. */
const REGION_BOUNDS: Record<Region, Bounds> = {
  northernEurope: { south: 53, north: 72, west: -25, east: 60 },
  centralEurope: { south: 44, north: 57, west: -11, east: 60 },
  southernEurope: { south: 27, north: 46.5, west: -32, east: 45 },
  easternNorthAmerica: { south: 14, north: 72, west: -104, east: -52 },
  westernNorthAmerica: { south: 14, north: 72, west: -170, east: -98 },
  asia: { south: 0, north: 78, west: 35, east: 180 },
  southernHemisphere: { south: -90, north: 0, west: -180, east: 180 },
};

export function occursAt(species: Pick<Species, 'regions'>, point: Coordinates): boolean {
  return species.regions.some((region) => isWithinBounds(point, REGION_BOUNDS[region]));
}
