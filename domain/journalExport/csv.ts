import { unparse } from 'papaparse';

import { getEntryTime } from '@/domain/journal/entryTime';
import type { JournalEntry } from '@/domain/journal/types';
import type { Species } from '@/domain/species/types';

/** Excel reads a file without it in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses text that contains a line break. */
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

export function encodeCsv(
  entries: JournalEntry[],
  speciesById: ReadonlyMap<string, Species>,
): string {
  const rows = entries.map((entry) => {
    const time = getEntryTime(entry);
    return {
      date: time.format('YYYY-MM-DD'),
      time: time.format('HH:mm'),
      species: entry.speciesText,
      latin_name: speciesById.get(entry.speciesId ?? '')?.latinName,
      quantity: entry.quantity,
      latitude: entry.lat,
      longitude: entry.lon,
      forest: entry.forestName,
      notes: entry.notes,
      photo_count: entry.photoPaths.length,
      timestamp: time.format(),
      id: entry.id,
    };
  });
  const isText = (value: unknown) => typeof value === 'string';
  return BYTE_ORDER_MARK + unparse(rows, { quotes: isText, escapeFormulae: FORMULA_PATTERN });
}
