import { SAMPLE_ORIGIN } from '@/dev/forests/sampleArea';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@/domain/time/clock';
import { createSignedInClient } from '@/test/support/emulatorClient';

import { expect, test } from './support/fixtures';
import { setLocation } from './support/geolocation';
import { findForests, getForestRows, getResultsPath, SEARCH_CALL } from './support/searchSteps';

const getRecentSearch = (page) => page.getByRole('button', { name: /^Cep.*Updated/ });

async function launchAndCacheSearch(app, launchOptions?) {
  await app.page.clock.install();
  await app.launch(getResultsPath(), launchOptions);
  await app.waitForStoredText('queryCache', 'weatherCells');
  return getForestRows(app.page).textContent();
}

test('a search opens from Home with its scores after nine days offline', async ({ app, page }) => {
  const expectedRow = await launchAndCacheSearch(app);
  await app.goOffline();
  await page.clock.fastForward(9 * DAY_MS);

  await app.restart();
  await getRecentSearch(page).click();

  await expect(getForestRows(page)).toHaveText(expectedRow);
  await expect(app.getText(/^Updated 7 Oct, \d\d:\d\d$/)).toBeVisible();
});

test("a cached search's forest and its weather open after an offline restart", async ({
  app,
  page,
}) => {
  await launchAndCacheSearch(app);
  await app.goOffline();
  await app.restart(getResultsPath());

  await getForestRows(page).click();
  await expect(page.getByRole('group', { name: 'Rain' })).toContainText('/35');
  await page.getByRole('button', { name: 'Weather here' }).click();

  await expect(page.getByRole('list', { name: '7-day forecast' })).toBeVisible();
});

test('a search survives a failed refresh followed by a restart', async ({ app, page }) => {
  const expectedRow = await launchAndCacheSearch(app);
  await page.route(SEARCH_CALL, (route) => route.abort());
  await page.clock.fastForward(HOUR_MS);
  await app.restart(getResultsPath());
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();

  await app.goOffline();
  await app.restart(getResultsPath());

  await expect(getForestRows(page)).toHaveText(expectedRow);
});

test('a slow search from 100 m away stops at 30 s with the cached result and Retry', async ({
  app,
  page,
}) => {
  const expectedRow = await launchAndCacheSearch(app, { settings: { lastRadiusKm: 10 } });
  await page.route(SEARCH_CALL, () => {});
  await page.clock.fastForward(HOUR_MS);
  await setLocation(page, { ...SAMPLE_ORIGIN, lat: SAMPLE_ORIGIN.lat + 0.001 });
  await app.restart();
  await findForests(page);
  await expect(app.getText('Updating the scores…')).toBeVisible();

  await page.clock.fastForward(30 * SECOND_MS);

  await expect(page.getByRole('button', { name: 'Retry' })).toBeEnabled();
  await expect(getForestRows(page)).toHaveText(expectedRow);
});

test('Find forests is disabled while offline and recovers by itself', async ({ app, page }) => {
  const findButton = page.getByRole('button', { name: 'Find forests' });
  await app.launch();
  await expect(findButton).toBeEnabled();

  await app.goOffline();
  await expect(app.getText("You're offline")).toBeVisible();
  await expect(findButton).toBeDisabled();

  await app.goOnline();
  await expect(findButton).toBeEnabled();
});

test("an account's searches are hidden after sign-out", async ({ app, page }) => {
  await launchAndCacheSearch(app, { user: await createSignedInClient() });
  await app.restart();
  await expect(getRecentSearch(page)).toBeVisible();

  await app.openMenuItem('Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('Recent searches')).toHaveCount(0);
});
