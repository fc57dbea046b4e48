import { DAY_MS, MINUTE_MS } from '@/domain/time/clock';
import { getFirebase } from '@/firebase/client';
import { createJournalServer } from '@/firebase/journal';
import { readPhoto } from '@/functions/photos/photoStorage';
import { createCallableMediaStore } from '@/release/callableMediaStore';
import { createSignedInClient } from '@/test/support/emulatorClient';
import { createEmulatorDevice } from '@/test/support/emulatorJournalDevice';
import { getSharedServices } from '@/test/support/emulatorServices';
import { createEntryFields, createRevision } from '@/test/support/entryFactory';
import {
  countNetworkCalls,
  dropReply,
  interceptOnce,
  runDuringCall,
  syncInOrder,
} from '@/test/support/journalScenario';
import { createJpeg } from '@/test/support/jpegFactory';
import { seedEntries } from '@/test/support/seedEntries';

jest.mock('@/firebase/client', () => ({ getFirebase: jest.fn() }));
jest.mock('@/device/crashReports', () => ({ reportFailedCall: jest.fn() }));

const services = getSharedServices();
let client;
let phone;
let tablet;

beforeEach(async () => {
  client = await createSignedInClient();
  getFirebase.mockReturnValue(client);
  phone = await createEmulatorDevice(client, createCallableMediaStore());
  tablet = await createEmulatorDevice(client, createCallableMediaStore());
});

function getEntryCollection() {
  return services.firestore.collection(`users/${client.uid}/entries`);
}

async function listStoredEntries() {
  return (await getEntryCollection().get()).docs.map((document) => document.data());
}

/** Makes an edit that is dated one minute ago, without waiting. */
async function editOneMinuteAgo(device, id, changes) {
  device.clockSkewMs -= MINUTE_MS;
  await device.editEntry(id, changes);
  device.clockSkewMs += MINUTE_MS;
}

test('every field of an entry reaches a second device', async () => {
  const fields = createEntryFields({
    notes: '=Größe "XL" 🍄\n\nsecond line',
    utcOffsetMinutes: -300,
  });
  const id = await phone.addEntry(fields);

  await syncInOrder(phone, tablet);

  expect(tablet.listEntries()).toMatchObject([
    { ...fields, id, userId: client.uid, syncState: 'synced' },
  ]);
});

test.each([
  ['a UTC offset of -0', { utcOffsetMinutes: -0 }, { utcOffsetMinutes: 0 }],
  ['notes that end in half an emoji', { notes: 'cap 🍄🍄'.slice(0, -1) }, { notes: 'cap 🍄' }],
])('an entry with %s syncs', async (_description, overrides, expected) => {
  await phone.addEntry(overrides);
  await phone.runSync();
  expect(await listStoredEntries()).toMatchObject([expected]);
});

test('a photo reaches a second device', async () => {
  const jpeg = await createJpeg();
  const id = await phone.addEntry({ photos: [phone.createPhoto(jpeg)] });

  await syncInOrder(phone, tablet);

  expect(await tablet.loadPhoto(tablet.getEntry(id).photoPaths[0])).toEqual(jpeg);
});

test('a retry after a lost reply leaves one document', async () => {
  await phone.addEntry();
  phone.interceptNetwork = interceptOnce('putRevision', dropReply);

  expect(await phone.runSync()).toBe(false);
  expect(await phone.runSync()).toBe(true);

  expect(await listStoredEntries()).toHaveLength(1);
});

test("acceptance check 11: deleting an entry removes its photo from the server's storage", async () => {
  const id = await phone.addEntry({ photos: [phone.createPhoto(await createJpeg())] });
  const [path] = phone.getEntry(id).photoPaths;
  await phone.runSync();
  expect(await readPhoto(services, client.uid, path)).not.toBeNull();

  await phone.journal.deleteEntry(id);
  await phone.runSync();

  expect(await readPhoto(services, client.uid, path)).toBeNull();
});

test("a deleted entry's document keeps none of its content", async () => {
  const id = await phone.addEntry();
  await phone.runSync();

  await phone.journal.deleteEntry(id);
  await phone.runSync();

  const [tombstone] = await listStoredEntries();
  expect(Object.keys(createEntryFields()).filter((field) => field in tombstone)).toEqual([]);
});

test('a later edit wins against a device whose clock is a day fast', async () => {
  const [id] = await seedEntries(services.firestore, client.uid, 1);
  phone.clockSkewMs = DAY_MS;
  await syncInOrder(phone, tablet);
  await editOneMinuteAgo(phone, id, { notes: 'earlier' });
  await tablet.editEntry(id, { notes: 'later' });

  expect(await phone.runSync()).toBe(true);
  await syncInOrder(tablet, phone);

  expect(phone.getEntry(id).notes).toBe('later');
});

test('the rules stop a push from overwriting a revision that it has not read', async () => {
  const [id] = await seedEntries(services.firestore, client.uid, 1);
  await syncInOrder(phone, tablet);
  await editOneMinuteAgo(phone, id, { notes: 'earlier' });
  await tablet.editEntry(id, { notes: 'later' });
  phone.interceptNetwork = interceptOnce(
    'putRevision',
    runDuringCall(() => tablet.runSync()),
  );

  await phone.runSync();

  expect(await listStoredEntries()).toMatchObject([{ notes: 'later' }]);
});

test('a failed write does not log the entry', async () => {
  const logWarning = jest.spyOn(console, 'warn');
  const otherUsersServer = createJournalServer(client.firestore, 'other-user');

  await expect(otherUsersServer.putRevision(createRevision(), null)).rejects.toThrow();

  expect(logWarning).not.toHaveBeenCalled();
});

test('a pull of three pages misses no document when all share one server timestamp', async () => {
  const batch = services.firestore.batch();
  const syncedAt = new Date();
  for (const id of await seedEntries(services.firestore, client.uid, 450)) {
    batch.update(getEntryCollection().doc(id), { syncedAt });
  }
  await batch.commit();

  await phone.runSync();

  expect(phone.listEntries()).toHaveLength(450);
});

test('a pull after one change reads that change and the document at the cursor', async () => {
  await seedEntries(services.firestore, client.uid, 50);
  await syncInOrder(phone, tablet);
  await phone.addEntry();
  const counts = countNetworkCalls(tablet);

  await syncInOrder(phone, tablet);

  expect(counts).toEqual({ listChanges: 1, pulledDocuments: 2 });
});
