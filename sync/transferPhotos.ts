import { listRequiredUploads } from '@/domain/journal/journalRow';
import { markPhotoRemoved, markPhotoUploaded } from '@/domain/journal/rowTransitions';
import { getAccountFileKey } from '@/domain/media/photoFiles';

import type { JournalContext } from './journalContext';

async function uploadPhoto(context: JournalContext, id: string, path: string): Promise<void> {
  const bytes = await context.photoFiles.readBytes(getAccountFileKey(context.userId, path));
  // A restored entry can list a photo that this device never downloaded.
  if (bytes) {
    context.assertActive();
    await context.mediaStore.put(path, bytes);
  }
  await context.store.updateRow(id, (row) => row && markPhotoUploaded(row, path));
}

async function removePhoto(context: JournalContext, id: string, path: string): Promise<void> {
  context.assertActive();
  await context.mediaStore.remove(path);
  await context.photoFiles.removeFile(getAccountFileKey(context.userId, path));
  await context.store.updateRow(id, (row) => row && markPhotoRemoved(row, path));
}

/** Records each photo as it completes, so a retry repeats only the rest. */
export async function transferPhotos(context: JournalContext, id: string): Promise<void> {
  const row = context.store.getRow(id);
  // An unpushed revision can still lose a conflict, and the winner may need the dropped photos.
  if (!row?.isPushed) return;
  // Removals come first because they free quota.
  for (const path of row.pendingRemovals) await removePhoto(context, id, path);
  for (const path of listRequiredUploads(row)) await uploadPhoto(context, id, path);
}
