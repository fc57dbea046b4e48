import { JournalClosedError } from '@/domain/journal/errors';
import {
  createScenario,
  interceptOnce,
  OWNER_ID,
  runDuringCall,
} from '@/test/support/journalScenario';

const NEXT_USER_ID = 'next-user';

async function createUnsyncedFinds() {
  const scenario = await createScenario();
  const { phone, backend } = scenario;
  await phone.addEntry({ photos: [phone.createPhoto('cap'), phone.createPhoto('gills')] });
  await phone.addEntry({ photos: [phone.createPhoto('stem')] });
  return { ...scenario, nextAccount: backend.getAccount(NEXT_USER_ID) };
}

describe('signing out with two unsynced finds', () => {
  test('both are counted for the warning', async () => {
    const { phone } = await createUnsyncedFinds();
    expect(phone.journal.getContents().unsyncedCount).toBe(2);
  });

  test('the next account neither shows nor uploads them', async () => {
    const { phone, nextAccount } = await createUnsyncedFinds();

    await phone.signIn(NEXT_USER_ID);
    await phone.runSync();

    expect(phone.listEntries()).toEqual([]);
    expect(nextAccount.listContents()).toEqual([]);
    expect(nextAccount.photos.size).toBe(0);
  });

  test('they sync when their owner returns', async () => {
    const { phone, account } = await createUnsyncedFinds();
    await phone.signIn(NEXT_USER_ID);

    await phone.signIn(OWNER_ID);
    await phone.runSync();

    expect(account.listContents()).toHaveLength(2);
    expect(account.listPhotoTexts()).toEqual(['cap', 'gills', 'stem']);
  });
});

describe('the account changes before the journal is closed', () => {
  test.each([
    ['an upload', 'interceptNetwork', 'put'],
    ['the file read before an upload', 'interceptDisk', 'readBytes'],
  ])('a switch during %s sends nothing to the next account', async (_step, channel, method) => {
    const { phone, nextAccount } = await createUnsyncedFinds();
    const switchAccount = () => (phone.signedInUserId = NEXT_USER_ID);
    phone[channel] = interceptOnce(method, runDuringCall(switchAccount));

    expect(await phone.runSync()).toBe(false);

    expect(nextAccount.photos.size).toBe(0);
  });
});

describe('a closed journal', () => {
  test('refuses a save', async () => {
    const { phone } = await createScenario();
    await phone.journal.close();
    await expect(phone.addEntry()).rejects.toThrow(JournalClosedError);
  });

  test('stores nothing from a pull that was in flight', async () => {
    const { phone, tablet } = await createUnsyncedFinds();
    await phone.runSync();
    tablet.interceptNetwork = runDuringCall(() => tablet.journal.close());

    await tablet.runSync();

    expect(tablet.storage.values.size).toBe(0);
  });

  test('stores nothing from a photo download that was in flight', async () => {
    const { phone, tablet } = await createUnsyncedFinds();
    await phone.runSync();
    await tablet.runSync();
    tablet.interceptNetwork = runDuringCall(() => tablet.journal.close());

    await tablet.journal.prefetchPhotos();

    expect(tablet.photoFiles.files.size).toBe(0);
  });
});
