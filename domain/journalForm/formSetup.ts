import type { JournalEntry } from '@/domain/journal/types';
import { MINUTE_MS } from '@/domain/time/clock';
import { isUuid } from '@/domain/uuid';

import { applyDraft, type EntryDraft } from './drafts';
import { resolveFormTime, type FormTime } from './formTime';
import { convertToFormValues, type EntryFormValues } from './formValues';
import {
  applyPhotoPrefill,
  applySpeciesPrefill,
  createNewEntryValues,
  type EntryPrefill,
} from './prefill';

export const NEW_ENTRY_ROUTE_ID = 'new';
const RECENT_FIND_MS = 15 * MINUTE_MS;

interface FormContext {
  userId: string;
  entries: JournalEntry[];
  /** Most recently edited first. */
  drafts: EntryDraft[];
  currentTimeMs: number;
  createUuid: () => string;
}

export interface FormSetup {
  userId: string;
  entryId: string;
  isNewEntry: boolean;
  isDraftRestored: boolean;
  /** The form should take the device's position when it opens. */
  shouldLocate: boolean;
  /** Values that differ from these make a draft. */
  baseValues: EntryFormValues;
  initialValues: EntryFormValues;
}

/** True when the user is probably still at the place of the find. */
export function isRecentFind(time: FormTime, currentTimeMs: number): boolean {
  return resolveFormTime(time).isAfter(currentTimeMs - RECENT_FIND_MS);
}

/** An empty prefill resumes the latest unsaved find. Any other gets a draft of its own. */
function selectNewEntryId(
  prefill: EntryPrefill,
  { entries, drafts, createUuid }: FormContext,
): string {
  if (isUuid(prefill.newEntryId)) return prefill.newEntryId;
  if (Object.values(prefill).some(Boolean)) return createUuid();
  const unsavedDraft = drafts.find(({ entryId }) => !entries.some(({ id }) => id === entryId));
  return unsavedDraft?.entryId ?? createUuid();
}

/** Returns null when `routeId` names neither an entry nor a draft. */
export function createFormSetup(
  routeId: string,
  prefill: EntryPrefill,
  context: FormContext,
): FormSetup | null {
  const { userId, currentTimeMs } = context;
  const entryId = routeId === NEW_ENTRY_ROUTE_ID ? selectNewEntryId(prefill, context) : routeId;
  const entry = context.entries.find(({ id }) => id === entryId);
  const draft = context.drafts.find((candidate) => candidate.entryId === entryId);
  const identity = { userId, entryId, isNewEntry: !entry, isDraftRestored: draft !== undefined };

  if (entry) {
    const baseValues = convertToFormValues(entry);
    const initialValues = applySpeciesPrefill(
      draft ? applyDraft(baseValues, draft) : baseValues,
      prefill,
    );
    return { ...identity, baseValues, initialValues, shouldLocate: false };
  }
  if (!draft && routeId !== NEW_ENTRY_ROUTE_ID) return null;

  const baseValues = createNewEntryValues(prefill, currentTimeMs);
  const values = applySpeciesPrefill(draft?.values ?? baseValues, prefill);
  return {
    ...identity,
    baseValues,
    initialValues: { ...values, photos: applyPhotoPrefill(values.photos, prefill, userId) },
    shouldLocate: !draft && !values.location && isRecentFind(values.time, currentTimeMs),
  };
}
