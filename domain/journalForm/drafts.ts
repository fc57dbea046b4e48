import type { JournalEntry } from '@/domain/journal/types';

import { convertToFormValues, type EntryFormValues } from './formValues';

type FormField = keyof EntryFormValues;

export interface EntryDraft {
  entryId: string;
  values: EntryFormValues;
  changedFields: FormField[];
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
  return changedFields.length > 0 ? { entryId, values, changedFields } : null;
}

/** Applies only the changed fields, so that an old draft does not undo another device's edits. */
export function applyDraft(savedValues: EntryFormValues, draft: EntryDraft): EntryFormValues {
  const changes = draft.changedFields.map((field) => [field, draft.values[field]]);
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
