import moment from 'moment';

import type { JournalEntry } from '@/domain/journal/types';
import { isInSeason } from '@/domain/scoring/season';
import type { SeasonContext } from '@/domain/species/filters';
import type { Species } from '@/domain/species/types';
import { addDays, getMonth } from '@/domain/time/localDate';

import type { JournalAlert } from './types';

/**
 * The species in `entries` whose season opens in the month of `date`, in the hemisphere where they
 * were found. `lat` stands in for a find without a location.
 */
export function listSeasonAlerts(
  entries: JournalEntry[],
  speciesById: Map<string, Species>,
  { date, lat }: SeasonContext,
): JournalAlert[] {
  const monthStartDate = moment.utc(date).format('YYYY-MM-01');
  const previousMonthDate = addDays(monthStartDate, -1);
  const month = getMonth(date);

  return [...findSpeciesLatitudes(entries)].flatMap(([speciesId, foundLat]) => {
    const species = speciesById.get(speciesId);
    if (!species) return [];
    const isSeasonOpening =
      isInSeason(species.seasonMonths, date, foundLat ?? lat) &&
      !isInSeason(species.seasonMonths, previousMonthDate, foundLat ?? lat);
    const id = `season/${speciesId}/${monthStartDate}`;
    return isSeasonOpening ? [{ kind: 'season', id, species, month }] : [];
  });
}

/** The finds that have a photo but no species, and were never analysed. */
export function listUnidentifiedAlerts(entries: JournalEntry[]): JournalAlert[] {
  return entries
    .filter((entry) => entry.speciesId === null && entry.speciesText === '')
    .filter((entry) => entry.photoPaths.length > 0 && entry.identificationId === null)
    .map((entry) => ({ kind: 'unidentified', id: `unidentified/${entry.id}`, entry }));
}

/** Each edit of an entry is an event of its own. */
export function listSyncFailureAlerts(
  entries: JournalEntry[],
  failingEntryIds: string[],
): JournalAlert[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return failingEntryIds.map((entryId) => {
    const entry = entriesById.get(entryId) ?? null;
    return { kind: 'syncFailure', id: `sync/${entryId}/${entry?.updatedAt ?? 'deleted'}`, entry };
  });
}

/** The latitude of each species' newest located find. `entries` are sorted newest first. */
function findSpeciesLatitudes(entries: JournalEntry[]): Map<string, number | null> {
  const latitudes = new Map<string, number | null>();
  for (const { speciesId, lat } of entries) {
    if (speciesId !== null) latitudes.set(speciesId, latitudes.get(speciesId) ?? lat);
  }
  return latitudes;
}
