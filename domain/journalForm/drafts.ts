import { MAX_ENTRY_PHOTOS } from '@/domain/journal/limits';
import type { JournalEntry, PhotoSource } from '@/domain/journal/types';

import { convertToFormValues, type EntryFormValues } from './formValues';

type FormField = keyof EntryFormValues;

export interface EntryDraft {
  entryId: string;
  values: EntryFormValues;
  changedFields: FormField[];
  /** The entry's photos when the form opened. Any other saved photo was added elsewhere. */
  basePhotoPaths: string[];
}

/** Returns null when `values` holds nothing that the user entered. */
export function createDraft(
  entryId: string,
  values: EntryFormValues,
  baseValues: EntryFormValues,
): EntryDraft | null {
  const changedFields = (Object.keys(baseValues) as FormField[])
    .filter((field) => JSON.stringify(values[field]) !== JSON.stringify(baseValues[field]))
    .filter((field) => !(field === 'location' && values.location?.isAutomatic));
  const basePhotoPaths = baseValues.photos
    .filter((photo) => photo.kind === 'saved')
    .map(({ path }) => path);
  return changedFields.length > 0 ? { entryId, values, changedFields, basePhotoPaths } : null;
}

/** The draft's photos, then those that another device has added since, up to the limit. */
function mergePhotos(savedPhotos: PhotoSource[], draft: EntryDraft): PhotoSource[] {
  const addedPhotos = savedPhotos.filter(
    (photo) => photo.kind === 'saved' && !draft.basePhotoPaths.includes(photo.path),
  );
  return [...draft.values.photos, ...addedPhotos].slice(0, MAX_ENTRY_PHOTOS);
}

/** Applies only the changed fields, so that an old draft does not undo another device's edits. */
export function applyDraft(savedValues: EntryFormValues, draft: EntryDraft): EntryFormValues {
  const draftValues = { ...draft.values, photos: mergePhotos(savedValues.photos, draft) };
  const changes = draft.changedFields.map((field) => [field, draftValues[field]]);
  return { ...savedValues, ...Object.fromEntries(changes) };
}

/** Applies the user's edits to `latestEntry`, which a sync can change while the form is open. */
export function rebaseValues(
  values: EntryFormValues,
  baseValues: EntryFormValues,
  latestEntry: JournalEntry,
): EntryFormValues {
  const latestValues = convertToFormValues(latestEntry);
  const draft = createDraft(latestEntry.id, values, baseValues);
  return draft ? applyDraft(latestValues, draft) : latestValues;
}
