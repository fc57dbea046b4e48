import { createTaskQueue } from '@/domain/taskQueue';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/clock';

const INITIAL_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export interface SyncScheduler {
  /** Resolves after a sync that started after this call. Does nothing while disabled. */
  requestSync(): Promise<void>;
  /** The scheduler starts disabled. Enabling it resets the back-off and requests a sync. */
  setSyncEnabled(isEnabled: boolean): void;
}

/** `runSync` resolves to false when work remains, which schedules a retry with back-off. */
export function createSyncScheduler(runSync: () => Promise<boolean>): SyncScheduler {
  const enqueueSync = createTaskQueue();
  let isSyncEnabled = false;
  let queuedSync: Promise<void> | null = null;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runQueuedSync(): Promise<void> {
    queuedSync = null;
    clearTimeout(retryTimer);
    if (!isSyncEnabled) return;
    if (await runSync()) {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    } else if (isSyncEnabled) {
      retryTimer = setTimeout(requestSync, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  /** All requests made during a sync share one follow-up sync. */
  function requestSync(): Promise<void> {
    queuedSync ??= enqueueSync(runQueuedSync);
    return queuedSync;
  }

  function setSyncEnabled(isEnabled: boolean): void {
    isSyncEnabled = isEnabled;
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    clearTimeout(retryTimer);
    if (isEnabled) void requestSync();
  }

  return { requestSync, setSyncEnabled };
}
