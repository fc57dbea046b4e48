import { getEntryMonth } from '@/domain/journal/entryTime';
import type { JournalEntry } from '@/domain/journal/types';
import { normalizeName } from '@/domain/species/normalizeName';
import { searchSpecies } from '@/domain/species/searchSpecies';
import type { Species } from '@/domain/species/types';

import { getSpeciesKey } from './summary';

/** A null field matches every entry. */
export interface JournalFilter {
  year: number | null;
  month: number | null;
  speciesKey: string | null;
}

export const EMPTY_FILTER: JournalFilter = { year: null, month: null, speciesKey: null };

/** Entries are immutable, so each one is normalized once. */
const searchTextCache = new WeakMap<JournalEntry, string>();

function getSearchText(entry: JournalEntry): string {
  const searchText =
    searchTextCache.get(entry) ??
    normalizeName([entry.speciesText, entry.forestName, entry.notes].join(' '));
  searchTextCache.set(entry, searchText);
  return searchText;
}

/** Matches entries whose texts hold every word of `query`, or whose species has it as any name. */
export function searchEntries(
  entries: JournalEntry[],
  query: string,
  allSpecies: Species[],
): JournalEntry[] {
  const normalizedQuery = normalizeName(query);
  if (normalizedQuery === '') return entries;

  const words = normalizedQuery.split(' ');
  const speciesIds = new Set<string | null>(
    searchSpecies(allSpecies, query).map(({ species }) => species.id),
  );
  return entries.filter(
    (entry) =>
      speciesIds.has(entry.speciesId) || words.every((word) => getSearchText(entry).includes(word)),
  );
}

export function filterEntries(
  entries: JournalEntry[],
  { year, month, speciesKey }: JournalFilter,
): JournalEntry[] {
  return entries
    .filter((entry) => year === null || getEntryMonth(entry).year === year)
    .filter((entry) => month === null || getEntryMonth(entry).month === month)
    .filter((entry) => speciesKey === null || getSpeciesKey(entry) === speciesKey);
}
