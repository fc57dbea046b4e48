import { randomUUID } from 'node:crypto';

import { createSignedInClient } from '@/test/support/emulatorClient';
import { createCarMark, createSavedForest } from '@/test/support/savedForestFactory';

import { confirmDialog, getButton, getField } from './support/controls';
import { expect, test } from './support/fixtures';
import { submitSignIn } from './support/journalSteps';
import {
  createAccountRows,
  getAlertButton,
  getSavedCards,
  stubWeatherCells,
} from './support/savedSteps';

const PLACES = { savedForests: [createSavedForest()], carMark: createCarMark() };

async function expectLocationsShown(app) {
  await expect(getSavedCards(app.page)).toContainText('Spruce Hill');
  await expect(app.getText('Back to your car')).toBeVisible();
}

function listKeysWithLocations(page) {
  return page.evaluate(() =>
    Object.keys(localStorage).filter((key) => localStorage[key].includes('spruce-hill')),
  );
}

test.beforeEach(({ page }) => stubWeatherCells(page));

test("a new account takes over the guest's forests and car mark", async ({ app, page }) => {
  await app.launch('/sign-up', { storage: createAccountRows(PLACES) });
  await getField(app, 'Email').fill(`${randomUUID()}@example.test`);
  await getField(app, 'Password').fill(randomUUID());
  await getButton(app, 'Create account').click();
  await app.openMenuItem('Saved forests');

  await expectLocationsShown(app);
  expect(await listKeysWithLocations(page)).not.toContainEqual(expect.stringContaining('guest'));
});

test("one account's places are not shown to the next", async ({ app, page }) => {
  const [user, nextUser] = await Promise.all([createSignedInClient(), createSignedInClient()]);
  await app.launch('/saved', { user, storage: createAccountRows(PLACES, user) });
  await expectLocationsShown(app);

  await app.openMenuItem('Settings');
  await getButton(app, 'Sign out').click();
  await confirmDialog(app, 'Sign out');
  await getButton(app, 'Sign in').click();
  await submitSignIn(app, nextUser);
  await app.openMenuItem('Saved forests');

  await expect(app.getText('No saved forests yet')).toBeVisible();
  await expect(app.getText(/Back to your car|Saved before you signed in/)).toBeHidden();
  await expect(getAlertButton(page)).toHaveAccessibleName('Alerts');
});
