import { createJpeg } from '@/test/support/jpegFactory';

import { confirmDialog, getButton, getField } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  addFind,
  addSyncedFindWithPhoto,
  expectLoadedImage,
  getEntryRow,
  launchJournal,
  startFind,
} from './support/journalSteps';
import { listServerEntries, listUploadPaths } from './support/serverRecords';

test('acceptance check 8: a find is listed with its thumbnail after a restart', async ({ app }) => {
  await launchJournal(app);
  await expect(app.getText('No finds yet')).toBeVisible();
  await startFind(app, 'Bay bolete', await createJpeg());
  await getField(app, 'Date and time').fill('2026-01-15T10:30');
  await getButton(app, 'Save').click();
  await expect(getEntryRow(app, 'Bay bolete')).toBeVisible();

  await app.restart('/journal');

  await expect(getEntryRow(app, 'Bay bolete')).toContainText('15 Jan 2026, 10:30');
  await expectLoadedImage(getEntryRow(app, 'Bay bolete'));
});

test('acceptance check 9: a future date blocks Save with an error', async ({ app }) => {
  await launchJournal(app, [{}]);
  await getEntryRow(app, 'Penny bun').click();

  await getField(app, 'Date and time').fill('2099-01-01T10:00');
  await getButton(app, 'Save').click();

  await expect(app.getText("The date can't be in the future.")).toBeVisible();
  await app.goBack();
  await expect(getEntryRow(app, 'Penny bun')).toContainText('3 Oct 2026');
});

test('acceptance check 10: an offline find is local, and synced after reconnecting', async ({
  app,
}) => {
  const user = await launchJournal(app);
  await expect(app.getText('No finds yet')).toBeVisible();
  await app.goOffline();

  await addFind(app, 'Bay bolete');
  await expect(getEntryRow(app, 'Bay bolete')).toContainText('On this phone only');
  await app.goOnline();

  await expect(getEntryRow(app, 'Bay bolete')).toContainText('Synced');
  expect(await listServerEntries(user)).toMatchObject([{ speciesText: 'Bay bolete' }]);
});

test('acceptance check 11: deleting a find removes it and its stored photos', async ({ app }) => {
  const user = await launchJournal(app);
  await addSyncedFindWithPhoto(app, 'Bay bolete');
  expect(await listUploadPaths(user, 'journal')).toHaveLength(1);

  await getEntryRow(app, 'Bay bolete').click();
  await getButton(app, 'Delete').click();
  await confirmDialog(app, 'Delete find');

  await expect(app.getText('No finds yet')).toBeVisible();
  await expect.poll(() => listUploadPaths(user, 'journal')).toEqual([]);
});

test('a find edited in another place and time zone keeps its location and time', async ({
  app,
}) => {
  const find = {
    foundAt: '2026-10-03T21:25:10.000Z',
    utcOffsetMinutes: -300,
    lat: 44.9,
    lon: -93.2,
  };
  const user = await launchJournal(app, [find]);
  await expect(getEntryRow(app, 'Penny bun')).toContainText('16:25');
  await getEntryRow(app, 'Penny bun').click();
  await expect(getField(app, 'Date and time')).toHaveValue('2026-10-03T16:25');

  await getField(app, 'Notes').fill('Edited at home');
  await getButton(app, 'Save').click();

  await expect
    .poll(() => listServerEntries(user))
    .toMatchObject([{ ...find, notes: 'Edited at home' }]);
});

test('a late GPS fix does not move a placed pin', async ({ app, page }) => {
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = (onSuccess) => (window.resolvePosition = onSuccess);
  });
  const user = await launchJournal(app);
  await startFind(app, 'Bay bolete');
  await getButton(app, 'Drop a pin').click();
  await page.getByLabel('Map for placing a pin').click();
  await getButton(app, 'Use this pin').click();
  const pinLatitude = parseFloat(await app.getText(/^\d+\.\d{4}, /).textContent());

  await page.evaluate(() => window.resolvePosition({ coords: { latitude: 10, longitude: 10 } }));
  await getButton(app, 'Save').click();

  await expect
    .poll(() => listServerEntries(user))
    .toMatchObject([{ lat: expect.closeTo(pinLatitude, 3) }]);
});

test('full storage gives a message, and the same form saves once there is space', async ({
  app,
  page,
}) => {
  await launchJournal(app);
  await startFind(app, 'Bay bolete', await createJpeg());
  await page.evaluate(() => {
    window.originalSetItem = Storage.prototype.setItem;
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });

  await getButton(app, 'Save').click();
  await expect(app.getText("Your phone's storage may be full")).toBeVisible();
  await page.evaluate(() => void (Storage.prototype.setItem = window.originalSetItem));
  await getButton(app, 'Save').click();

  await expectLoadedImage(getEntryRow(app, 'Bay bolete'));
});

test('a draft with a photo survives a restart and a prefilled form', async ({ app }) => {
  const user = await launchJournal(app);
  await startFind(app, 'Grey with a ring', await createJpeg());
  await app.waitForStoredText(`account/${user.uid}/entryDrafts`, '.jpg');

  await app.restart('/entry/new?speciesText=Prefilled');
  await getButton(app, 'Save').click();
  await expect.poll(() => listServerEntries(user)).toHaveLength(1);
  await app.restart('/journal');
  await app.page.getByRole('button', { name: 'Unfinished find' }).click();

  await expect(getField(app, 'Species')).toHaveValue('Grey with a ring');
  await expectLoadedImage(getButton(app, 'Photo 1'));
});
