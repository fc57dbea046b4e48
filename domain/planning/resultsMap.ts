import { computeDistanceKm, type Coordinates } from '@/domain/geo/coordinates';

/** Room for the badge and the outline of the farthest forest. */
const MARGIN_FRACTION = 0.1;
const MIN_MARGIN_KM = 1;
const MAX_BADGE_COUNT = 5;
/** One badge's width as a fraction of the map's radius, on a phone. */
const BADGE_SPACING_FRACTION = 0.25;

interface LocatedResult {
  forest: { centroid: Coordinates; distanceKm: number };
}

export function computeResultsRadiusKm(results: LocatedResult[]): number {
  const farthestKm = Math.max(...results.map(({ forest }) => forest.distanceKm));
  return farthestKm + Math.max(MIN_MARGIN_KM, farthestKm * MARGIN_FRACTION);
}

/** The first few of `rankedResults` whose badges do not overlap each other. */
export function pickBadgeResults<Result extends LocatedResult>(
  rankedResults: Result[],
  mapRadiusKm: number,
): Result[] {
  const minSpacingKm = mapRadiusKm * BADGE_SPACING_FRACTION;
  const picked: Result[] = [];
  for (const result of rankedResults) {
    if (picked.length === MAX_BADGE_COUNT) break;
    const hasMinSpacing = picked.every(
      ({ forest }) => computeDistanceKm(forest.centroid, result.forest.centroid) >= minSpacingKm,
    );
    if (hasMinSpacing) picked.push(result);
  }
  return picked;
}

/** `results` must not be empty. */
export function findNearestResult<Result extends LocatedResult>(
  results: Result[],
  point: Coordinates,
): Result {
  const distancesKm = results.map(({ forest }) => computeDistanceKm(forest.centroid, point));
  return results[distancesKm.indexOf(Math.min(...distancesKm))];
}
