import { mergeDismissals } from '@/domain/alerts/dismissals';
import { addSavedForest } from '@/domain/saved/savedForests';

import { alertStore } from './alertStore';
import { carMarkStore } from './carMarkStore';
import { forestTypeStore } from './forestTypeStore';
import { savedForestStore } from './savedForestStore';

export async function hasGuestPlaces(): Promise<boolean> {
  const carMark = await carMarkStore.readGuestData();
  return carMark !== null || (await savedForestStore.readGuestData()).length > 0;
}

/** Moves what was saved as a guest into the signed-in account. Safe to repeat after a failure. */
export async function adoptGuestPlaces(): Promise<void> {
  await carMarkStore.adoptGuestData((own, guest) =>
    (guest?.timeMs ?? 0) > (own?.timeMs ?? 0) ? guest : own,
  );
  await forestTypeStore.adoptGuestData((own, guest) => ({ ...guest, ...own }));
  await alertStore.adoptGuestData((own, guest) => ({
    threshold: own.threshold ?? guest.threshold,
    dismissals: mergeDismissals(guest.dismissals, own.dismissals),
  }));
  await savedForestStore.adoptGuestData((own, guest) => guest.reduce(addSavedForest, own));
}
