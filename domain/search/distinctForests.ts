import { containsPoint } from '@/domain/forests/outline';
import { computeDistanceKm, KM_PER_LATITUDE_DEGREE } from '@/domain/geo/coordinates';

import type { ForestMatch } from './tileTraversal';

/** Forests of two regions can be copies of each other only if their centroids are this close. */
export const MAX_DUPLICATE_DISTANCE_KM = 5;

/**
 * The `limit` nearest of `matches`, with one copy of each forest that overlapping regions share.
 * Regions are stored whole, so removing one never removes a forest from its neighbour.
 */
export function selectDistinctForests(matches: ForestMatch[], limit = Infinity): ForestMatch[] {
  const hasSeveralRegions = matches.some((match) => match.region !== matches[0].region);
  const matchesById = new Map<string, ForestMatch>();
  for (const match of [...matches].sort(compareByDistance)) {
    if (matchesById.size === limit) break;
    if (matchesById.has(match.forest.id)) continue;
    if (hasSeveralRegions && matches.some((other) => isSupersededBy(match, other))) continue;
    matchesById.set(match.forest.id, match);
  }
  return [...matchesById.values()];
}

function compareByDistance(first: ForestMatch, second: ForestMatch): number {
  return first.distanceKm - second.distanceKm || first.forest.id.localeCompare(second.forest.id);
}

/** Ids differ between sources, and when extracts hold different parcels of one wood. */
function isSupersededBy(match: ForestMatch, other: ForestMatch): boolean {
  if (match.region === other.region) return false;
  const { id, centroid } = match.forest;
  const latGapKm = Math.abs(centroid.lat - other.forest.centroid.lat) * KM_PER_LATITUDE_DEGREE;
  if (latGapKm > MAX_DUPLICATE_DISTANCE_KM || comparePrecedence(other, match) <= 0) return false;

  const gapKm = computeDistanceKm(centroid, other.forest.centroid);
  if (gapKm > MAX_DUPLICATE_DISTANCE_KM) return false;
  if (id === other.forest.id) return true;
  return gapKm <= other.forest.extentKm && containsPoint(other.forest.outlines[0], centroid);
}

/** The larger copy takes precedence, since an extract's border may have cut the other one. */
function comparePrecedence(first: ForestMatch, second: ForestMatch): number {
  return (
    first.forest.areaHa - second.forest.areaHa ||
    first.region.importedAt.localeCompare(second.region.importedAt) ||
    first.region.id.localeCompare(second.region.id)
  );
}
