import { systemClock } from '@/domain/time/clock';
import { createJournalServer } from '@/firebase/journal';

import { JournalDevice } from './journalDevice';

/** A device that syncs the account of `client` with the emulators, through the rules. */
export function createEmulatorDevice(client, mediaStore?) {
  const account = { server: createJournalServer(client.firestore, client.uid), mediaStore };
  return new JournalDevice({ clock: systemClock, getAccount: () => account }).signIn(client.uid);
}
