import { randomUUID } from 'expo-crypto';

import { fillSlots, type DraftPhoto, type SlotName } from '@/domain/identify/photoSlots';
import { parseExifDate } from '@/domain/media/exifDate';
import { getAccountFileKey } from '@/domain/media/photoFiles';
import { useServices } from '@/context/ServicesContext';
import type { CompressedPhoto } from '@/hooks/photos/usePhotoPicker';
import { identifyDraftStore } from '@/stores/identifyDraftStore';

const { useStore: useDraftStore, updateData: updateDraft } = identifyDraftStore;

export function useIdentifyDraft(userId: string) {
  const { photoFiles, clock } = useServices();
  const { status, data: draft } = useDraftStore();
  const directory = getAccountFileKey(userId, 'drafts/identify');

  async function writePhoto({ bytes, exifDateText }: CompressedPhoto): Promise<DraftPhoto> {
    const fileKey = `${directory}/${randomUUID()}.jpg`;
    await photoFiles.writeBytes(fileKey, bytes);
    const takenAt = parseExifDate(exifDateText, clock.getTime()) ?? new Date(clock.getTime());
    return { fileKey, takenAt: takenAt.toISOString() };
  }

  async function addPhotos(photos: CompressedPhoto[], selectedSlot: SlotName): Promise<void> {
    const draftPhotos = await Promise.all(photos.map(writePhoto));
    await updateDraft((current) => ({
      id: current?.id ?? randomUUID(),
      slots: fillSlots(current?.slots ?? {}, draftPhotos, selectedSlot),
    }));
  }

  async function removePhoto(slotName: SlotName): Promise<void> {
    const photo = draft?.slots[slotName];
    await updateDraft(
      (current) => current && { ...current, slots: { ...current.slots, [slotName]: undefined } },
    );
    if (photo) await photoFiles.removeFile(photo.fileKey);
  }

  async function clearDraft(): Promise<void> {
    await updateDraft(() => null);
    await photoFiles.removeDirectory(directory);
  }

  return { isLoading: status === 'loading', draft, addPhotos, removePhoto, clearDraft };
}
