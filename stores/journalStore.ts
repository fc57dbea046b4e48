import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import { splitIntoBatches } from '@/domain/batches';
import { JournalClosedError, JournalStorageError } from '@/domain/journal/errors';
import {
  hasPendingWork,
  parseRow,
  serializeRow,
  type JournalRow,
} from '@/domain/journal/journalRow';
import { createTaskQueue } from '@/domain/taskQueue';

/** On a phone, AsyncStorage.multiGet takes time quadratic in its key count. */
const READ_BATCH_SIZE = 200;

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'setItem' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/** Receives the row as it is when the write's turn comes. Null means that there is no row. */
export type RowUpdate = (row: JournalRow | null) => JournalRow | null | Promise<JournalRow | null>;

/**
 * One user's journal, one storage row per entry. Writes are serialized, and memory changes only
 * after storage has, so the app never shows a save that a restart would lose.
 */
export class JournalStore {
  private readonly rows = new Map<string, JournalRow>();
  private readonly corruptIds = new Set<string>();
  private readonly enqueueTask = createTaskQueue();
  private readonly storage: KeyValueStorage;
  private readonly rowKeyPrefix: string;
  private readonly cursorKey: string;
  private readonly onChange: () => void;
  private isClosed = false;
  private isCursorReset = false;

  constructor(storage: KeyValueStorage, keyPrefix: string, onChange: () => void) {
    this.storage = storage;
    this.rowKeyPrefix = `${keyPrefix}/entries/`;
    this.cursorKey = `${keyPrefix}/cursor/v1`;
    this.onChange = onChange;
  }

  loadRows(): Promise<void> {
    return this.enqueueTask(async () => {
      const allKeys = await this.storage.getAllKeys();
      const keys = allKeys.filter((key) => key.startsWith(this.rowKeyPrefix));
      for (const batch of splitIntoBatches(keys, READ_BATCH_SIZE)) await this.readRows(batch);
    });
  }

  getRow(id: string): JournalRow | null {
    return this.rows.get(id) ?? null;
  }

  listRows(): JournalRow[] {
    return [...this.rows.values()];
  }

  /** A corrupt row stays in storage until the server's copy replaces it or the user discards it. */
  listCorruptIds(): string[] {
    return [...this.corruptIds];
  }

  /** Resolves to the result of `update`, which a later write may already have replaced. */
  async updateRow(id: string, update: RowUpdate): Promise<JournalRow | null> {
    const results = await this.updateRows(new Map([[id, update]]));
    return results[0];
  }

  updateRows(updates: Map<string, RowUpdate>): Promise<(JournalRow | null)[]> {
    return this.runWrite(async () => {
      const results: (JournalRow | null)[] = [];
      for (const [id, update] of updates) results.push(await update(this.getRow(id)));
      const changedRows = results
        .filter((row) => row !== null)
        .filter((row) => row !== this.rows.get(row.id));
      await this.writeRows(changedRows.filter((row) => !isCompletedDeletion(row)));
      await this.removeRows(changedRows.filter(isCompletedDeletion).map((row) => row.id));
      return results;
    });
  }

  /** Also resets the cursor, so that the next pull restores the rows that the server has. */
  discardCorruptRows(): Promise<void> {
    return this.runWrite(async () => {
      await this.storage.multiRemove([this.cursorKey]);
      this.isCursorReset = true;
      await this.removeRows(this.listCorruptIds());
    });
  }

  /** Server time up to which changes were pulled. A missing or corrupt cursor reads as 0. */
  async readCursor(): Promise<number> {
    this.isCursorReset = false;
    return Number(await this.storage.getItem(this.cursorKey)) || 0;
  }

  /** Has no effect when the cursor was reset after the last `readCursor`. */
  writeCursor(syncedAtMs: number): Promise<void> {
    return this.runWrite(async () => {
      if (!this.isCursorReset) await this.storage.setItem(this.cursorKey, String(syncedAtMs));
    });
  }

  /** Refuses new writes, and resolves when the queued ones have finished. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.enqueueTask(async () => undefined);
  }

  private async runWrite<T>(write: () => Promise<T>): Promise<T> {
    if (this.isClosed) throw new JournalClosedError();
    try {
      return await this.enqueueTask(write);
    } catch (error) {
      throw new JournalStorageError(error);
    }
  }

  private async readRows(keys: string[]): Promise<void> {
    for (const [key, json] of await this.storage.multiGet(keys)) {
      const id = key.slice(this.rowKeyPrefix.length);
      const row = parseRow(json ?? '');
      if (row?.id === id) this.rows.set(id, row);
      else this.corruptIds.add(id);
    }
  }

  private async writeRows(rows: JournalRow[]): Promise<void> {
    if (rows.length === 0) return;
    await this.storage.multiSet(rows.map((row) => [this.rowKeyPrefix + row.id, serializeRow(row)]));
    for (const row of rows) {
      this.rows.set(row.id, row);
      this.corruptIds.delete(row.id);
    }
    this.onChange();
  }

  private async removeRows(ids: string[]): Promise<void> {
    const storedIds = ids.filter((id) => this.rows.has(id) || this.corruptIds.has(id));
    if (storedIds.length === 0) return;
    await this.storage.multiRemove(storedIds.map((id) => this.rowKeyPrefix + id));
    for (const id of storedIds) {
      this.rows.delete(id);
      this.corruptIds.delete(id);
    }
    this.onChange();
  }
}

/** The server keeps the tombstone, so the device does not need to. */
function isCompletedDeletion(row: JournalRow): boolean {
  return row.content === null && !hasPendingWork(row);
}
