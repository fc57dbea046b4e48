import { parsePhotoPath } from '@/domain/media/photoPath';

import {
  MAX_ENTRY_PHOTOS,
  MAX_FOREST_NAME_LENGTH,
  MAX_ID_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_QUANTITY,
  MAX_SPECIES_TEXT_LENGTH,
  MAX_UTC_OFFSET_MINUTES,
} from './limits';
import type { EntryContent } from './types';

type ContentField = keyof EntryContent;
type UncheckedContent = Partial<Record<ContentField, unknown>>;

const ISO_INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
/** With the `u` flag, this matches only a surrogate that is not part of a pair. */
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

function isText(value: unknown, maxLength: number): boolean {
  return typeof value === 'string' && value.length <= maxLength;
}

function isInRange(value: unknown, min: number, max: number): boolean {
  return typeof value === 'number' && value >= min && value <= max;
}

export function isPhotoPathList(value: unknown): value is string[] {
  return Array.isArray(value) && value.every((path) => parsePhotoPath(path)?.kind === 'journal');
}

// Plain predicates instead of a yup schema, because opening the journal validates every row.
const FIELD_VALIDATORS: Record<ContentField, (content: UncheckedContent) => boolean> = {
  speciesId: ({ speciesId }) => speciesId === null || isText(speciesId, MAX_ID_LENGTH),
  speciesText: ({ speciesText }) => isText(speciesText, MAX_SPECIES_TEXT_LENGTH),
  foundAt: ({ foundAt }) =>
    typeof foundAt === 'string' &&
    ISO_INSTANT_PATTERN.test(foundAt) &&
    !Number.isNaN(Date.parse(foundAt)),
  utcOffsetMinutes: ({ utcOffsetMinutes }) =>
    Number.isInteger(utcOffsetMinutes) &&
    isInRange(utcOffsetMinutes, -MAX_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES),
  lat: ({ lat }) => lat === null || isInRange(lat, -90, 90),
  lon: ({ lat, lon }) => (lat === null ? lon === null : isInRange(lon, -180, 180)),
  forestId: ({ forestId }) => forestId === null || isText(forestId, MAX_ID_LENGTH),
  forestName: ({ forestName }) => forestName === null || isText(forestName, MAX_FOREST_NAME_LENGTH),
  quantity: ({ quantity }) => Number.isInteger(quantity) && isInRange(quantity, 0, MAX_QUANTITY),
  notes: ({ notes }) => isText(notes, MAX_NOTES_LENGTH),
  identificationId: ({ identificationId }) =>
    identificationId === null || isText(identificationId, MAX_ID_LENGTH),
  photoPaths: ({ photoPaths }) =>
    isPhotoPathList(photoPaths) && photoPaths.length <= MAX_ENTRY_PHOTOS,
};

const CONTENT_FIELDS = Object.keys(FIELD_VALIDATORS) as ContentField[];

/** Returns the first field that firestore.rules would refuse. */
export function findInvalidField(content: UncheckedContent): ContentField | undefined {
  return CONTENT_FIELDS.find((field) => !FIELD_VALIDATORS[field](content));
}

export function isEntryContent(value: unknown): value is EntryContent {
  return typeof value === 'object' && value !== null && findInvalidField(value) === undefined;
}

/** A length limit can cut an emoji in half, and Firestore accepts only well-formed Unicode. */
function removeLoneSurrogates(text: string): string {
  return text.replace(LONE_SURROGATE_PATTERN, '');
}

/** Copies the content fields and no others, since the rules refuse an unknown field. */
export function pickEntryContent(source: EntryContent): EntryContent {
  return {
    speciesId: source.speciesId,
    speciesText: removeLoneSurrogates(source.speciesText),
    foundAt: source.foundAt,
    // `|| 0` replaces the -0 of a negated getTimezoneOffset(), which the SDK encodes as a double.
    utcOffsetMinutes: source.utcOffsetMinutes || 0,
    lat: source.lat,
    lon: source.lon,
    forestId: source.forestId,
    forestName: source.forestName && removeLoneSurrogates(source.forestName),
    quantity: source.quantity || 0,
    notes: removeLoneSurrogates(source.notes),
    identificationId: source.identificationId,
    photoPaths: source.photoPaths,
  };
}
