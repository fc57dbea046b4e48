import { randomUUID } from 'node:crypto';

import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

import {
  createEntryDocument,
  createRulesEnvironment,
  expectDenied,
  getEntryPath,
  OWNER_ID,
} from './rulesEnvironment';

const CLOCK_PATH = `users/${OWNER_ID}/sync/clock`;
const IDENTIFICATION_PATH = `users/${OWNER_ID}/identifications/stored`;
const SERVER_ONLY_COLLECTIONS = [
  'forestCatalog',
  'forestTiles',
  'forestLeases',
  'weatherCells',
  'quotas',
  'speciesCatalog',
  'speciesPhotos',
  'blobChunks',
  'deletedAccounts',
  'users',
  `users/${OWNER_ID}/photos`,
  // The product has no roles or plans. A client must not be able to create them.
  'roles',
  'plans',
  `users/${OWNER_ID}/roles`,
];

const storedEntry = createEntryDocument();
const clockDocument = { version: 1, serverTime: serverTimestamp() };
let environment;

beforeAll(async () => {
  environment = await createRulesEnvironment();
  await environment.seedDocument(getEntryPath(storedEntry.id), storedEntry);
  await environment.seedDocument(IDENTIFICATION_PATH, { userId: OWNER_ID, candidates: [] });
  await environment.seedDocument(CLOCK_PATH, clockDocument);
});
afterAll(() => environment.cleanUp());

const OWNER_READABLE_PATHS = [
  ['an entry', getEntryPath(storedEntry.id)],
  ['an identification', IDENTIFICATION_PATH],
  ['the clock document', CLOCK_PATH],
];

describe('the owner', () => {
  test.each(OWNER_READABLE_PATHS)('reads %s', async (_description, path) => {
    expect((await getDoc(doc(environment.owner, path))).exists()).toBe(true);
  });

  test.each(['entries', 'identifications'])('lists their %s', async (name) => {
    expect((await getDocs(collection(environment.owner, 'users', OWNER_ID, name))).size).toBe(1);
  });

  test('writes the server time to the clock document', async () => {
    await expect(
      setDoc(doc(environment.owner, CLOCK_PATH), clockDocument),
    ).resolves.toBeUndefined();
  });

  test('cannot write another field to the clock document', () =>
    expectDenied(setDoc(doc(environment.owner, CLOCK_PATH), { ...clockDocument, role: 'editor' })));

  test('cannot delete an entry without leaving a tombstone', () =>
    expectDenied(deleteDoc(doc(environment.owner, getEntryPath(storedEntry.id)))));
});

describe.each(['otherUser', 'guest'])('%s', (caller) => {
  const getReference = (path) => doc(environment[caller], path);

  test.each(OWNER_READABLE_PATHS)('cannot read %s of the owner', (_description, path) =>
    expectDenied(getDoc(getReference(path))),
  );

  test.each(['entries', 'identifications'])("cannot list the owner's %s", (name) =>
    expectDenied(getDocs(collection(environment[caller], 'users', OWNER_ID, name))),
  );

  test.each([OWNER_ID, 'other-user'])(
    'cannot create an entry for the owner with userId=%s',
    (userId) => {
      const entry = createEntryDocument({ userId });
      return expectDenied(setDoc(getReference(getEntryPath(entry.id)), entry));
    },
  );

  test("cannot update the owner's entry", () => {
    const update = {
      ...storedEntry,
      revisionId: randomUUID(),
      parentRevisionId: storedEntry.revisionId,
    };
    return expectDenied(setDoc(getReference(getEntryPath(storedEntry.id)), update));
  });

  test("cannot delete the owner's entry", () =>
    expectDenied(deleteDoc(getReference(getEntryPath(storedEntry.id)))));

  test("cannot write the owner's clock document", () =>
    expectDenied(setDoc(getReference(CLOCK_PATH), clockDocument)));
});

describe.each(['owner', 'otherUser', 'guest'])('%s', (caller) => {
  test.each(['entries', 'identifications', 'photos'])(
    'cannot list %s across users',
    async (name) => {
      const group = collectionGroup(environment[caller], name);
      await expectDenied(getDocs(group));
      await expectDenied(getDocs(query(group, where('userId', '==', OWNER_ID))));
    },
  );

  test('cannot write an identification', async () => {
    const result = { userId: OWNER_ID, candidates: [] };
    await expectDenied(setDoc(doc(environment[caller], `${IDENTIFICATION_PATH}-new`), result));
    await expectDenied(setDoc(doc(environment[caller], IDENTIFICATION_PATH), result));
    await expectDenied(deleteDoc(doc(environment[caller], IDENTIFICATION_PATH)));
  });

  test.each(SERVER_ONLY_COLLECTIONS)('cannot read %s', async (path) => {
    await expectDenied(getDoc(doc(environment[caller], path, OWNER_ID)));
    await expectDenied(getDocs(collection(environment[caller], path)));
  });

  test.each(SERVER_ONLY_COLLECTIONS)('cannot write %s', async (path) => {
    const reference = doc(environment[caller], path, OWNER_ID);
    await expectDenied(setDoc(reference, { role: 'editor', plan: 'paid', quota: 1_000_000 }));
    await expectDenied(deleteDoc(reference));
  });
});

describe('an account with a deletion marker', () => {
  const userId = 'deleted-user';
  beforeAll(() => environment.seedDocument(`deletedAccounts/${userId}`, { version: 1 }));

  test('cannot write an entry', () => {
    const entry = createEntryDocument({ userId });
    return expectDenied(
      setDoc(doc(environment.connectAs(userId), getEntryPath(entry.id, userId)), entry),
    );
  });

  test('cannot write the clock document', () =>
    expectDenied(
      setDoc(doc(environment.connectAs(userId), `users/${userId}/sync/clock`), clockDocument),
    ));
});
