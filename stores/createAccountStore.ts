import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { createTaskQueue } from '@/domain/taskQueue';

import { readRow, readRowForUpdate, writeRow, type RowFormat } from './accountRow';
import { getAccountKey } from './accountStorage';
import { useSessionStore } from './sessionStore';

interface AccountStoreOptions<Data> extends RowFormat<Data> {
  name: string;
}

interface AccountStoreState<Data> {
  status: 'loading' | 'ready' | 'error';
  data: Data;
}

/** Creates state that is stored in one AsyncStorage row per account and follows the session. */
export function createAccountStore<Data>({ name, ...format }: AccountStoreOptions<Data>) {
  const { initialData } = format;
  const useStore = create<AccountStoreState<Data>>(() => ({
    status: 'loading',
    data: initialData,
  }));
  const guestKey = getAccountKey(null, name);
  // Each update must start from the previous one's result.
  const enqueueTask = createTaskQueue();
  let activeKey: string | null = null;

  function publishState(key: string, state: Partial<AccountStoreState<Data>>): void {
    if (key === activeKey) useStore.setState(state);
  }

  async function writeData(key: string, data: Data): Promise<void> {
    await writeRow(key, format, data);
    publishState(key, { status: 'ready', data });
  }

  function getSessionKey(): string {
    return getAccountKey(useSessionStore.getState().user?.uid ?? null, name);
  }

  function reloadData(): Promise<void> {
    const key = getSessionKey();
    activeKey = key;
    useStore.setState({ status: 'loading', data: initialData });
    return enqueueTask(async () => {
      publishState(key, { status: 'ready', data: await readRow(key, format) });
    }).catch(() => publishState(key, { status: 'error' }));
  }

  /** Rejects, and changes nothing, when the storage fails or `transform` throws. */
  function updateData(transform: (data: Data) => Data): Promise<void> {
    const key = getSessionKey();
    return enqueueTask(async () => writeData(key, transform(await readRowForUpdate(key, format))));
  }

  /** Resolves to `initialData` when the guest's row cannot be read. */
  function readGuestData(): Promise<Data> {
    return readRow(guestKey, format).catch(() => initialData);
  }

  /** Merges the guest's row into the signed-in account's, then removes it. A guest keeps the row. */
  async function mergeGuestData(merge: (ownData: Data, guestData: Data) => Data): Promise<void> {
    const key = getSessionKey();
    if (key === guestKey) return;
    await enqueueTask(async () => {
      const ownData = await readRowForUpdate(key, format);
      const guestData = await readRowForUpdate(guestKey, format);
      await writeData(key, merge(ownData, guestData));
      await AsyncStorage.removeItem(guestKey);
    });
  }

  function followSession(): void {
    const isSessionKnown = useSessionStore.getState().status !== 'loading';
    if (isSessionKnown && getSessionKey() !== activeKey) void reloadData();
  }

  useSessionStore.subscribe(followSession);
  followSession();

  return { useStore, updateData, reloadData, readGuestData, mergeGuestData };
}
