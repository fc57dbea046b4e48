import { getSharedServices } from '@/test/support/emulatorServices';

import { getButton, getField } from './support/controls';
import { expect, test } from './support/fixtures';
import { addSyncedFindWithPhoto, getEntryRow, launchJournal } from './support/journalSteps';
import { getResultsPath } from './support/searchSteps';
import { listServerEntries } from './support/serverRecords';

async function submitDeletion(app, password) {
  await app.openMenuItem('Settings');
  await getButton(app, 'Delete account').click();
  await getField(app, 'Password').fill(password);
  await getButton(app, 'Delete account for good').click();
}

/** The keys of all storage rows and photo files that mention the account. */
function listLocalKeys(page, user) {
  return page.evaluate(async (uid) => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('afterrain-photo-files'));
    const fileKeys = await getResult(
      database.transaction('files').objectStore('files').getAllKeys(),
    );
    return [...fileKeys, ...Object.keys(localStorage)].filter((key) =>
      `${key} ${localStorage.getItem(key)}`.includes(uid),
    );
  }, user.uid);
}

test('deleting the account leaves nothing on the server or the phone', async ({ app, page }) => {
  const user = await launchJournal(app);
  await addSyncedFindWithPhoto(app, 'Bay bolete');
  await app.restart(getResultsPath());
  await app.waitForStoredText('queryCache', user.uid);
  await app.goBack();

  await submitDeletion(app, user.password);

  await expect(app.getText('Your account has been deleted')).toBeVisible();
  await expect.poll(() => listLocalKeys(page, user)).toEqual([]);
  expect(await listServerEntries(user)).toEqual([]);
  expect((await getSharedServices().auth.getUsers([{ uid: user.uid }])).users).toEqual([]);
});

test('a wrong password deletes nothing', async ({ app }) => {
  const user = await launchJournal(app, [{}]);

  await submitDeletion(app, 'not the password');

  await expect(app.getText("That password doesn't match")).toBeVisible();
  expect(await listServerEntries(user)).toHaveLength(1);
});

for (const [description, resumeDeletion] of [
  ['Retry', (app) => getButton(app, 'Retry').click()],
  ['a restart', (app) => app.restart('/journal')],
]) {
  test(`after a lost reply, ${description} erases the phone's copy`, async ({ app, page }) => {
    const user = await launchJournal(app, [{}]);
    await expect(getEntryRow(app, 'Penny bun')).toBeVisible();
    await page.route('**/deleteAccount', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await submitDeletion(app, user.password);
    await expect(app.getText('Retry to finish it')).toBeVisible();

    await resumeDeletion(app);

    await expect.poll(() => listLocalKeys(page, user)).toEqual([]);
  });
}
