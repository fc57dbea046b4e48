import { HOUR_MS, MINUTE_MS } from '@/domain/time/clock';
import { encodeEntryDocument } from '@/firebase/journal';

import { createEntryFields, createRevision } from './entryFactory';

const BATCH_SIZE = 500;

/** Writes `entryCount` finds, one hour apart, with the admin SDK. Returns their ids. */
export async function seedEntries(adminFirestore, userId, entryCount) {
  const newestFindMs = Date.parse(createEntryFields().foundAt);
  const documents = Array.from({ length: entryCount }, (_, index) => {
    const foundAt = new Date(newestFindMs - index * HOUR_MS).toISOString();
    return {
      ...encodeEntryDocument(userId, createRevision({ foundAt }), null),
      syncedAt: new Date(Date.now() - (index + 1) * MINUTE_MS),
    };
  });
  for (let start = 0; start < entryCount; start += BATCH_SIZE) {
    const batch = adminFirestore.batch();
    for (const document of documents.slice(start, start + BATCH_SIZE)) {
      batch.set(adminFirestore.doc(`users/${userId}/entries/${document.id}`), document);
    }
    await batch.commit();
  }
  return documents.map((document) => document.id);
}
