import { containsPoint, decodeOutline } from '@/domain/forests/outline';
import type { ForestArea } from '@/domain/forests/types';
import { computeEnclosingCircle } from '@/domain/geo/bounds';
import { computeDistanceKm } from '@/domain/geo/coordinates';
import { getEntryLocation } from '@/domain/journal/entryLocation';
import type { JournalEntry } from '@/domain/journal/types';

/** The entries that are linked to the forest or lie inside its outline. */
export function listForestFinds(
  entries: JournalEntry[],
  { id, outline }: Pick<ForestArea, 'id' | 'outline'>,
): JournalEntry[] {
  const { center, radiusKm } = computeEnclosingCircle(decodeOutline(outline)[0], 0);

  function isInsideOutline(entry: JournalEntry): boolean {
    const location = getEntryLocation(entry);
    // The distance check is much cheaper than containsPoint, which decodes the outline.
    return (
      location !== null &&
      computeDistanceKm(center, location) <= radiusKm &&
      containsPoint(outline, location)
    );
  }

  return entries.filter((entry) => entry.forestId === id || isInsideOutline(entry));
}
