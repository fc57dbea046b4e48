import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'pickerOwner:v1';

/** Records which form opened the system picker, in case Android kills the app meanwhile. */
export function savePickerOwner(ownerKey: string): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, ownerKey);
}

export function loadPickerOwner(): Promise<string | null> {
  return AsyncStorage.getItem(STORAGE_KEY);
}

export function clearPickerOwner(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
