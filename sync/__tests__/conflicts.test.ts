import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/clock';
import { rejectCall } from '@/test/support/journalDevice';
import {
  createScenario,
  dropReply,
  interceptOnce,
  runDuringCall,
  syncInOrder,
} from '@/test/support/journalScenario';

/** Both devices hold one synced entry and its photo. */
async function createSharedEntry() {
  const scenario = await createScenario();
  const { phone, tablet, backend } = scenario;
  const id = await phone.addEntry({ photos: [phone.createPhoto('cap')] });
  await syncInOrder(phone, tablet);
  await tablet.journal.prefetchPhotos();
  backend.advanceTime(HOUR_MS);
  return { ...scenario, id };
}

describe('an entry is deleted offline on one device', () => {
  test('it is gone from both devices and the server after they sync', async () => {
    const { phone, tablet, account, id } = await createSharedEntry();
    await phone.journal.deleteEntry(id);

    await syncInOrder(tablet, phone, tablet, phone);

    expect(phone.listEntries()).toEqual([]);
    expect(tablet.listEntries()).toEqual([]);
    expect(account.listContents()).toEqual([]);
  });

  test('acceptance check 11: its photos are removed everywhere', async () => {
    const { phone, tablet, account, id } = await createSharedEntry();
    await phone.journal.deleteEntry(id);

    await syncInOrder(phone, tablet);

    expect(account.photos.size).toBe(0);
    expect(phone.photoFiles.files.size).toBe(0);
    expect(tablet.photoFiles.files.size).toBe(0);
  });

  test('an earlier edit from the other device does not restore it', async () => {
    const { phone, tablet, account, backend, id } = await createSharedEntry();
    await tablet.editEntry(id, { notes: 'earlier' });
    backend.advanceTime(MINUTE_MS);
    await phone.journal.deleteEntry(id);

    await syncInOrder(phone, tablet);

    expect(tablet.listEntries()).toEqual([]);
    expect(account.listContents()).toEqual([]);
  });

  test('a later edit from the other device restores it with its photos', async () => {
    const { phone, tablet, backend, id } = await createSharedEntry();
    await phone.journal.deleteEntry(id);
    backend.advanceTime(MINUTE_MS);
    await tablet.editEntry(id, { notes: 'later' });

    await syncInOrder(phone, tablet, phone);

    expect(phone.getEntry(id).notes).toBe('later');
    expect(await phone.loadPhotoTexts(id)).toEqual(['cap']);
  });
});

test('the later action wins even when the earlier one syncs last', async () => {
  const { phone, tablet, backend, id } = await createSharedEntry();
  await phone.editEntry(id, { notes: 'earlier' });
  backend.advanceTime(MINUTE_MS);
  await tablet.editEntry(id, { notes: 'later' });

  await syncInOrder(tablet, phone);

  expect(phone.getEntry(id).notes).toBe('later');
});

test('a later edit that lands between the read and the write of a push is kept', async () => {
  const { phone, tablet, account, backend, id } = await createSharedEntry();
  await phone.editEntry(id, { notes: 'earlier' });
  backend.advanceTime(MINUTE_MS);
  await tablet.editEntry(id, { notes: 'later' });
  phone.interceptNetwork = interceptOnce(
    'putRevision',
    runDuringCall(() => tablet.runSync()),
  );

  await syncInOrder(phone, phone);

  expect(account.listContents()).toMatchObject([{ notes: 'later' }]);
});

test('a queued photo is still uploaded after another device edits the entry', async () => {
  const { phone, tablet } = await createScenario();
  const id = await phone.addEntry({ photos: [phone.createPhoto('cap')] });
  phone.interceptNetwork = interceptOnce('put', rejectCall);
  await syncInOrder(phone, tablet);
  await tablet.editEntry(id, { notes: 'edited' });

  await syncInOrder(tablet, phone);

  expect(await tablet.loadPhotoTexts(id)).toEqual(['cap']);
});

describe.each(['first', 'last'])('the losing edit adds a photo and syncs %s', (loserOrder) => {
  async function createConflict(getWinningChanges) {
    const scenario = await createSharedEntry();
    const { phone, tablet, backend, id } = scenario;
    await tablet.editEntry(id, { notes: 'earlier' }, [tablet.createPhoto('stem')]);
    backend.advanceTime(MINUTE_MS);
    await phone.editEntry(id, getWinningChanges(phone));
    if (loserOrder === 'first') await tablet.runSync();
    await syncInOrder(phone, tablet, phone);
    return scenario;
  }

  test("the entry has the winner's text and both photos", async () => {
    const { phone, id } = await createConflict(() => ({ notes: 'later' }));
    expect(phone.getEntry(id).notes).toBe('later');
    expect(await phone.loadPhotoTexts(id)).toEqual(['cap', 'stem']);
  });

  test('a photo that the winner removed stays removed', async () => {
    const { account } = await createConflict(() => ({ photos: [] }));
    expect(account.listPhotoTexts()).toEqual(['stem']);
  });

  test("at the photo limit, the winner's photos are kept", async () => {
    const texts = ['1', '2', '3', '4', '5', '6'];
    const { account } = await createConflict((phone) => ({
      photos: texts.map((text) => phone.createPhoto(text)),
    }));
    expect(account.listPhotoTexts()).toEqual(texts);
  });
});

test('a later deletion also removes the photo that the losing edit added', async () => {
  const { phone, tablet, account, backend, id } = await createSharedEntry();
  await tablet.editEntry(id, {}, [tablet.createPhoto('stem')]);
  backend.advanceTime(MINUTE_MS);
  await phone.journal.deleteEntry(id);

  await syncInOrder(tablet, phone);

  expect(account.photos.size).toBe(0);
});

test('a restored entry gets its photo back from the deleting device, if it still has it', async () => {
  const { phone, tablet, backend } = await createScenario();
  const id = await phone.addEntry({ photos: [phone.createPhoto('cap')] });
  await syncInOrder(phone, tablet);
  await phone.journal.deleteEntry(id);
  phone.interceptNetwork = interceptOnce('remove', dropReply);
  backend.advanceTime(MINUTE_MS);
  await tablet.editEntry(id, { notes: 'later' });

  await syncInOrder(phone, tablet, phone);

  expect(await tablet.loadPhotoTexts(id)).toEqual(['cap']);
});

describe("one device's clock is wrong", () => {
  test('an entry from a device that is a day fast syncs with the true time', async () => {
    const { phone, tablet, backend } = await createScenario();
    phone.clockSkewMs = DAY_MS;
    const id = await phone.addEntry();

    await syncInOrder(phone, tablet);

    expect(Date.parse(tablet.getEntry(id).updatedAt)).toBe(backend.clock.getTime());
  });

  test.each([
    ['the earlier device is a day fast', DAY_MS, 0],
    ['the later device is a day slow', 0, -DAY_MS],
  ])('the later edit wins when %s', async (_description, phoneSkewMs, tabletSkewMs) => {
    const { phone, tablet, backend, id } = await createSharedEntry();
    phone.clockSkewMs = phoneSkewMs;
    tablet.clockSkewMs = tabletSkewMs;
    await phone.editEntry(id, { notes: 'earlier' });
    backend.advanceTime(MINUTE_MS);
    await tablet.editEntry(id, { notes: 'later' });

    await syncInOrder(phone, tablet, phone);

    expect(phone.getEntry(id).notes).toBe('later');
  });

  test('an edit is not dated in the future when the clock is corrected before the sync', async () => {
    const { phone, backend } = await createScenario();
    phone.clockSkewMs = DAY_MS;
    const id = await phone.addEntry();
    phone.clockSkewMs = 0;

    await phone.runSync();

    expect(Date.parse(phone.getEntry(id).updatedAt)).toBe(backend.clock.getTime());
  });

  test('an edit always replaces the revision that it was made on', async () => {
    const { phone, account, id } = await createSharedEntry();
    phone.clockSkewMs = -DAY_MS;
    await phone.editEntry(id, { notes: 'edited' });
    phone.clockSkewMs = 0;

    await phone.runSync();

    expect(account.listContents()).toMatchObject([{ notes: 'edited' }]);
  });
});
