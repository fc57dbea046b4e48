import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { AppServices } from '@/context/services';
import { isConnectionMetered } from '@/device/meteredConnection';
import { createTaskQueue } from '@/domain/taskQueue';
import { getFirebase } from '@/firebase/client';
import { getSignedInUserId } from '@/firebase/currentUser';
import { createJournalServer } from '@/firebase/journal';
import { getAccountKey } from '@/stores/accountStorage';
import { openJournal, type Journal, type JournalContents } from '@/sync/openJournal';
import { INITIAL_SYNC_PROGRESS, type SyncProgress } from '@/sync/syncEngine';

export interface JournalState extends JournalContents, SyncProgress {
  userId: string | null;
  status: 'loading' | 'ready' | 'error';
  journal: Journal | null;
}

export const CLOSED_STATE: JournalState = {
  ...INITIAL_SYNC_PROGRESS,
  userId: null,
  status: 'loading',
  journal: null,
  entries: [],
  unsyncedCount: 0,
  corruptRowCount: 0,
};

export const useJournalSessionStore = create<JournalState>(() => CLOSED_STATE);

/** Serializes opening and closing, so that at most one journal writes to storage. */
const enqueueTransition = createTaskQueue();

function publishJournalState(): void {
  useJournalSessionStore.setState(({ journal }) => ({
    ...journal?.getContents(),
    ...journal?.getProgress(),
  }));
}

async function closeCurrentJournal(): Promise<void> {
  const { journal } = useJournalSessionStore.getState();
  useJournalSessionStore.setState(CLOSED_STATE);
  await journal?.close();
}

export function startJournalSession(userId: string, services: AppServices): Promise<void> {
  return enqueueTransition(async () => {
    await closeCurrentJournal();
    try {
      const journal = await openJournal({
        userId,
        storage: AsyncStorage,
        keyPrefix: getAccountKey(userId, 'journal'),
        server: createJournalServer(getFirebase().firestore, userId),
        mediaStore: services.mediaStore,
        photoFiles: services.photoFiles,
        clock: services.clock,
        createUuid: randomUUID,
        isConnectionMetered,
        getSignedInUserId,
        onChange: publishJournalState,
      });
      useJournalSessionStore.setState({
        ...journal.getContents(),
        userId,
        journal,
        status: 'ready',
      });
    } catch {
      useJournalSessionStore.setState({ userId, status: 'error' });
    }
  });
}

/** Resolves once the journal of `userId` can no longer write to storage. */
export function stopJournalSession(userId: string): Promise<void> {
  return enqueueTransition(async () => {
    if (useJournalSessionStore.getState().userId === userId) await closeCurrentJournal();
  });
}
