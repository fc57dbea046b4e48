export const SLOT_NAMES = ['cap', 'underside', 'stemBase'] as const;
export type SlotName = (typeof SLOT_NAMES)[number];

export interface DraftPhoto {
  /** A PhotoFiles key. */
  fileKey: string;
  /** ISO 8601 timestamp: the EXIF date, or else the time at which the photo was added. */
  takenAt: string;
}

export type PhotoSlots = Partial<Record<SlotName, DraftPhoto>>;

export function listSlotPhotos(slots: PhotoSlots): DraftPhoto[] {
  return SLOT_NAMES.flatMap((slotName) => slots[slotName] ?? []);
}

/** In filling order: `selectedSlot` first, then the others from cap to stem base. */
export function listEmptySlots(slots: PhotoSlots, selectedSlot: SlotName = 'cap'): SlotName[] {
  const otherSlots = SLOT_NAMES.filter((slotName) => slotName !== selectedSlot);
  return [selectedSlot, ...otherSlots].filter((slotName) => !slots[slotName]);
}

/** Never replaces a photo, because a camera photo has no other copy. */
export function fillSlots(
  slots: PhotoSlots,
  photos: DraftPhoto[],
  selectedSlot: SlotName,
): PhotoSlots {
  const targetSlots = listEmptySlots(slots, selectedSlot).slice(0, photos.length);
  const entries = targetSlots.map((slotName, index) => [slotName, photos[index]]);
  return { ...slots, ...Object.fromEntries(entries) };
}
