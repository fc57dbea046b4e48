import { isUuid } from '@/domain/uuid';

import { isEntryContent, isPhotoPathList } from './entryContent';
import type { EntryRevision } from './journalServer';
import type { SyncState } from './types';

const ROW_VERSION = 1;

/** An entry on the device: its latest revision and the sync work that remains. */
export interface JournalRow extends EntryRevision {
  /**
   * Device time of a local action that is not yet converted to server time. Until it is,
   * `updatedAtMs` holds the time of the revision that the action replaced.
   */
  deviceTimeMs: number | null;
  /** Whether the server has stored `revisionId`. */
  isPushed: boolean;
  pendingUploads: string[];
  pendingRemovals: string[];
}

export function getPhotoPaths(revision: EntryRevision | null): string[] {
  return revision?.content?.photoPaths ?? [];
}

/** A dropped photo stays in `pendingUploads` until its removal, in case a conflict restores it. */
export function listRequiredUploads(row: JournalRow): string[] {
  return row.pendingUploads.filter((path) => getPhotoPaths(row).includes(path));
}

export function hasPendingWork(row: JournalRow): boolean {
  return !row.isPushed || row.pendingUploads.length > 0 || row.pendingRemovals.length > 0;
}

export function getSyncState(row: JournalRow): SyncState {
  if (!row.content) return 'pendingDelete';
  return row.isPushed && listRequiredUploads(row).length === 0 ? 'synced' : 'local';
}

export function serializeRow(row: JournalRow): string {
  return JSON.stringify({ version: ROW_VERSION, ...row });
}

function isTime(value: unknown): boolean {
  return typeof value === 'number' && !Number.isNaN(new Date(value).getTime());
}

/** Returns null when `json` is corrupt or has an unknown version. */
export function parseRow(json: string): JournalRow | null {
  try {
    const { version, ...row } = JSON.parse(json) as JournalRow & { version: unknown };
    const isValid =
      version === ROW_VERSION &&
      isUuid(row.id) &&
      isUuid(row.revisionId) &&
      isTime(row.updatedAtMs) &&
      (row.deviceTimeMs === null || isTime(row.deviceTimeMs)) &&
      (row.content === null || isEntryContent(row.content)) &&
      typeof row.isPushed === 'boolean' &&
      isPhotoPathList(row.pendingUploads) &&
      isPhotoPathList(row.pendingRemovals);
    return isValid ? row : null;
  } catch {
    return null;
  }
}
