import type { EntryContent } from './types';

/** The state of an entry after one save or one deletion. */
export interface EntryRevision {
  id: string;
  revisionId: string;
  /** Time of the user's action on the server's clock. The greater value wins a conflict. */
  updatedAtMs: number;
  /** Null in a tombstone. */
  content: EntryContent | null;
}

export interface ChangePage {
  revisions: EntryRevision[];
  /** Server time at which the page's last document was written; null for an empty page. */
  lastSyncedAtMs: number | null;
  loadNextPage: (() => Promise<ChangePage>) | null;
}

/** One user's entries on the server. */
export interface JournalServer {
  getServerTime(): Promise<number>;
  getRevision(entryId: string): Promise<EntryRevision | null>;
  /** Compare-and-set: rejects unless the stored revision, if any, is `parentRevisionId`. */
  putRevision(revision: EntryRevision, parentRevisionId: string | null): Promise<void>;
  /** Lists the documents written at or after server time `sinceMs`, oldest first. */
  listChanges(sinceMs: number): Promise<ChangePage>;
}
