import type { PhotoSlots } from '@/domain/identify/photoSlots';

import { createAccountStore } from './createAccountStore';

export interface IdentifyDraft {
  /** Also the id of the journal entry that saving creates. */
  id: string;
  slots: PhotoSlots;
}

/** Stored, because Android can kill the app while the camera is open for the next photo. */
export const identifyDraftStore = createAccountStore<IdentifyDraft | null>({
  name: 'identifyDraft',
  version: 1,
  initialData: null,
});
