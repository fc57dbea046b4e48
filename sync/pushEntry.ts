import { assignServerTime, markPushed, resolveConflict } from '@/domain/journal/rowTransitions';

import type { GetClockOffset } from './clockOffset';
import type { JournalContext } from './journalContext';

/** Writes the local revision, unless the server already has it or a later one. */
export async function pushEntry(
  { store, server, clock, createUuid }: JournalContext,
  getClockOffset: GetClockOffset,
  id: string,
): Promise<void> {
  const clockOffsetMs = await getClockOffset();
  const remote = await server.getRevision(id);
  // The merge is stored before the write, so a lost reply cannot lose the photo work it queues.
  const merged = await store.updateRow(id, (row) => {
    if (!row) return null;
    const localRow = assignServerTime(row, clock.getTime(), clockOffsetMs);
    return remote ? resolveConflict(localRow, remote, createUuid()) : localRow;
  });
  if (!merged || merged.isPushed) return;
  await server.putRevision(merged, remote?.revisionId ?? null);
  await store.updateRow(id, (row) => row && markPushed(row, merged.revisionId));
}
