import { useQuery } from '@tanstack/react-query';

import { MAX_IDENTIFY_PHOTOS } from '@/domain/identify/types';
import { getEntryTime } from '@/domain/journal/entryTime';
import type { JournalEntry } from '@/domain/journal/types';
import { getAccountFileKey } from '@/domain/media/photoFiles';
import { useLoadPhotoUri } from '@/hooks/journalSync/useLoadPhotoUri';

import type { Specimen } from './specimen';

/** `download` succeeds once the specimen's files are on this device. */
export function useEntrySpecimen(entry: JournalEntry) {
  const loadPhotoUri = useLoadPhotoUri();
  const photoPaths = entry.photoPaths.slice(0, MAX_IDENTIFY_PHOTOS);
  const download = useQuery({
    queryKey: [entry.userId, 'entryPhotoDownload', photoPaths],
    queryFn: () => Promise.all(photoPaths.map((path) => loadPhotoUri(path))),
    networkMode: 'always',
    gcTime: 0,
  });
  const specimen: Specimen = {
    source: 'entry',
    entryId: entry.id,
    fileKeys: photoPaths.map((path) => getAccountFileKey(entry.userId, path)),
    foundAt: getEntryTime(entry).format(),
  };
  return { specimen, download };
}
