import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAccountKey } from './accountStorage';

const STORAGE_KEY = 'pendingAccountDeletion:v1';

/** Records the request, so that the device's copy is erased even if the reply never arrives. */
export function savePendingDeletion(uid: string): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, uid);
}

/** Resolves to the account's uid, or to null when no deletion is pending. */
export function loadPendingDeletion(): Promise<string | null> {
  return AsyncStorage.getItem(STORAGE_KEY);
}

export function clearPendingDeletion(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

export async function removeAccountRows(uid: string): Promise<void> {
  const keyPrefix = getAccountKey(uid, '');
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
