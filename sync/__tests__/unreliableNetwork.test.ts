import { MINUTE_MS, SECOND_MS } from '@/domain/time/clock';
import { createRevision } from '@/test/support/entryFactory';
import { forwardCall, rejectCall } from '@/test/support/journalDevice';
import {
  countNetworkCalls,
  createScenario,
  dropReply,
  interceptOnce,
  runDuringCall,
  syncInOrder,
} from '@/test/support/journalScenario';

async function createSeededScenario(entryCount) {
  const scenario = await createScenario();
  for (let index = 0; index < entryCount; index += 1) {
    await scenario.account.server.putRevision(createRevision(), null);
    scenario.backend.advanceTime(MINUTE_MS);
  }
  return scenario;
}

test('acceptance check 10: an entry is local while offline and synced after reconnecting', async () => {
  const { phone } = await createScenario();
  phone.interceptNetwork = rejectCall;
  const id = await phone.addEntry();
  await phone.runSync();
  expect(phone.getEntry(id).syncState).toBe('local');

  phone.interceptNetwork = forwardCall;
  await phone.runSync();
  expect(phone.getEntry(id).syncState).toBe('synced');
});

describe('the server saves an entry and the reply is lost', () => {
  test('the retry leaves one entry', async () => {
    const { phone, account } = await createScenario();
    await phone.addEntry();
    phone.interceptNetwork = interceptOnce('putRevision', dropReply);

    expect(await phone.runSync()).toBe(false);
    expect(await phone.runSync()).toBe(true);

    expect(account.listContents()).toHaveLength(1);
    expect(phone.listEntries()).toMatchObject([{ syncState: 'synced' }]);
  });

  test('the retry does not overwrite an edit made on another device since', async () => {
    const { phone, tablet, backend } = await createScenario();
    const id = await phone.addEntry({ notes: 'first' });
    phone.interceptNetwork = interceptOnce('putRevision', dropReply);
    await syncInOrder(phone, tablet);
    await tablet.editEntry(id, { notes: 'second' });
    backend.advanceTime(MINUTE_MS);

    await syncInOrder(tablet, phone);

    expect(phone.getEntry(id).notes).toBe('second');
  });
});

describe('a new phone is disconnected after 20 of 200 entries', () => {
  test('all 200 remain on the server', async () => {
    const { phone, account } = await createSeededScenario(200);
    phone.interceptNetwork = interceptOnce('listChanges', rejectCall, 2);

    await phone.runSync();

    expect(phone.listEntries()).toHaveLength(20);
    expect(account.listContents()).toHaveLength(200);
  });

  test('the next sync resumes at the cursor and fetches the rest', async () => {
    const { phone } = await createSeededScenario(200);
    phone.interceptNetwork = interceptOnce('listChanges', rejectCall, 2);
    await phone.runSync();
    await phone.restartApp();
    const counts = countNetworkCalls(phone);

    await phone.runSync();

    expect(phone.listEntries()).toHaveLength(200);
    // The document at the cursor is read again.
    expect(counts.pulledDocuments).toBe(181);
  });
});

test('a write that commits after a later-stamped one is still pulled', async () => {
  const { phone, account, backend } = await createScenario();
  await account.server.putRevision(createRevision(), null);
  await phone.runSync();
  backend.advanceTime(-SECOND_MS);
  await account.server.putRevision(createRevision(), null);

  await phone.runSync();

  expect(phone.listEntries()).toHaveLength(2);
});

describe('an entry is created offline and edited, and its second photo fails once', () => {
  async function createFailedUpload() {
    const scenario = await createScenario();
    const { phone } = scenario;
    const id = await phone.addEntry({ photos: [phone.createPhoto('cap')] });
    await phone.editEntry(id, { notes: 'edited' }, [phone.createPhoto('stem')]);
    phone.interceptNetwork = interceptOnce('put', rejectCall, 2);
    await phone.runSync();
    return { ...scenario, id };
  }

  test('the entry stays local', async () => {
    const { phone, id } = await createFailedUpload();
    expect(phone.getEntry(id).syncState).toBe('local');
  });

  test('the next sync uploads only the failed photo and completes the entry', async () => {
    const { phone, account, id } = await createFailedUpload();
    const counts = countNetworkCalls(phone);

    await phone.runSync();

    expect(counts.put).toBe(1);
    expect(account.listPhotoTexts()).toEqual(['cap', 'stem']);
    expect(phone.getEntry(id)).toMatchObject({ notes: 'edited', syncState: 'synced' });
  });
});

test.each(['getRevision', 'putRevision', 'listChanges', 'put'])(
  'an edit made while %s is in flight reaches the server',
  async (method) => {
    const { phone, account } = await createScenario();
    const id = await phone.addEntry({ photos: [phone.createPhoto('cap')] });
    const editEntry = () => phone.editEntry(id, { notes: 'edited' }, [phone.createPhoto('stem')]);
    phone.interceptNetwork = interceptOnce(method, runDuringCall(editEntry));

    await syncInOrder(phone, phone);

    expect(account.listContents()).toMatchObject([{ notes: 'edited' }]);
    expect(account.listPhotoTexts()).toEqual(['cap', 'stem']);
  },
);

describe('entries that keep failing', () => {
  const quotaError = Object.assign(new Error('Quota exceeded'), {
    code: 'functions/resource-exhausted',
  });
  const rejectUploads = (method, performCall) =>
    method === 'put' ? Promise.reject(quotaError) : performCall();

  test('are reported with the reason after three syncs', async () => {
    const { phone } = await createScenario();
    const id = await phone.addEntry({ photos: [phone.createPhoto('cap')] });
    phone.interceptNetwork = rejectUploads;

    await syncInOrder(phone, phone);
    expect(phone.journal.getProgress().failingEntries).toEqual({});
    await phone.runSync();
    expect(phone.journal.getProgress().failingEntries).toEqual({ [id]: 'photoQuota' });
  });

  test('are no longer reported once they sync', async () => {
    const { phone } = await createScenario();
    await phone.addEntry({ photos: [phone.createPhoto('cap')] });
    phone.interceptNetwork = rejectUploads;
    await syncInOrder(phone, phone, phone);

    phone.interceptNetwork = forwardCall;
    await phone.runSync();

    expect(phone.journal.getProgress().failingEntries).toEqual({});
  });

  test('do not block the entries behind them', async () => {
    const { phone, account } = await createScenario();
    for (let index = 0; index < 4; index += 1) await phone.addEntry();
    const acceptedId = await phone.addEntry();
    const { getRevision } = account.server;
    account.server.getRevision = (id) =>
      id === acceptedId ? getRevision(id) : rejectCall('getRevision');

    await syncInOrder(phone, phone);

    expect(phone.getEntry(acceptedId).syncState).toBe('synced');
  });
});

describe.each([500, 5000])('in a journal of %i entries', (entryCount) => {
  test('a save writes one storage row', async () => {
    const { phone } = await createSeededScenario(entryCount);
    await phone.runSync();
    phone.storage.writtenKeys.length = 0;

    const id = await phone.addEntry();

    expect(phone.storage.writtenKeys).toEqual([expect.stringContaining(id)]);
  });

  test('syncing one change writes one document and reads three', async () => {
    const { phone } = await createSeededScenario(entryCount);
    await phone.runSync();
    await phone.addEntry();
    const counts = countNetworkCalls(phone);

    await phone.runSync();

    expect(counts).toMatchObject({ putRevision: 1, getRevision: 1, pulledDocuments: 2 });
  });
});
