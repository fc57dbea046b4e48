import { getErrorCode } from '@/domain/errorCode';

export type SyncFailureReason = 'photoQuota' | 'other';

/** One or two failures are normal with a weak signal. */
const REPORTED_FAILURE_COUNT = 3;

/** Counts each entry's consecutive sync failures, in memory. */
export function createFailureTracker() {
  const failures = new Map<string, { count: number; reason: SyncFailureReason }>();

  function getFailureCount(id: string): number {
    return failures.get(id)?.count ?? 0;
  }

  function recordFailure(id: string, error: unknown): void {
    const reason = getErrorCode(error) === 'resource-exhausted' ? 'photoQuota' : 'other';
    failures.set(id, { count: getFailureCount(id) + 1, reason });
  }

  function recordSuccess(id: string): void {
    failures.delete(id);
  }

  function getFailingEntries(): Record<string, SyncFailureReason> {
    const reported = [...failures].filter(([, { count }]) => count >= REPORTED_FAILURE_COUNT);
    return Object.fromEntries(reported.map(([id, { reason }]) => [id, reason]));
  }

  return { getFailureCount, recordFailure, recordSuccess, getFailingEntries };
}
