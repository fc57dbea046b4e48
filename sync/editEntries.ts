import { findInvalidField, pickEntryContent } from '@/domain/journal/entryContent';
import { InvalidEntryError } from '@/domain/journal/errors';
import { getPhotoPaths, type JournalRow } from '@/domain/journal/journalRow';
import { MAX_ENTRY_PHOTOS } from '@/domain/journal/limits';
import { applyLocalChange, type LocalChange } from '@/domain/journal/rowTransitions';
import type { EntryContent, EntryInput, PhotoSource } from '@/domain/journal/types';
import { getAccountFileKey } from '@/domain/media/photoFiles';
import { createPhotoPath } from '@/domain/media/photoPath';
import { isUuid } from '@/domain/uuid';

import type { JournalContext } from './journalContext';

function validateInput(input: EntryInput): void {
  if (!isUuid(input.id)) throw new InvalidEntryError('id');
  if (input.photos.length > MAX_ENTRY_PHOTOS) throw new InvalidEntryError('photos');
  const invalidField = findInvalidField({ ...input, photoPaths: [] });
  if (invalidField) throw new InvalidEntryError(invalidField);
}

function createChange(
  { clock, createUuid }: JournalContext,
  id: string,
  content: EntryContent | null,
): LocalChange {
  return { id, content, revisionId: createUuid(), deviceTimeMs: clock.getTime() };
}

/** Returns false when there is nothing to copy. */
async function copyPhoto(
  { userId, photoFiles }: JournalContext,
  source: PhotoSource,
  targetKey: string,
): Promise<boolean> {
  if (source.kind === 'file') {
    await photoFiles.copyFile(source.key, targetKey);
  } else {
    // Another device removed this photo while the form was open, so the file may be gone.
    const bytes = await photoFiles.readBytes(getAccountFileKey(userId, source.path));
    if (!bytes) return false;
    await photoFiles.writeBytes(targetKey, bytes);
  }
  return true;
}

/** Resolves once the entry and its photos are on the device. A failure changes nothing. */
export async function saveEntry(context: JournalContext, input: EntryInput): Promise<void> {
  validateInput(input);
  const createdKeys: string[] = [];

  async function resolvePhotoPath(row: JournalRow | null, source: PhotoSource) {
    if (source.kind === 'saved' && getPhotoPaths(row).includes(source.path)) return source.path;
    // A new path, so that a removal of the old one that is in progress cannot delete the copy.
    const path = createPhotoPath('journal', input.id, context.createUuid());
    const key = getAccountFileKey(context.userId, path);
    createdKeys.push(key);
    return (await copyPhoto(context, source, key)) ? path : null;
  }

  try {
    await context.store.updateRow(input.id, async (row) => {
      const photoPaths: string[] = [];
      for (const source of input.photos) {
        const path = await resolvePhotoPath(row, source);
        if (path) photoPaths.push(path);
      }
      const content = pickEntryContent({ ...input, photoPaths });
      return applyLocalChange(row, createChange(context, input.id, content));
    });
  } catch (error) {
    await Promise.allSettled(createdKeys.map((key) => context.photoFiles.removeFile(key)));
    throw error;
  }
}

export async function deleteEntry(context: JournalContext, id: string): Promise<void> {
  await context.store.updateRow(id, (row) =>
    row?.content ? applyLocalChange(row, createChange(context, id, null)) : row,
  );
}
