import { mergeDismissals } from '@/domain/alerts/dismissals';
import { addSavedForest } from '@/domain/saved/savedForests';

import { alertStore } from './alertStore';
import { carMarkStore } from './carMarkStore';
import { forestTypeStore } from './forestTypeStore';
import { savedForestStore } from './savedForestStore';

export async function hasGuestLocations(): Promise<boolean> {
  const carMark = await carMarkStore.readGuestData();
  return carMark !== null || (await savedForestStore.readGuestData()).length > 0;
}

/** Moves what was saved as a guest into the signed-in account. Safe to repeat after a failure. */
export async function migrateGuestData(): Promise<void> {
  await carMarkStore.mergeGuestData((own, guest) =>
    (guest?.timeMs ?? 0) > (own?.timeMs ?? 0) ? guest : own,
  );
  await forestTypeStore.mergeGuestData((own, guest) => ({ ...guest, ...own }));
  await alertStore.mergeGuestData((own, guest) => ({
    threshold: own.threshold ?? guest.threshold,
    dismissals: mergeDismissals(guest.dismissals, own.dismissals),
  }));
  await savedForestStore.mergeGuestData((own, guest) => guest.reduce(addSavedForest, own));
}
