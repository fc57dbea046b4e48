import moment from 'moment';

import type { Coordinates } from '@/domain/geo/coordinates';
import { coordinatesSchema } from '@/domain/geo/coordinatesSchema';
import { MAX_ID_LENGTH } from '@/domain/journal/limits';
import type { PhotoSource } from '@/domain/journal/types';
import { getAccountFileKey } from '@/domain/media/photoFiles';

import { createEmptyValues, type EntryFormValues } from './formValues';

/** Route parameters of the entry form. A link can supply them too, so invalid ones are ignored. */
export type EntryPrefill = {
  /** The UUID to save a new entry under. */
  newEntryId?: string;
  speciesId?: string;
  speciesText?: string;
  /** "true" lets a new entry be saved without a species. */
  unidentified?: string;
  identificationId?: string;
  /** Comma-separated PhotoFiles keys. The form never removes these files. */
  photoKeys?: string;
  /** ISO 8601. Shown in the device's time zone. */
  foundAt?: string;
  lat?: string;
  lon?: string;
  forestId?: string;
  forestName?: string;
};

const FILE_KEY_PATTERN = /^[\w/-]+\.jpg$/;

export function getFileName(fileKey: string): string {
  return fileKey.slice(fileKey.lastIndexOf('/') + 1);
}

function parseId(text: string | undefined): string | null {
  return text && text.length <= MAX_ID_LENGTH ? text : null;
}

function parseLocation({ lat, lon }: EntryPrefill): Coordinates | null {
  return coordinatesSchema.isValidSync({ lat, lon }) ? coordinatesSchema.cast({ lat, lon }) : null;
}

/** The values of a new entry, with the prefill's time and place. */
export function createNewEntryValues(
  prefill: EntryPrefill,
  currentTimeMs: number,
): EntryFormValues {
  const foundAt = moment(prefill.foundAt ?? '', moment.ISO_8601, true);
  return {
    ...createEmptyValues(foundAt.isBefore(currentTimeMs) ? foundAt : moment(currentTimeMs)),
    location: parseLocation(prefill),
    forest: { id: parseId(prefill.forestId), name: prefill.forestName ?? '' },
  };
}

/** An identification is applied once, so that reopening it keeps the user's correction. */
export function applySpeciesPrefill(
  values: EntryFormValues,
  prefill: EntryPrefill,
): EntryFormValues {
  const identificationId = parseId(prefill.identificationId);
  if (identificationId && identificationId === values.identificationId) return values;

  const isUnidentified = values.species.isUnidentified || prefill.unidentified === 'true';
  const species = prefill.speciesText
    ? { id: parseId(prefill.speciesId), text: prefill.speciesText, isUnidentified: false }
    : { ...values.species, isUnidentified: isUnidentified && values.species.text === '' };
  return { ...values, species, identificationId: identificationId ?? values.identificationId };
}

/** Appends the prefill's photos that belong to `userId` and are not in `photos` yet. */
export function applyPhotoPrefill(
  photos: PhotoSource[],
  prefill: EntryPrefill,
  userId: string,
): PhotoSource[] {
  const fileNames = photos
    .filter((photo) => photo.kind === 'file')
    .map(({ key }) => getFileName(key));
  const addedKeys = (prefill.photoKeys?.split(',') ?? [])
    .filter((key) => FILE_KEY_PATTERN.test(key) && key.startsWith(getAccountFileKey(userId, '')))
    .filter((key) => !fileNames.includes(getFileName(key)));
  return [...photos, ...addedKeys.map((key): PhotoSource => ({ kind: 'file', key }))];
}
