import { containsPoint } from '@/domain/forests/outline';
import type { ForestArea } from '@/domain/forests/types';
import { computeDistanceKm, type Coordinates } from '@/domain/geo/coordinates';

/** Bounds the number of outlines decoded. */
const MAX_CANDIDATE_COUNT = 200;
const NEARBY_RADIUS_KM = 2;
const MAX_NEARBY_COUNT = 2;

export interface ForestSuggestion {
  forest: ForestArea;
  containsLocation: boolean;
}

/** The forest that contains `location`, or else the nearest ones. */
export function suggestForests(forests: ForestArea[], location: Coordinates): ForestSuggestion[] {
  const candidates = forests
    .map((forest) => ({ forest, distanceKm: computeDistanceKm(location, forest.centroid) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, MAX_CANDIDATE_COUNT);

  const enclosing = candidates.find(({ forest }) => containsPoint(forest.outline, location));
  if (enclosing) return [{ forest: enclosing.forest, containsLocation: true }];
  return candidates
    .filter(({ distanceKm }) => distanceKm <= NEARBY_RADIUS_KM)
    .slice(0, MAX_NEARBY_COUNT)
    .map(({ forest }) => ({ forest, containsLocation: false }));
}
