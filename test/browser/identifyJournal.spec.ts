import { getSharedServices } from '@/test/support/emulatorServices';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { launchWithPhoto } from './support/identifySteps';
import { listServerEntries, listUploadPaths } from './support/serverRecords';

test('Save to journal creates a linked entry with its own copy of the photo', async ({ app }) => {
  const user = await launchWithPhoto(app, 'cep');
  await getButton(app, 'Analyse').click();
  await getButton(app, 'Save to journal').click();
  await getButton(app, 'Save').click();
  await expect(app.getText('Saved to your journal')).toBeVisible();

  await expect
    .poll(() => listServerEntries(user))
    .toMatchObject([{ speciesId: 'boletus-edulis', photoPaths: [expect.any(String)] }]);
  const [entry] = await listServerEntries(user);
  const record = await getSharedServices()
    .firestore.doc(`users/${user.uid}/identifications/${entry.identificationId}`)
    .get();
  expect(record.get('status')).toBe('done');
  await expect.poll(() => listUploadPaths(user, 'journal')).toEqual(entry.photoPaths);
  await expect.poll(() => listUploadPaths(user, 'identify')).toEqual([]);
});

test('a find saved offline without a name is analysed from its entry later', async ({ app }) => {
  const user = await launchWithPhoto(app, 'cep');
  await app.goOffline();
  await expect(app.getText("You're offline")).toBeVisible();
  await expect(getButton(app, 'Analyse')).toBeDisabled();
  await getButton(app, 'Save as an unidentified find').click();
  await getButton(app, 'Save').click();
  await getButton(app, 'Open journal').click();

  await app.goOnline();
  await app.page.getByRole('button', { name: /Unidentified find/ }).click();
  await getButton(app, 'Identify from photos').click();
  await getButton(app, 'Analyse').click();
  await getButton(app, 'Save to journal').click();
  await getButton(app, 'Save').click();
  await expect
    .poll(() => listServerEntries(user))
    .toMatchObject([{ speciesId: 'boletus-edulis', identificationId: expect.any(String) }]);

  await app.openMenuItem('Identify');
  await expect(app.page.getByRole('tab', { name: 'Cap, no photo yet' })).toBeVisible();
});

test('a saved entry keeps the red warning of a hidden candidate offline', async ({ app, page }) => {
  await launchWithPhoto(app, 'parasolWithHiddenLepiota');
  await getButton(app, 'Analyse').click();
  await getButton(app, 'Save to journal').click();
  await app.waitForStoredText('queryCache', 'dangerousTaxa');
  await getButton(app, 'Save').click();
  await expect(app.getText('Saved to your journal')).toBeVisible();

  await app.goOffline();
  await app.restart('/journal');
  await page.getByTestId('entry-row').click();

  await expect(page.getByRole('alert')).toContainText(/This could be poisonous.*Lepiota/);
});
