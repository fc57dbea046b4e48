import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { getAccountKey } from './accountStorage';
import { useSessionStore } from './sessionStore';

interface AccountStoreOptions<Data> {
  name: string;
  version: number;
  initialData: Data;
}

interface AccountStoreState<Data> {
  status: 'loading' | 'ready' | 'error';
  data: Data;
}

/** Creates state that is stored in one AsyncStorage row per account and follows the session. */
export function createAccountStore<Data>({
  name,
  version,
  initialData,
}: AccountStoreOptions<Data>) {
  const useStore = create<AccountStoreState<Data>>(() => ({
    status: 'loading',
    data: initialData,
  }));
  const guestKey = getAccountKey(null, name);
  let activeKey: string | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  /** Serializes storage access, so that each update starts from the previous one's result. */
  function enqueueTask(task: () => Promise<void>): Promise<void> {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  async function readData(key: string): Promise<Data> {
    const row = await AsyncStorage.getItem(key);
    if (row === null) return initialData;
    const stored: { version: number; data: Data } = JSON.parse(row);
    if (stored.version !== version) {
      throw new Error(`Stored ${name} has version ${stored.version}, expected ${version}`);
    }
    return stored.data;
  }

  function publishState(key: string, state: Partial<AccountStoreState<Data>>): void {
    if (key === activeKey) useStore.setState(state);
  }

  async function writeData(key: string, data: Data): Promise<void> {
    await AsyncStorage.setItem(key, JSON.stringify({ version, data }));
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
      publishState(key, { status: 'ready', data: await readData(key) });
    }).catch(() => publishState(key, { status: 'error' }));
  }

  /** Rejects, and changes nothing, when the row cannot be read or written. */
  function updateData(transform: (data: Data) => Data): Promise<void> {
    const key = getSessionKey();
    return enqueueTask(async () => writeData(key, transform(await readData(key))));
  }

  function readGuestData(): Promise<Data> {
    return readData(guestKey);
  }

  /** Merges the guest's row into the signed-in account's, then removes it. A guest keeps the row. */
  async function adoptGuestData(merge: (ownData: Data, guestData: Data) => Data): Promise<void> {
    const key = getSessionKey();
    if (key === guestKey) return;
    await enqueueTask(async () => {
      await writeData(key, merge(await readData(key), await readGuestData()));
      await AsyncStorage.removeItem(guestKey);
    });
  }

  function followSession(): void {
    const isSessionKnown = useSessionStore.getState().status !== 'loading';
    if (isSessionKnown && getSessionKey() !== activeKey) void reloadData();
  }

  useSessionStore.subscribe(followSession);
  followSession();

  return { useStore, updateData, reloadData, readGuestData, adoptGuestData };
}
