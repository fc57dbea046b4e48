import { getSyncState, type JournalRow } from './journalRow';
import type { JournalEntry } from './types';

/** Rows are immutable, so an unchanged entry keeps its identity and its list row skips rendering. */
const entryCache = new WeakMap<JournalRow, JournalEntry>();

function getEntry(userId: string, row: JournalRow): JournalEntry | null {
  if (!row.content) return null;
  const entry = entryCache.get(row) ?? {
    ...row.content,
    id: row.id,
    userId,
    syncState: getSyncState(row),
    updatedAt: new Date(row.deviceTimeMs ?? row.updatedAtMs).toISOString(),
  };
  entryCache.set(row, entry);
  return entry;
}

function compareNewestFirst(first: JournalEntry, second: JournalEntry): number {
  if (first.foundAt !== second.foundAt) return first.foundAt < second.foundAt ? 1 : -1;
  return first.id < second.id ? -1 : 1;
}

/** The entries that are not deleted, newest find first. */
export function listEntries(userId: string, rows: JournalRow[]): JournalEntry[] {
  return rows
    .map((row) => getEntry(userId, row))
    .filter((entry) => entry !== null)
    .sort(compareNewestFirst);
}

/** Includes deletions that have not reached the server. */
export function countUnsyncedRows(rows: JournalRow[]): number {
  return rows.filter((row) => getSyncState(row) !== 'synced').length;
}
