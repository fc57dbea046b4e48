import { router } from 'expo-router';
import moment from 'moment';

import { listSlotPhotos } from '@/domain/identify/photoSlots';
import type { IdentifyResponse } from '@/domain/identify/types';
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

/** Without a candidate, the form opens as an unidentified find. */
export function openJournalForm(specimen: Specimen, response?: IdentifyResponse): void {
  const { source, entryId, fileKeys, foundAt } = specimen;
  const candidate = response?.candidates[0];
  const entryParams =
    source === 'entry'
      ? { id: entryId }
      : { id: 'new', newEntryId: entryId, photoKeys: fileKeys.join(','), foundAt };
  const speciesParams = candidate
    ? { speciesId: candidate.speciesId ?? undefined, speciesText: candidate.name }
    : { unidentified: 'true' };
  router.push({
    pathname: '/entry/[id]',
    params: { ...entryParams, ...speciesParams, identificationId: response?.identificationId },
  });
}
