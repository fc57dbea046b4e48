import { JournalStorageError } from '@/domain/journal/errors';
import { MINUTE_MS } from '@/domain/time/clock';
import { createEntryInput } from '@/test/support/entryFactory';
import { rejectCall } from '@/test/support/journalDevice';
import {
  createScenario,
  interceptOnce,
  runDuringCall,
  syncInOrder,
} from '@/test/support/journalScenario';

function corruptRow(device, id, transformJson = (json) => json.slice(0, 40)) {
  const key = [...device.storage.values.keys()].find((candidate) => candidate.endsWith(id));
  device.storage.values.set(key, transformJson(device.storage.values.get(key)));
  return device.restartApp();
}

test('acceptance check 8: an entry and its photo survive a restart', async () => {
  const { phone } = await createScenario();
  const id = await phone.addEntry({ photos: [phone.createPhoto('cap')] });

  await phone.restartApp();

  expect(await phone.loadPhotoTexts(id)).toEqual(['cap']);
});

test('a journal larger than one storage read opens with every entry', async () => {
  const { phone } = await createScenario();
  for (let index = 0; index < 450; index += 1) await phone.addEntry();

  await phone.restartApp();

  expect(phone.listEntries()).toHaveLength(450);
});

test('entries are listed newest find first', async () => {
  const { phone } = await createScenario();
  const middleId = await phone.addEntry({ foundAt: '2026-09-15T10:00:00.000Z' });
  const newestId = await phone.addEntry({ foundAt: '2026-10-01T10:00:00.000Z' });
  const oldestId = await phone.addEntry({ foundAt: '2025-10-20T10:00:00.000Z' });

  expect(phone.listEntries().map((entry) => entry.id)).toEqual([newestId, middleId, oldestId]);
});

test('saving the same input twice at once makes one entry with one photo', async () => {
  const { phone, account } = await createScenario();
  const input = createEntryInput({ photos: [phone.createPhoto('cap')] });

  await Promise.all([phone.journal.saveEntry(input), phone.journal.saveEntry(input)]);
  await phone.runSync();

  expect(phone.listEntries()).toHaveLength(1);
  expect(account.listPhotoTexts()).toEqual(['cap']);
});

test('a form saved after another device deleted the entry restores its text', async () => {
  const { phone, tablet } = await createScenario();
  const id = await phone.addEntry({ photos: [phone.createPhoto('cap')] });
  const [path] = phone.getEntry(id).photoPaths;
  await syncInOrder(phone, tablet);
  await tablet.journal.deleteEntry(id);
  await syncInOrder(tablet, phone);

  await phone.addEntry({ id, notes: 'edited', photos: [{ kind: 'saved', path }] });

  expect(phone.getEntry(id)).toMatchObject({ notes: 'edited', photoPaths: [] });
});

test.each([
  ['id', { id: 'not-a-uuid' }],
  ['photos', { photos: Array(7).fill({ kind: 'file', key: 'drafts/cap.jpg' }) }],
  ['quantity', { quantity: NaN }],
  ['notes', { notes: 'n'.repeat(2001) }],
  ['foundAt', { foundAt: '2026-13-45T00:00:00.000Z' }],
  ['lon', { lon: null }],
])('an input with an invalid %s is refused by name', async (field, overrides) => {
  const { phone } = await createScenario();

  await expect(phone.addEntry(overrides)).rejects.toMatchObject({
    name: 'InvalidEntryError',
    field,
  });

  expect(phone.storage.values.size).toBe(0);
});

describe('the document directory moves and the picked files are removed', () => {
  async function createMovedDirectory() {
    const scenario = await createScenario();
    const { phone } = scenario;
    const id = await phone.addEntry({ photos: [phone.createPhoto('cap')] });
    phone.photoFiles.rootUri = 'file:///moved-documents/';
    phone.photoFiles.draftFiles.clear();
    await phone.restartApp();
    return { ...scenario, id };
  }

  test('a queued photo still shows offline', async () => {
    const { phone, id } = await createMovedDirectory();
    phone.interceptNetwork = rejectCall;
    expect(await phone.loadPhotoTexts(id)).toEqual(['cap']);
  });

  test('a queued photo still uploads', async () => {
    const { phone, account } = await createMovedDirectory();
    await phone.runSync();
    expect(account.listPhotoTexts()).toEqual(['cap']);
  });
});

describe.each(['storage', 'photoFiles'])('%s is full', (component) => {
  test('a failed edit leaves the entry and its files as they were', async () => {
    const { phone } = await createScenario();
    const id = await phone.addEntry({ notes: 'saved', photos: [phone.createPhoto('cap')] });
    phone[component].isFull = true;

    const edit = phone.editEntry(id, { notes: 'unsaved' }, [phone.createPhoto('stem')]);

    await expect(edit).rejects.toThrow(JournalStorageError);
    expect(phone.getEntry(id).notes).toBe('saved');
    expect([...phone.photoFiles.files.values()].map(String)).toEqual(['cap']);
  });

  test('the same input saves once there is space', async () => {
    const { phone } = await createScenario();
    const input = createEntryInput({ photos: [phone.createPhoto('cap')] });
    phone[component].isFull = true;
    await expect(phone.journal.saveEntry(input)).rejects.toThrow(JournalStorageError);

    phone[component].isFull = false;
    await phone.journal.saveEntry(input);

    expect(await phone.loadPhotoTexts(input.id)).toEqual(['cap']);
  });
});

describe('one row is corrupt', () => {
  test.each([
    ['truncated JSON', (json) => json.slice(0, 40)],
    ['null', () => 'null'],
    ['a field of the wrong type', (json) => json.replace('"quantity":3', '"quantity":"3"')],
    ['an unknown version', (json) => json.replace('"version":1', '"version":2')],
  ])('with %s, it is counted and the other entries open', async (_description, transformJson) => {
    const { phone } = await createScenario();
    const intactId = await phone.addEntry();

    await corruptRow(phone, await phone.addEntry(), transformJson);

    expect(phone.journal.getContents()).toMatchObject({
      entries: [{ id: intactId }],
      corruptRowCount: 1,
    });
  });

  async function createSyncedCorruptRow() {
    const scenario = await createScenario();
    const { phone, backend } = scenario;
    const id = await phone.addEntry({ notes: 'on the server' });
    await phone.runSync();
    // A later entry moves the cursor past the first.
    backend.advanceTime(MINUTE_MS);
    await phone.addEntry();
    await phone.runSync();
    await corruptRow(phone, id);
    return { ...scenario, id };
  }

  test('the next sync restores it from the server', async () => {
    const { phone, id } = await createSyncedCorruptRow();

    await phone.runSync();

    expect(phone.getEntry(id).notes).toBe('on the server');
    expect(phone.journal.getContents().corruptRowCount).toBe(0);
  });

  test('it is restored even when it was discarded before the sync', async () => {
    const { phone, id } = await createSyncedCorruptRow();
    await phone.journal.discardCorruptRows();

    await phone.runSync();

    expect(phone.getEntry(id).notes).toBe('on the server');
  });

  test('it is restored even when it was discarded during a pull', async () => {
    const { phone, tablet, backend, id } = await createSyncedCorruptRow();
    backend.advanceTime(MINUTE_MS);
    await tablet.addEntry();
    const discardRows = runDuringCall(() => phone.journal.discardCorruptRows());
    phone.interceptNetwork = interceptOnce('listChanges', discardRows);

    await syncInOrder(tablet, phone, phone);

    expect(phone.getEntry(id).notes).toBe('on the server');
  });

  test('a photo that it had queued is still uploaded', async () => {
    const { phone, account } = await createScenario();
    const id = await phone.addEntry({ photos: [phone.createPhoto('cap')] });
    phone.interceptNetwork = interceptOnce('put', rejectCall);
    await phone.runSync();
    await corruptRow(phone, id);

    await phone.runSync();

    expect(account.listPhotoTexts()).toEqual(['cap']);
  });

  test('without a server copy it stays in storage until it is discarded', async () => {
    const { phone } = await createScenario();
    await corruptRow(phone, await phone.addEntry());

    await phone.runSync();
    expect(phone.storage.values.size).toBe(1);
    await phone.journal.discardCorruptRows();
    expect(phone.storage.values.size).toBe(0);
  });
});
