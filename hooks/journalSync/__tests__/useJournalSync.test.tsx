import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { ServicesContext } from '@/context/ServicesContext';
import { getSignedInUserId } from '@/firebase/currentUser';
import { createJournalServer } from '@/firebase/journal';
import { useJournalActions } from '@/hooks/journalSync/useJournalActions';
import { useJournalEntries } from '@/hooks/journalSync/useJournalEntries';
import { useJournalSync } from '@/hooks/journalSync/useJournalSync';
import { usePhotoUri } from '@/hooks/journalSync/usePhotoUri';
import { useSyncStatus } from '@/hooks/journalSync/useSyncStatus';
import { useSessionStore } from '@/stores/sessionStore';
import { createEntryInput, createRevision } from '@/test/support/entryFactory';
import { createFakeBackend } from '@/test/support/fakeJournalBackend';
import { createMemoryPhotoFiles } from '@/test/support/memoryPhotoFiles';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('@/firebase/auth', () => ({}));
jest.mock('@/firebase/client', () => ({ getFirebase: () => ({}) }));
jest.mock('@/firebase/currentUser', () => ({ getSignedInUserId: jest.fn() }));
jest.mock('@/firebase/journal', () => ({ createJournalServer: jest.fn() }));

function signIn(uid) {
  getSignedInUserId.mockReturnValue(uid);
  return act(async () =>
    useSessionStore.setState({ status: 'signedIn', user: { uid, email: '' } }),
  );
}

function useJournalApi() {
  useJournalSync();
  const { entries, status, reload } = useJournalEntries();
  return {
    ...useJournalActions(),
    ...useSyncStatus(),
    entries,
    status,
    reload,
    userId: useSessionStore((session) => session.user?.uid),
    photo: usePhotoUri(entries[0]?.photoPaths[0]),
  };
}

async function renderJournal() {
  const backend = createFakeBackend();
  const account = backend.getAccount('owner');
  const photoFiles = createMemoryPhotoFiles();
  const services = { clock: backend.clock, mediaStore: account.mediaStore, photoFiles };
  createJournalServer.mockImplementation((_firestore, userId) => backend.getAccount(userId).server);
  const recordRender = jest.fn((api) => api);
  const { result } = renderHook(() => recordRender(useJournalApi()), {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await signIn('owner');

  function saveFind() {
    const photos = [{ kind: 'file', key: photoFiles.addDraftFile(Buffer.from('cap')) }];
    return act(() => result.current.saveEntry(createEntryInput({ photos })));
  }

  return { result, account, recordRender, saveFind };
}

beforeEach(async () => {
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  useSessionStore.setState({ status: 'guest', user: null, isRestoring: false });
});

test('a save syncs at once while online', async () => {
  const { result, saveFind } = await renderJournal();
  await saveFind();
  await waitFor(() => expect(result.current.entries).toMatchObject([{ syncState: 'synced' }]));
});

test('a save made offline syncs on reconnect', async () => {
  onlineManager.setOnline(false);
  const { result, saveFind } = await renderJournal();
  await saveFind();
  expect(result.current.unsyncedCount).toBe(1);

  await act(async () => onlineManager.setOnline(true));

  await waitFor(() => expect(result.current.unsyncedCount).toBe(0));
});

test('a save made while the session is being restored syncs afterwards', async () => {
  useSessionStore.setState({ isRestoring: true });
  const { result, saveFind } = await renderJournal();
  await saveFind();
  expect(result.current.unsyncedCount).toBe(1);

  await act(async () => useSessionStore.setState({ isRestoring: false }));

  await waitFor(() => expect(result.current.unsyncedCount).toBe(0));
});

test('returning to the foreground pulls changes', async () => {
  const { result, account } = await renderJournal();
  await account.server.putRevision(createRevision(), null);

  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  await act(async () => onAppStateChange('active'));

  await waitFor(() => expect(result.current.entries).toHaveLength(1));
});

test("no render shows the previous account's entries to the next account", async () => {
  const { recordRender, saveFind } = await renderJournal();
  await saveFind();

  await signIn('next-user');

  const renders = recordRender.mock.calls.flat().filter((api) => api.userId === 'next-user');
  expect(renders.at(-1).status).toBe('ready');
  expect(renders.flatMap((api) => api.entries)).toEqual([]);
});

test('a photo that was not uploaded yet loads after a later sync', async () => {
  const { result, account } = await renderJournal();
  const revision = createRevision();
  const path = `journal/${revision.id}/${revision.revisionId}.jpg`;
  revision.content.photoPaths = [path];
  await account.server.putRevision(revision, null);
  await act(() => result.current.syncNow());
  await waitFor(() => expect(result.current.photo).toEqual({ uri: null, isLoading: false }));

  await account.mediaStore.put(path, Buffer.from('cap'));
  await act(() => result.current.syncNow());

  await waitFor(() => expect(result.current.photo.uri).toContain(path));
});

test('reload recovers from a storage read error', async () => {
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('database is locked'));
  const { result } = await renderJournal();
  expect(result.current.status).toBe('error');

  await act(async () => result.current.reload());

  expect(result.current.status).toBe('ready');
});
