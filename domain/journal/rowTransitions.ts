import { getPhotoPaths, listRequiredUploads, type JournalRow } from './journalRow';
import type { EntryRevision } from './journalServer';
import { MAX_ENTRY_PHOTOS } from './limits';
import type { EntryContent } from './types';

export interface LocalChange {
  id: string;
  revisionId: string;
  deviceTimeMs: number;
  /** Null for a deletion. */
  content: EntryContent | null;
}

function getUnion(...lists: string[][]): string[] {
  return [...new Set(lists.flat())];
}

function getDifference(list: string[], excluded: string[]): string[] {
  return list.filter((item) => !excluded.includes(item));
}

function getIntersection(first: string[], second: string[]): string[] {
  return first.filter((item) => second.includes(item));
}

export function applyLocalChange(row: JournalRow | null, change: LocalChange): JournalRow {
  const previousPaths = getPhotoPaths(row);
  const nextPaths = change.content?.photoPaths ?? [];
  return {
    ...change,
    updatedAtMs: row?.updatedAtMs ?? 0,
    isPushed: false,
    pendingUploads: getUnion(row?.pendingUploads ?? [], getDifference(nextPaths, previousPaths)),
    pendingRemovals: getUnion(row?.pendingRemovals ?? [], getDifference(previousPaths, nextPaths)),
  };
}

/**
 * Converts the time of a local action to the server's clock. It happens once per revision, so a
 * retry cannot make an old edit look newer. `clockOffsetMs` is server time minus device time.
 */
export function assignServerTime(
  row: JournalRow,
  deviceNowMs: number,
  clockOffsetMs: number,
): JournalRow {
  if (row.deviceTimeMs === null) return row;
  // An action lies in the device's future when its clock was set back afterwards.
  const actionTimeMs = Math.min(row.deviceTimeMs, deviceNowMs) + clockOffsetMs;
  // An edit is always later than the revision it replaced, whatever the clocks say.
  return { ...row, deviceTimeMs: null, updatedAtMs: Math.max(actionTimeMs, row.updatedAtMs + 1) };
}

/** A total order, so that every device picks the same winner. */
function isNewer(revision: EntryRevision, other: EntryRevision): boolean {
  if (revision.updatedAtMs !== other.updatedAtMs) return revision.updatedAtMs > other.updatedAtMs;
  return revision.revisionId > other.revisionId;
}

function createSyncedRow(remote: EntryRevision): JournalRow {
  return { ...remote, deviceTimeMs: null, isPushed: true, pendingUploads: [], pendingRemovals: [] };
}

/** A corrupt row's upload queue is unknown, so every photo that the device holds is sent again. */
export function restoreCorruptRow(remote: EntryRevision): JournalRow {
  return { ...createSyncedRow(remote), pendingUploads: getPhotoPaths(remote) };
}

/** Last write wins. `row` must have its server time assigned. */
export function mergeRemoteRevision(row: JournalRow | null, remote: EntryRevision): JournalRow {
  if (!row) return createSyncedRow(remote);
  if (row.revisionId === remote.revisionId) return markPushed(row, remote.revisionId);

  const localPaths = getPhotoPaths(row);
  const remotePaths = getPhotoPaths(remote);
  const knownPaths = getUnion(localPaths, remotePaths, row.pendingRemovals);
  // A photo that the loser dropped may be gone from the server, so it is uploaded again.
  if (isNewer(row, remote)) {
    return {
      ...row,
      isPushed: false,
      pendingUploads: getUnion(row.pendingUploads, getDifference(localPaths, remotePaths)),
      pendingRemovals: getDifference(knownPaths, localPaths),
    };
  }
  return {
    ...createSyncedRow(remote),
    pendingUploads: getUnion(row.pendingUploads, getIntersection(remotePaths, row.pendingRemovals)),
    pendingRemovals: getDifference(knownPaths, remotePaths),
  };
}

/**
 * Merges `remote` into an unpushed row. The last write wins, but a photo that the losing edit added
 * may exist nowhere else, so it is appended to the winner as revision `mergeRevisionId`.
 */
export function resolveConflict(
  row: JournalRow,
  remote: EntryRevision,
  mergeRevisionId: string,
): JournalRow {
  const winner = mergeRemoteRevision(row, remote);
  if (!winner.content) return winner;

  const loserPaths = isNewer(row, remote)
    ? getDifference(getPhotoPaths(remote), row.pendingRemovals)
    : listRequiredUploads(row);
  const photoPaths = getUnion(winner.content.photoPaths, loserPaths).slice(0, MAX_ENTRY_PHOTOS);
  if (photoPaths.length === winner.content.photoPaths.length) return winner;
  return {
    ...winner,
    revisionId: mergeRevisionId,
    updatedAtMs: winner.updatedAtMs + 1,
    content: { ...winner.content, photoPaths },
    isPushed: false,
    pendingRemovals: getDifference(winner.pendingRemovals, photoPaths),
  };
}

/** Has no effect when the entry was edited after `revisionId` was sent. */
export function markPushed(row: JournalRow, revisionId: string): JournalRow {
  return !row.isPushed && row.revisionId === revisionId ? { ...row, isPushed: true } : row;
}

export function markPhotoUploaded(row: JournalRow, path: string): JournalRow {
  return { ...row, pendingUploads: getDifference(row.pendingUploads, [path]) };
}

export function markPhotoRemoved(row: JournalRow, path: string): JournalRow {
  return {
    ...row,
    pendingUploads: getDifference(row.pendingUploads, [path]),
    pendingRemovals: getDifference(row.pendingRemovals, [path]),
  };
}
