import AsyncStorage from '@react-native-async-storage/async-storage';

export interface RowFormat<Data> {
  version: number;
  /** The data of a row that does not exist. */
  initialData: Data;
}

/** Rejects when the storage fails or the row is corrupt. */
export async function readRow<Data>(key: string, format: RowFormat<Data>): Promise<Data> {
  const row = await AsyncStorage.getItem(key);
  return row === null ? format.initialData : parseRow(row, format);
}

/**
 * Like readRow, but resolves to `initialData` for a corrupt row, which would otherwise block every
 * write. The row is first copied to `<key>/corrupt`, since the caller is about to replace it.
 */
export async function readRowForUpdate<Data>(key: string, format: RowFormat<Data>): Promise<Data> {
  const row = await AsyncStorage.getItem(key);
  if (row === null) return format.initialData;
  try {
    return parseRow(row, format);
  } catch {
    await AsyncStorage.setItem(`${key}/corrupt`, row);
    return format.initialData;
  }
}

export function writeRow<Data>(
  key: string,
  { version }: RowFormat<Data>,
  data: Data,
): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify({ version, data }));
}

function parseRow<Data>(row: string, { version }: RowFormat<Data>): Data {
  const stored: { version?: number; data?: Data } = JSON.parse(row);
  if (stored.version !== version || stored.data === undefined) {
    throw new Error(`Row has no data of version=${version}`);
  }
  return stored.data;
}
