import { getEntryMonth } from '@/domain/journal/entryTime';
import type { EntryFields } from '@/domain/journal/types';
import { normalizeName } from '@/domain/species/normalizeName';

export const UNIDENTIFIED_KEY = 'text:';

export interface SpeciesTotal extends Pick<EntryFields, 'speciesId' | 'speciesText'> {
  speciesKey: string;
  findCount: number;
  quantity: number;
}

/** Groups finds by catalog species, or else by their typed name. */
export function getSpeciesKey({ speciesId, speciesText }: EntryFields): string {
  return speciesId ?? `text:${normalizeName(speciesText)}`;
}

/** Most found first. */
export function summarizeBySpecies(entries: EntryFields[]): SpeciesTotal[] {
  const totals = new Map<string, SpeciesTotal>();
  for (const entry of entries) {
    const { speciesId, speciesText } = entry;
    const speciesKey = getSpeciesKey(entry);
    const total = totals.get(speciesKey) ?? {
      speciesKey,
      speciesId,
      speciesText,
      findCount: 0,
      quantity: 0,
    };
    total.findCount += 1;
    total.quantity += entry.quantity;
    totals.set(speciesKey, total);
  }
  return [...totals.values()].sort((first, second) => second.findCount - first.findCount);
}

export function countNamedSpecies(entries: EntryFields[]): number {
  return new Set(entries.map(getSpeciesKey).filter((key) => key !== UNIDENTIFIED_KEY)).size;
}

/** The number of finds in each of the twelve calendar months, over all years. */
export function summarizeByMonth(entries: EntryFields[]): { month: number; findCount: number }[] {
  const totals = Array.from({ length: 12 }, (_, index) => ({ month: index + 1, findCount: 0 }));
  for (const entry of entries) totals[getEntryMonth(entry).month - 1].findCount += 1;
  return totals;
}

/** Newest first. */
export function listEntryYears(entries: EntryFields[]): number[] {
  const years = new Set(entries.map((entry) => getEntryMonth(entry).year));
  return [...years].sort((first, second) => second - first);
}
