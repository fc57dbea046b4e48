import type { ChangePage, EntryRevision } from '@/domain/journal/journalServer';
import { mergeRemoteRevision, restoreCorruptRow } from '@/domain/journal/rowTransitions';
import { SECOND_MS } from '@/domain/time/clock';
import { isUuid } from '@/domain/uuid';
import type { JournalStore, RowUpdate } from '@/stores/journalStore';

import type { JournalContext } from './journalContext';

/** A server timestamp is the request time, so concurrent writes can commit out of that order. */
const CURSOR_OVERLAP_MS = 2 * SECOND_MS;

async function mergeRevisions(store: JournalStore, revisions: EntryRevision[]): Promise<void> {
  const corruptIds = store.listCorruptIds();
  const updates = new Map<string, RowUpdate>();
  for (const remote of revisions) {
    updates.set(remote.id, (row) => {
      if (!row && corruptIds.includes(remote.id)) return restoreCorruptRow(remote);
      // pushEntry resolves the conflict of an unpushed row, because it has the clock offset.
      return row && !row.isPushed ? row : mergeRemoteRevision(row, remote);
    });
  }
  await store.updateRows(updates);
}

async function restoreCorruptRows({ store, server }: JournalContext): Promise<void> {
  for (const id of store.listCorruptIds().filter(isUuid)) {
    const remote = await server.getRevision(id);
    if (remote) await mergeRevisions(store, [remote]);
  }
}

/** The cursor advances after each stored page, so an interrupted pull resumes where it stopped. */
export async function pullChanges(context: JournalContext): Promise<void> {
  const { store, server } = context;
  const cursorMs = await store.readCursor();
  let page: ChangePage | undefined = await server.listChanges(cursorMs - CURSOR_OVERLAP_MS);
  while (page) {
    await mergeRevisions(store, page.revisions);
    if (page.lastSyncedAtMs !== null && page.lastSyncedAtMs > cursorMs) {
      await store.writeCursor(page.lastSyncedAtMs);
    }
    page = await page.loadNextPage?.();
  }
  await restoreCorruptRows(context);
}
