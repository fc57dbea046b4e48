import type { Circle } from '@/domain/geo/bounds';
import { computeDistanceKm, type Coordinates } from '@/domain/geo/coordinates';
import { getEntryLocation } from '@/domain/journal/entryLocation';
import type { JournalEntry } from '@/domain/journal/types';

/** Keeps the SVG quick to redraw on every fix. */
const MAX_NEARBY_FINDS = 300;
/** Includes finds at the forest's edge and those logged with a poor fix. */
const MARGIN_KM = 0.3;

export interface LocatedFind {
  entry: JournalEntry;
  coordinates: Coordinates;
}

/** The first MAX_NEARBY_FINDS of `entries` in or beside `area`. */
export function listNearbyFinds(entries: JournalEntry[], area: Circle): LocatedFind[] {
  return entries
    .flatMap((entry) => {
      const coordinates = getEntryLocation(entry);
      return coordinates ? [{ entry, coordinates }] : [];
    })
    .filter((find) => computeDistanceKm(area.center, find.coordinates) <= area.radiusKm + MARGIN_KM)
    .slice(0, MAX_NEARBY_FINDS);
}

export function sortFindsByDistance(finds: LocatedFind[], origin: Coordinates): LocatedFind[] {
  return finds
    .map((find) => ({ find, distanceKm: computeDistanceKm(origin, find.coordinates) }))
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .map(({ find }) => find);
}
