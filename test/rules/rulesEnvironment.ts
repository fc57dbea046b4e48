import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';

import { DEV_PORTS, LOOPBACK_HOST } from '@/dev/endpoints';
import { encodeEntryDocument } from '@/firebase/journal';
import { createRevision } from '@/test/support/entryFactory';

export const OWNER_ID = 'owner';

/** Loads firestore.rules into a project of its own. */
export async function createRulesEnvironment() {
  // The SDK logs every refused write.
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 13)}`,
    firestore: {
      host: LOOPBACK_HOST,
      port: DEV_PORTS.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  const connectAs = (userId) => environment.authenticatedContext(userId).firestore();
  return {
    owner: connectAs(OWNER_ID),
    otherUser: connectAs('other-user'),
    guest: environment.unauthenticatedContext().firestore(),
    connectAs,
    seedDocument: (path, data) =>
      environment.withSecurityRulesDisabled((admin) => setDoc(doc(admin.firestore(), path), data)),
    cleanUp: () => environment.cleanup(),
  };
}

/** The document that the app writes for `revision`. */
export function createEntryDocument(overrides = {}, revision = createRevision()) {
  return {
    ...encodeEntryDocument(OWNER_ID, revision, null),
    syncedAt: serverTimestamp(),
    ...overrides,
  };
}

export function getEntryPath(entryId, userId = OWNER_ID) {
  return `users/${userId}/entries/${entryId}`;
}

export function expectDenied(operation) {
  return expect(operation).rejects.toMatchObject({ code: 'permission-denied' });
}
