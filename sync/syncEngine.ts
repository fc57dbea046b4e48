import { hasPendingWork, type JournalRow } from '@/domain/journal/journalRow';
import { createTaskQueue } from '@/domain/taskQueue';

import { createClockOffsetCache } from './clockOffset';
import { createFailureTracker, type SyncFailureReason } from './failureTracker';
import type { JournalContext } from './journalContext';
import { pullChanges } from './pullChanges';
import { pushEntry } from './pushEntry';
import { transferPhotos } from './transferPhotos';

/** Without a connection, every further entry would only wait for its own timeout. */
const MAX_FAILURES_PER_PHASE = 3;

export interface SyncProgress {
  isSyncing: boolean;
  /** Pulls completed since the journal was opened. */
  pullCount: number;
  /** Whether any step of the latest sync failed. */
  hasSyncError: boolean;
  /** Entries that failed several syncs in a row, by id. */
  failingEntries: Record<string, SyncFailureReason>;
}

export const INITIAL_SYNC_PROGRESS: SyncProgress = {
  isSyncing: false,
  pullCount: 0,
  hasSyncError: false,
  failingEntries: {},
};

export interface SyncEngine {
  /** Pushes entries, pulls changes and transfers photos. Resolves to whether all succeeded. */
  runSync(): Promise<boolean>;
  getProgress(): SyncProgress;
}

export function createSyncEngine(context: JournalContext, onProgress: () => void): SyncEngine {
  const getClockOffset = createClockOffsetCache(context.server, context.clock);
  const failures = createFailureTracker();
  const enqueueSync = createTaskQueue();
  let progress = INITIAL_SYNC_PROGRESS;

  function updateProgress(changes: Partial<SyncProgress>): void {
    progress = { ...progress, ...changes };
    onProgress();
  }

  /** Entries with the fewest failures go first, so one that always fails cannot block the rest. */
  async function runPhase(
    needsPhase: (row: JournalRow) => boolean,
    syncEntry: (id: string) => Promise<void>,
  ): Promise<boolean> {
    const ids = context.store
      .listRows()
      .filter(needsPhase)
      .map((row) => row.id)
      .sort((first, second) => failures.getFailureCount(first) - failures.getFailureCount(second));
    let failureCount = 0;
    for (const id of ids) {
      try {
        context.assertActive();
        await syncEntry(id);
        failures.recordSuccess(id);
      } catch (error) {
        failures.recordFailure(id, error);
        failureCount += 1;
        if (failureCount === MAX_FAILURES_PER_PHASE) break;
      }
    }
    return failureCount === 0;
  }

  async function runPull(): Promise<boolean> {
    try {
      context.assertActive();
      await pullChanges(context);
    } catch {
      return false;
    }
    updateProgress({ pullCount: progress.pullCount + 1 });
    return true;
  }

  async function runAllPhases(): Promise<boolean> {
    updateProgress({ isSyncing: true });
    const isPushComplete = await runPhase(
      (row) => !row.isPushed,
      (id) => pushEntry(context, getClockOffset, id),
    );
    const isPullComplete = await runPull();
    const isTransferComplete = await runPhase(
      (row) => row.isPushed && hasPendingWork(row),
      (id) => transferPhotos(context, id),
    );
    const isComplete = isPushComplete && isPullComplete && isTransferComplete;
    updateProgress({
      isSyncing: false,
      hasSyncError: !isComplete,
      failingEntries: failures.getFailingEntries(),
    });
    return isComplete;
  }

  return { runSync: () => enqueueSync(runAllPhases), getProgress: () => progress };
}
