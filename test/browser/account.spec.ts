import { randomUUID } from 'node:crypto';

import { DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from '@/dev/endpoints';
import { createSignedInClient } from '@/test/support/emulatorClient';

import { confirmDialog, getButton, getField } from './support/controls';
import { expect, test } from './support/fixtures';
import { addFind, getEntryRow, launchJournal, submitSignIn } from './support/journalSteps';
import { listServerEntries } from './support/serverRecords';

const AUTH_URL = `http://${LOOPBACK_HOST}:${DEV_PORTS.auth}`;

function stallAuthRequests(page) {
  return page.route(`${AUTH_URL}/**`, () => {});
}

async function signInFromOpenMenu(app, user) {
  await app.page.getByRole('button', { name: 'Tap to sign in' }).click();
  await submitSignIn(app, user);
}

test('a guest registers from the journal and lands back in it', async ({ app }) => {
  await app.launch('/journal');
  await getButton(app, 'Sign in').click();
  await getField(app, 'Email').fill(` User-${randomUUID()}@Example. com `);
  await getButton(app, 'Create an account').click();

  await expect(getButton(app, 'Create account')).toBeVisible();
  await getField(app, 'Password').fill(randomUUID());
  await getButton(app, 'Create account').click();

  await expect(app.getText('No finds yet')).toBeVisible();
});

test('a refused sign-in shows the reason', async ({ app }) => {
  const { email } = await createSignedInClient();
  await app.launch('/sign-in');

  await submitSignIn(app, { email, password: 'not the password' });

  await expect(app.getText("That password doesn't match")).toBeVisible();
});

test('an unreachable sign-in service shows the offline message', async ({ app, page }) => {
  await page.route(`${AUTH_URL}/**`, (route) => route.abort());
  await app.launch('/sign-in');

  await submitSignIn(app, { email: 'user@example.com', password: 'any password' });

  await expect(app.getText("You're offline")).toBeVisible();
});

test('a slow sign-in shows a spinner, times out after 15 s and can be retried', async ({
  app,
  page,
}) => {
  const user = await createSignedInClient();
  await page.clock.install();
  await stallAuthRequests(page);
  await app.launch('/settings');
  await getButton(app, 'Sign in').click();
  await submitSignIn(app, user);
  await expect(getButton(app, 'Sign in')).toHaveAttribute('aria-busy', 'true');

  await page.clock.fastForward(15_000);
  await expect(app.getText('It took too long')).toBeVisible();
  await page.route(`${AUTH_URL}/**`, (route) => route.continue());
  await getButton(app, 'Retry').click();

  await expect(app.getText('Signed in as')).toBeVisible();
});

test('a forgotten password sends a reset link', async ({ app, request }) => {
  const { email } = await createSignedInClient();
  await app.launch('/sign-in');
  await getField(app, 'Email').fill(email);

  await getButton(app, 'Forgot your password?').click();
  await getButton(app, 'Send link').click();

  await expect(app.getText('Check your inbox')).toBeVisible();
  const response = await request.get(`${AUTH_URL}/emulator/v1/projects/${DEV_PROJECT_ID}/oobCodes`);
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

test.describe('after a restart on a hanging network', () => {
  test.beforeEach(async ({ app, page }) => {
    await launchJournal(app, [{}]);
    await expect(getEntryRow(app, 'Penny bun')).toBeVisible();
    await stallAuthRequests(page);
    await app.restart('/journal');
  });

  test('a find can be added without waiting for Firebase', async ({ app }) => {
    await expect(getEntryRow(app, 'Penny bun')).toBeVisible();
    await addFind(app, 'Bay bolete');
    await expect(getEntryRow(app, 'Bay bolete')).toContainText('On this phone only');
  });

  test('a sign-out survives the next restart', async ({ app, page }) => {
    await app.openMenuItem('Sign out');
    await confirmDialog(app, 'Sign out');
    await app.waitForStoredText('session:v1', '"isSignOutPending":true');

    await page.route(`${AUTH_URL}/**`, (route) => route.continue());
    await app.restart('/journal');

    await app.waitForStoredText('session:v1', '"isSignOutPending":false');
    await expect(app.getText('Sign in to keep a journal')).toBeVisible();
  });
});

test('unsynced finds are kept at sign-out, hidden from the next account, and sync later', async ({
  app,
}) => {
  const nextUser = await createSignedInClient();
  const owner = await launchJournal(app);
  await expect(app.getText('No finds yet')).toBeVisible();
  await app.goOffline();
  await addFind(app, 'Bay bolete');
  await addFind(app, 'Parasol');
  await app.openMenuItem('Sign out');
  await expect(app.getText("2 finds haven't synced yet")).toBeVisible();
  await confirmDialog(app, 'Sign out');
  await expect(app.getText('Tap to sign in')).toBeVisible();
  await app.goOnline();

  await signInFromOpenMenu(app, nextUser);
  await expect(app.getText('No finds yet')).toBeVisible();
  expect(await listServerEntries(owner)).toEqual([]);
  await app.openMenuItem('Sign out');
  await confirmDialog(app, 'Sign out');

  await signInFromOpenMenu(app, owner);
  await expect.poll(() => listServerEntries(owner)).toHaveLength(2);
  expect(await listServerEntries(nextUser)).toEqual([]);
});

test('units and language survive a restart', async ({ app, page }) => {
  await app.launch('/settings');
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await app.waitForStoredText('settings', '"de"');

  await app.restart('/settings');

  await expect(app.getText('Meilen, Acres, Zoll und °F')).toBeVisible();
});
