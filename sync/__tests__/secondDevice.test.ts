import moment from 'moment';

import { METERED_ENTRY_COUNT, MIN_FREE_BYTES } from '@/sync/photoPrefetch';
import { rejectCall } from '@/test/support/journalDevice';
import { countNetworkCalls, createScenario, syncInOrder } from '@/test/support/journalScenario';

async function createPulledEntry() {
  const scenario = await createScenario();
  const { phone, tablet } = scenario;
  const id = await phone.addEntry({
    photos: [phone.createPhoto('cap'), phone.createPhoto('stem')],
  });
  await syncInOrder(phone, tablet);
  return { ...scenario, id };
}

test('a find at 16:25 at UTC-5 reads 16:25 on another device', async () => {
  const { phone, tablet } = await createScenario();
  const id = await phone.addEntry({ foundAt: '2026-10-03T21:25:00.000Z', utcOffsetMinutes: -300 });

  await syncInOrder(phone, tablet);

  const { foundAt, utcOffsetMinutes } = tablet.getEntry(id);
  expect(moment(foundAt).utcOffset(utcOffsetMinutes).format('HH:mm')).toBe('16:25');
});

test('photos that were shown once stay available offline after a restart', async () => {
  const { tablet, id } = await createPulledEntry();
  await tablet.loadPhotoTexts(id);

  tablet.interceptNetwork = rejectCall;
  await tablet.restartApp();

  expect(await tablet.loadPhotoTexts(id)).toEqual(['cap', 'stem']);
});

test('an automatic sync downloads recent photos, even on a metered connection', async () => {
  const { tablet, id } = await createPulledEntry();
  tablet.isMetered = true;

  tablet.journal.setSyncEnabled(true);
  await new Promise(setImmediate);

  tablet.interceptNetwork = rejectCall;
  expect(await tablet.loadPhotoTexts(id)).toEqual(['cap', 'stem']);
});

test.each([
  ['are prefetched on an unmetered connection', false, ['cap', 'stem']],
  ['are not prefetched on a metered connection', true, []],
])('photos of older entries %s', async (_description, isMetered, expectedTexts) => {
  const { tablet } = await createPulledEntry();
  tablet.isMetered = isMetered;
  for (let index = 0; index < METERED_ENTRY_COUNT; index += 1) {
    await tablet.addEntry({ foundAt: '2026-10-06T10:00:00.000Z' });
  }

  await tablet.journal.prefetchPhotos();

  expect([...tablet.photoFiles.files.values()].map(String)).toEqual(expectedTexts);
});

test('the prefetch leaves free storage for new entries', async () => {
  const { tablet } = await createPulledEntry();
  tablet.photoFiles.freeByteCount = MIN_FREE_BYTES - 1;

  await tablet.journal.prefetchPhotos();

  expect(tablet.photoFiles.files.size).toBe(0);
});

test('a repeated prefetch does not check downloaded photos again', async () => {
  const { tablet } = await createPulledEntry();
  await tablet.journal.prefetchPhotos();
  tablet.interceptDisk = jest.fn(rejectCall);

  await tablet.journal.prefetchPhotos();

  expect(tablet.interceptDisk).not.toHaveBeenCalled();
});

test('the prefetch continues past a photo that is not on the server', async () => {
  const { tablet, account, id } = await createPulledEntry();
  account.photos.delete(tablet.getEntry(id).photoPaths[0]);

  await tablet.journal.prefetchPhotos();

  expect([...tablet.photoFiles.files.values()].map(String)).toEqual(['stem']);
});

test('the prefetch stops at a network failure', async () => {
  const { tablet } = await createPulledEntry();
  tablet.interceptNetwork = jest.fn(rejectCall);

  await tablet.journal.prefetchPhotos();

  expect(tablet.interceptNetwork).toHaveBeenCalledTimes(1);
});

test('concurrent requests for a photo share one download', async () => {
  const { tablet, id } = await createPulledEntry();
  const [path] = tablet.getEntry(id).photoPaths;
  const counts = countNetworkCalls(tablet);

  await Promise.all([tablet.loadPhoto(path), tablet.loadPhoto(path)]);

  expect(counts.url).toBe(1);
});

test('an aborted request downloads nothing', async () => {
  const { tablet, id } = await createPulledEntry();
  const [path] = tablet.getEntry(id).photoPaths;

  await expect(tablet.journal.loadPhotoUri(path, AbortSignal.abort())).rejects.toThrow('aborted');

  expect(tablet.photoFiles.files.size).toBe(0);
});

test('a photo removed from an entry is removed from the server and the other device', async () => {
  const { phone, tablet, account, id } = await createPulledEntry();
  await tablet.loadPhotoTexts(id);
  const [, stemPath] = phone.getEntry(id).photoPaths;

  await phone.editEntry(id, { photos: [{ kind: 'saved', path: stemPath }] });
  await syncInOrder(phone, tablet);

  expect(account.listPhotoTexts()).toEqual(['stem']);
  expect([...tablet.photoFiles.files.values()].map(String)).toEqual(['stem']);
});

test('an unchanged entry keeps its object identity across a sync', async () => {
  const { phone, tablet, id } = await createPulledEntry();
  const entryBefore = tablet.getEntry(id);

  await phone.addEntry();
  await syncInOrder(phone, tablet);

  expect(tablet.getEntry(id)).toBe(entryBefore);
});
