import type { Moment } from 'moment';

import type { Coordinates } from '@/domain/geo/coordinates';
import { getEntryLocation } from '@/domain/journal/entryLocation';
import { getEntryTime } from '@/domain/journal/entryTime';
import type { EntryContent, EntryInput, PhotoSource } from '@/domain/journal/types';

import { createFormTime, resolveFormTime, type FormTime } from './formTime';

export interface FormSpecies {
  id: string | null;
  text: string;
  /** The user chose to save the find without a name. */
  isUnidentified: boolean;
}

export interface FormLocation extends Coordinates {
  /** Set when the form took the position without being asked. */
  isAutomatic?: boolean;
}

export interface FormForest {
  id: string | null;
  name: string;
}

/** Values that must change together share one field, because drafts are merged by field. */
export interface EntryFormValues {
  photos: PhotoSource[];
  species: FormSpecies;
  time: FormTime;
  location: FormLocation | null;
  forest: FormForest;
  quantity: string;
  notes: string;
  identificationId: string | null;
}

export function createEmptyValues(time: Moment): EntryFormValues {
  return {
    photos: [],
    species: { id: null, text: '', isUnidentified: false },
    time: createFormTime(time),
    location: null,
    forest: { id: null, name: '' },
    quantity: '1',
    notes: '',
    identificationId: null,
  };
}

export function convertToFormValues(entry: EntryContent): EntryFormValues {
  return {
    photos: entry.photoPaths.map((path) => ({ kind: 'saved', path })),
    species: {
      id: entry.speciesId,
      text: entry.speciesText,
      isUnidentified: entry.speciesText === '',
    },
    time: createFormTime(getEntryTime(entry)),
    location: getEntryLocation(entry),
    forest: { id: entry.forestId, name: entry.forestName ?? '' },
    quantity: String(entry.quantity),
    notes: entry.notes,
    identificationId: entry.identificationId,
  };
}

/** Blank text is 0. Returns NaN for anything other than digits. */
export function parseQuantity(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d*$/.test(digits) ? Number(digits) : NaN;
}

/** `values` must have passed the entry schema. */
export function convertToEntryInput(id: string, values: EntryFormValues): EntryInput {
  const time = resolveFormTime(values.time);
  return {
    id,
    photos: values.photos,
    speciesId: values.species.id,
    speciesText: values.species.text.trim(),
    foundAt: time.toISOString(),
    utcOffsetMinutes: time.utcOffset(),
    lat: values.location?.lat ?? null,
    lon: values.location?.lon ?? null,
    forestId: values.forest.id,
    forestName: values.forest.name.trim() || null,
    quantity: parseQuantity(values.quantity),
    notes: values.notes,
    identificationId: values.identificationId,
  };
}
