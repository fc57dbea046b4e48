import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  startAfter,
  Timestamp,
  where,
  type DocumentData,
  type Firestore,
  type Query,
} from 'firebase/firestore/lite';

import { isEntryContent, pickEntryContent } from '@/domain/journal/entryContent';
import type { ChangePage, EntryRevision, JournalServer } from '@/domain/journal/journalServer';
import { SECOND_MS } from '@/domain/time/clock';
import { applyTimeout } from '@/domain/time/timeout';

const DOCUMENT_VERSION = 1;
const PAGE_SIZE = 200;
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

// The SDK's warning about a failed write holds the whole document, with its notes and location.
// Every failure also rejects its call, so nothing is lost with the log.
setLogLevel('silent');

export function encodeEntryDocument(
  userId: string,
  revision: EntryRevision,
  parentRevisionId: string | null,
) {
  return {
    ...revision.content,
    version: DOCUMENT_VERSION,
    id: revision.id,
    userId,
    revisionId: revision.revisionId,
    parentRevisionId,
    updatedAt: new Date(revision.updatedAtMs),
    deleted: revision.content === null,
  };
}

/** Returns null for a document that this version of the app cannot read. */
function decodeEntryDocument(data: DocumentData): EntryRevision | null {
  const { version, id, revisionId, updatedAt, deleted } = data;
  if (version !== DOCUMENT_VERSION || !(updatedAt instanceof Timestamp)) return null;
  const header = { id, revisionId, updatedAtMs: updatedAt.toMillis() };
  if (deleted) return { ...header, content: null };
  return isEntryContent(data) ? { ...header, content: pickEntryContent(data) } : null;
}

async function loadChangePage(pageQuery: Query): Promise<ChangePage> {
  const { docs } = await applyTimeout(getDocs(pageQuery), REQUEST_TIMEOUT_MS);
  if (docs.length === 0) return { revisions: [], lastSyncedAtMs: null, loadNextPage: null };
  const lastDocument = docs[docs.length - 1];
  const lastSyncedAt: Timestamp = lastDocument.get('syncedAt');
  return {
    revisions: docs
      .map((document) => decodeEntryDocument(document.data()))
      .filter((revision) => revision !== null),
    lastSyncedAtMs: Math.floor(lastSyncedAt.toMillis()),
    loadNextPage:
      docs.length === PAGE_SIZE
        ? () => loadChangePage(query(pageQuery, startAfter(lastDocument)))
        : null,
  };
}

export function createJournalServer(firestore: Firestore, userId: string): JournalServer {
  const entries = collection(firestore, 'users', userId, 'entries');
  const clockDocument = doc(firestore, 'users', userId, 'sync', 'clock');

  return {
    async getServerTime() {
      const data = { version: DOCUMENT_VERSION, serverTime: serverTimestamp() };
      await applyTimeout(setDoc(clockDocument, data), REQUEST_TIMEOUT_MS);
      const snapshot = await applyTimeout(getDoc(clockDocument), REQUEST_TIMEOUT_MS);
      const serverTime: Timestamp = snapshot.get('serverTime');
      return serverTime.toMillis();
    },

    async getRevision(entryId) {
      const snapshot = await applyTimeout(getDoc(doc(entries, entryId)), REQUEST_TIMEOUT_MS);
      if (!snapshot.exists()) return null;
      const revision = decodeEntryDocument(snapshot.data());
      if (!revision) throw new Error(`Entry document does not match version=${DOCUMENT_VERSION}`);
      return revision;
    },

    async putRevision(revision, parentRevisionId) {
      const data = {
        ...encodeEntryDocument(userId, revision, parentRevisionId),
        syncedAt: serverTimestamp(),
      };
      await applyTimeout(setDoc(doc(entries, revision.id), data), REQUEST_TIMEOUT_MS);
    },

    listChanges(sinceMs) {
      const isChanged = where('syncedAt', '>=', Timestamp.fromMillis(sinceMs));
      return loadChangePage(query(entries, isChanged, orderBy('syncedAt'), limit(PAGE_SIZE)));
    },
  };
}
