import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SessionUser } from '@/firebase/auth';

const STORAGE_KEY = 'session:v1';

interface SessionRow {
  user: SessionUser | null;
  /** The user has signed out, but Firebase may still hold the credentials. */
  isSignOutPending: boolean;
}

/** Resolves to null when the row is missing or unreadable. */
export async function loadSessionRow(): Promise<SessionRow | null> {
  try {
    return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null');
  } catch {
    return null;
  }
}

/** Never rejects: without the row, the next launch waits for Firebase instead. */
export async function saveSessionRow(row: SessionRow): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(row))
    // A stale row would open the previous user's journal.
    .catch(() => AsyncStorage.removeItem(STORAGE_KEY))
    .catch(() => undefined);
}
