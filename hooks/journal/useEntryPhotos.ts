import { randomUUID } from 'expo-crypto';
import moment, { type Moment } from 'moment';
import { useEffect, useEffectEvent, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { useServices } from '@/context/ServicesContext';
import type { PhotoSource } from '@/domain/journal/types';
import { NEW_ENTRY_ROUTE_ID, type FormSetup } from '@/domain/journalForm/formSetup';
import type { EntryFormValues } from '@/domain/journalForm/formValues';
import { getFileName } from '@/domain/journalForm/prefill';
import { parseExifDate } from '@/domain/media/exifDate';
import { usePhotoPicker, type CompressedPhoto } from '@/hooks/photos/usePhotoPicker';
import { getDraftDirectory } from '@/stores/entryDraftStore';

export function useEntryPhotos(
  { control, getValues }: UseFormReturn<EntryFormValues>,
  { userId, entryId, isNewEntry }: FormSetup,
) {
  const { photoFiles, clock } = useServices();
  const { onChange: setPhotos } = useController({ control, name: 'photos' }).field;
  const [photoTime, setPhotoTime] = useState<Moment | null>(null);
  const draftDirectory = getDraftDirectory(userId, entryId);

  async function addPhotos(photos: CompressedPhoto[]): Promise<void> {
    for (const { bytes } of photos) {
      const key = `${draftDirectory}/${randomUUID()}.jpg`;
      await photoFiles.writeBytes(key, bytes);
      setPhotos([...getValues('photos'), { kind: 'file', key }]);
    }
    const times = photos.flatMap(
      ({ exifDateText }) => parseExifDate(exifDateText, clock.getTime()) ?? [],
    );
    if (times.length > 0) setPhotoTime(moment.min(times));
  }

  function removePhoto(removedIndex: number): void {
    const removedPhoto = getValues('photos')[removedIndex];
    setPhotos(getValues('photos').filter((_photo, index) => index !== removedIndex));
    setPhotoTime(null);
    if (removedPhoto.kind === 'file' && removedPhoto.key.startsWith(draftDirectory)) {
      // After a failure, the file is removed later with the draft's directory.
      photoFiles.removeFile(removedPhoto.key).catch(() => undefined);
    }
  }

  async function copyIntoDraft(sourceKey: string): Promise<void> {
    const copy: PhotoSource = { kind: 'file', key: `${draftDirectory}/${getFileName(sourceKey)}` };
    await photoFiles.copyFile(sourceKey, copy.key);
    setPhotos(
      getValues('photos').map((photo) =>
        photo.kind === 'file' && photo.key === sourceKey ? copy : photo,
      ),
    );
  }

  // The owner of a prefilled file can remove it before the draft is saved.
  const copyPrefilledPhotos = useEffectEvent(() => {
    const sourceKeys = getValues('photos')
      .flatMap((photo) => (photo.kind === 'file' ? [photo.key] : []))
      .filter((key) => !key.startsWith(draftDirectory));
    // After a failed copy the form keeps the source key, which is still valid.
    void Promise.allSettled(sourceKeys.map(copyIntoDraft));
  });
  useEffect(() => copyPrefilledPhotos(), []);

  const picker = usePhotoPicker({
    // A new entry without a draft gets another id after a restart.
    ownerKey: `${userId}:entry:${isNewEntry ? NEW_ENTRY_ROUTE_ID : entryId}`,
    onPhotos: addPhotos,
  });

  return { picker, photoTime, removePhoto };
}
