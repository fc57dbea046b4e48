import { mixed, object, string, type ObjectSchema } from 'yup';

import {
  MAX_ENTRY_PHOTOS,
  MAX_FOREST_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_QUANTITY,
  MAX_SPECIES_TEXT_LENGTH,
} from '@/domain/journal/limits';
import type { PhotoSource } from '@/domain/journal/types';
import type { Clock } from '@/domain/time/clock';

import { resolveFormTime, type FormTime } from './formTime';
import {
  parseQuantity,
  type EntryFormValues,
  type FormForest,
  type FormLocation,
  type FormSpecies,
} from './formValues';

/** The schema's error messages, which the form uses as translation keys. */
export type EntryErrorKey =
  | 'tooManyPhotos'
  | 'speciesRequired'
  | 'textTooLong'
  | 'dateInvalid'
  | 'dateInFuture'
  | 'quantityInvalid';

const MIN_YEAR = 1900;

export function createEntrySchema(clock: Clock): ObjectSchema<EntryFormValues> {
  return object({
    photos: mixed<PhotoSource[]>()
      .required()
      .test('count', 'tooManyPhotos', (photos) => photos.length <= MAX_ENTRY_PHOTOS),
    species: mixed<FormSpecies>()
      .required()
      .test(
        'named',
        'speciesRequired',
        ({ text, isUnidentified }) => isUnidentified || text.trim() !== '',
      )
      .test('length', 'textTooLong', ({ text }) => text.trim().length <= MAX_SPECIES_TEXT_LENGTH),
    time: mixed<FormTime>()
      .required()
      .test('valid', 'dateInvalid', (time) => resolveFormTime(time).year() >= MIN_YEAR)
      .test('past', 'dateInFuture', (time) => !resolveFormTime(time).isAfter(clock.getTime())),
    location: mixed<FormLocation>().nullable().defined(),
    forest: mixed<FormForest>()
      .required()
      .test('length', 'textTooLong', ({ name }) => name.trim().length <= MAX_FOREST_NAME_LENGTH),
    quantity: string()
      .defined()
      .test('range', 'quantityInvalid', (text) => parseQuantity(text) <= MAX_QUANTITY),
    notes: string().defined().max(MAX_NOTES_LENGTH, 'textTooLong'),
    identificationId: string().nullable().defined(),
  });
}
