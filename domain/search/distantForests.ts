import type { ForestDataset, ForestSummary } from '@/domain/forests/tiles';
import { getBoundsCenter, type Bounds } from '@/domain/geo/bounds';
import {
  computeBearingDegrees,
  computeDistanceKm,
  getCompassPoint,
  type Coordinates,
} from '@/domain/geo/coordinates';
import { computeForestPoints } from '@/domain/scoring/score';
import type { SpeciesRequirements } from '@/domain/species/types';

import { selectDistinctForests } from './distinctForests';
import { findNearestForests } from './nearestForests';
import { expandTiles, listRootTiles, type ForestMatch, type PendingTile } from './tileTraversal';
import { MAX_SEARCH_RESULTS } from './types';

/** The part of the search radius that lies beyond the nearest forests. */
interface Annulus {
  origin: Coordinates;
  innerKm: number;
  outerKm: number;
}

interface Candidate<T> {
  value: T;
  position: Coordinates;
  suitability: number;
}

/** Limits both the leaf tiles that are read and the weather cells that the candidates need. */
const MAX_DISTANT_CANDIDATES = 40;
/** Five distance bands in eight compass directions make one zone per candidate. */
const DISTANCE_BAND_COUNT = 5;

/** Large forests of a suitable type, spread over the radius beyond the MAX_SEARCH_RESULTS nearest. */
export async function findDistantCandidates(
  dataset: ForestDataset,
  requirements: SpeciesRequirements,
  { origin, radiusKm }: { origin: Coordinates; radiusKm: number },
): Promise<ForestMatch[]> {
  const nearest = await findNearestForests(dataset, {
    origin,
    radiusKm,
    limit: MAX_SEARCH_RESULTS,
  });
  if (nearest.length < MAX_SEARCH_RESULTS) return [];
  const annulus = { origin, innerKm: nearest[nearest.length - 1].distanceKm, outerKm: radiusKm };

  const tileCandidates = (await listLeafTiles(dataset, annulus)).map((tile) => ({
    value: tile,
    position: getBoundsCenter(tile.reference.bounds),
    suitability: Math.max(
      0,
      ...tile.reference.largestForests.map((summary) => rateSuitability(requirements, summary)),
    ),
  }));
  const { matches } = await expandTiles(
    dataset,
    selectAcrossZones(tileCandidates, annulus),
    origin,
  );

  const forestCandidates = selectDistinctForests([...nearest, ...matches])
    .filter(
      ({ forest, distanceKm }) =>
        !forest.access && distanceKm > annulus.innerKm && distanceKm <= radiusKm,
    )
    .map((match) => ({
      value: match,
      position: match.forest.centroid,
      suitability: rateSuitability(requirements, match.forest),
    }));
  return selectAcrossZones(forestCandidates, annulus);
}

/** 0 for an unsuitable type. A partial type match needs four times the area of a full one. */
function rateSuitability(
  requirements: SpeciesRequirements,
  { forestType, areaHa }: ForestSummary,
): number {
  return computeForestPoints(requirements, forestType) * Math.sqrt(areaHa);
}

/** Reads index tiles only. */
async function listLeafTiles(dataset: ForestDataset, annulus: Annulus): Promise<PendingTile[]> {
  const leafTiles: PendingTile[] = [];
  let level = listRootTiles(dataset, annulus.origin);
  while (level.length > 0) {
    const tiles = level.filter(
      (tile) =>
        tile.minDistanceKm <= annulus.outerKm &&
        extendsBeyondInnerRadius(tile.reference.bounds, annulus),
    );
    leafTiles.push(...tiles.filter((tile) => tile.reference.isLeaf));
    const indexTiles = tiles.filter((tile) => !tile.reference.isLeaf);
    level = (await expandTiles(dataset, indexTiles, annulus.origin)).children;
  }
  return leafTiles;
}

function extendsBeyondInnerRadius(bounds: Bounds, { origin, innerKm }: Annulus): boolean {
  // The centre covers bounds that span the globe because they have forests on both sides of 180°.
  const longitudes = [bounds.west, getBoundsCenter(bounds).lon, bounds.east];
  return [bounds.south, bounds.north].some((lat) =>
    longitudes.some((lon) => computeDistanceKm(origin, { lat, lon }) > innerKm),
  );
}

/** Takes the most suitable candidate of every zone, then the second of every zone, and so on. */
function selectAcrossZones<T>(candidates: Candidate<T>[], annulus: Annulus): T[] {
  const countsByZone = new Map<string, number>();
  return candidates
    .filter((candidate) => candidate.suitability > 0)
    .sort((first, second) => second.suitability - first.suitability)
    .map(({ value, position }) => {
      const zoneKey = getZoneKey(position, annulus);
      const rankInZone = countsByZone.get(zoneKey) ?? 0;
      countsByZone.set(zoneKey, rankInZone + 1);
      return { value, rankInZone };
    })
    .sort((first, second) => first.rankInZone - second.rankInZone)
    .slice(0, MAX_DISTANT_CANDIDATES)
    .map(({ value }) => value);
}

function getZoneKey(position: Coordinates, { origin, innerKm, outerKm }: Annulus): string {
  const fraction = (computeDistanceKm(origin, position) - innerKm) / (outerKm - innerKm);
  const bandIndex = Math.min(
    DISTANCE_BAND_COUNT - 1,
    Math.max(0, Math.floor(fraction * DISTANCE_BAND_COUNT)),
  );
  return `${getCompassPoint(computeBearingDegrees(origin, position))}${bandIndex}`;
}
