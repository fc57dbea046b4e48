import { computeEnclosingCircle, type Circle } from '@/domain/geo/bounds';
import { computeDistanceKm, type Coordinates } from '@/domain/geo/coordinates';
import { getEntryLocation } from '@/domain/journal/entryLocation';
import type { JournalEntry } from '@/domain/journal/types';

const MIN_REGION_RADIUS_KM = 0.25;
/** Keeps the outermost markers inside the map. */
const REGION_PADDING_FACTOR = 1.2;
/** The minimum distance between markers, as a fraction of the region's radius. */
const MARKER_SPACING_FRACTION = 0.3;

export type LocatedEntry = JournalEntry & Coordinates;

export function hasLocation(entry: JournalEntry): entry is LocatedEntry {
  return getEntryLocation(entry) !== null;
}

/**
 * Groups `entries`, which must not be empty, into at most a few dozen clusters. A cluster's
 * marker belongs at its first entry.
 */
export function clusterFinds(entries: LocatedEntry[]): {
  region: Circle;
  clusters: LocatedEntry[][];
} {
  const { center, radiusKm } = computeEnclosingCircle(entries, MIN_REGION_RADIUS_KM);
  const region = { center, radiusKm: radiusKm * REGION_PADDING_FACTOR };
  const spacingKm = region.radiusKm * MARKER_SPACING_FRACTION;

  const clusters: LocatedEntry[][] = [];
  for (const entry of entries) {
    const cluster = clusters.find(
      ([firstEntry]) => computeDistanceKm(firstEntry, entry) < spacingKm,
    );
    if (cluster) cluster.push(entry);
    else clusters.push([entry]);
  }
  return { region, clusters };
}
