import AsyncStorage from '@react-native-async-storage/async-storage';

import type { EntryDraft } from '@/domain/journalForm/drafts';
import { getAccountFileKey, type PhotoFiles } from '@/domain/media/photoFiles';

import { getAccountKey } from './accountStorage';
import { createAccountStore } from './createAccountStore';

const ROW_NAME = 'entryDrafts';
const DRAFTS_DIRECTORY = 'drafts/entries';

const store = createAccountStore<EntryDraft[]>({ name: ROW_NAME, version: 1, initialData: [] });

/** `data` holds at most one draft per entry id, most recently edited first. */
export const useEntryDraftStore = store.useStore;
export const reloadDrafts = store.reloadData;

export function getDraftDirectory(userId: string, entryId: string): string {
  return getAccountFileKey(userId, `${DRAFTS_DIRECTORY}/${entryId}`);
}

/** A null `draft` removes the entry's draft but keeps its photo files. */
export function storeDraft(entryId: string, draft: EntryDraft | null): Promise<void> {
  return store.updateData((drafts) => {
    const otherDrafts = drafts.filter((other) => other.entryId !== entryId);
    return draft ? [draft, ...otherDrafts] : otherDrafts;
  });
}

export async function discardDraft(
  userId: string,
  entryId: string,
  photoFiles: PhotoFiles,
): Promise<void> {
  await storeDraft(entryId, null);
  await photoFiles.removeDirectory(getDraftDirectory(userId, entryId));
}

/** Works without reading the row, so that it also clears a corrupt one. */
export async function discardAllDrafts(userId: string, photoFiles: PhotoFiles): Promise<void> {
  await AsyncStorage.removeItem(getAccountKey(userId, ROW_NAME));
  await photoFiles.removeDirectory(getAccountFileKey(userId, DRAFTS_DIRECTORY));
  await reloadDrafts();
}
