import moment from 'moment';

import { listSlotPhotos } from '@/domain/identify/photoSlots';
import type { PhotoFiles } from '@/domain/media/photoFiles';
import type { IdentifyDraft } from '@/stores/identifyDraftStore';

/** The photos under identification, from the Identify draft or from a journal entry. */
export interface Specimen {
  source: 'draft' | 'entry';
  /** The existing entry, or the entry that saving the draft creates. */
  entryId: string;
  /** PhotoFiles keys. */
  fileKeys: string[];
  /** ISO 8601 timestamp, with the UTC offset of the find. */
  foundAt: string;
}

/** Returns null when the draft has no photos. */
export function createDraftSpecimen(draft: IdentifyDraft): Specimen | null {
  const photos = listSlotPhotos(draft.slots);
  if (photos.length === 0) return null;
  return {
    source: 'draft',
    entryId: draft.id,
    fileKeys: photos.map((photo) => photo.fileKey),
    foundAt: moment.min(photos.map((photo) => moment(photo.takenAt))).format(),
  };
}

export async function readPhotoFile(photoFiles: PhotoFiles, fileKey: string): Promise<Uint8Array> {
  const bytes = await photoFiles.readBytes(fileKey);
  if (!bytes) throw new Error('No photo file exists at fileKey');
  return bytes;
}
