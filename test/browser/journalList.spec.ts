import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { serializeRow } from '@/domain/journal/journalRow';
import { createSignedInClient } from '@/test/support/emulatorClient';
import { createRevision } from '@/test/support/entryFactory';

import { getButton, getField } from './support/controls';
import { expect, test } from './support/fixtures';
import { setLocation } from './support/geolocation';
import {
  addSyncedFindWithPhoto,
  expectLoadedImage,
  getEntryRow,
  launchJournal,
  startFind,
} from './support/journalSteps';
import { getResultsPath, SEARCH_CALL } from './support/searchSteps';

const MOREL = {
  speciesId: null,
  speciesText: 'Morel',
  foundAt: '2025-04-20T08:00:00.000Z',
  lat: 49.9,
  notes: '=by the ash',
};

test('a second phone shows the photo and keeps it offline', async ({ app, secondApp }) => {
  const user = await launchJournal(app);
  await addSyncedFindWithPhoto(app, 'Bay bolete');
  await secondApp.launch('/journal', { user });
  await expectLoadedImage(getEntryRow(secondApp, 'Bay bolete'));

  await secondApp.goOffline();
  await secondApp.restart('/journal');

  await expectLoadedImage(getEntryRow(secondApp, 'Bay bolete'));
});

test('a corrupt row is reported, and the other finds open', async ({ app, page }) => {
  const user = await launchJournal(app, [MOREL]);
  const rowKey = `account/${user.uid}/journal/entries/${randomUUID()}`;
  await page.evaluate((key) => localStorage.setItem(key, '{"version":1,"conte'), rowKey);

  await app.restart('/journal');

  await expect(app.getText('1 find on this phone is damaged')).toBeVisible();
  await getEntryRow(app, 'Morel').click();
  await expect(getField(app, 'Notes')).toHaveValue(MOREL.notes);
});

test('a search narrows the list and the export', async ({ app, page }) => {
  await launchJournal(app, [{}, MOREL]);
  await page.getByRole('searchbox').fill('ASH ');
  await expect(app.getText('1 of 2 finds')).toBeVisible();

  await getButton(app, 'Export finds').click();
  const download = page.waitForEvent('download');
  await getButton(app, 'Share CSV').click();

  const [, ...rows] = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
  expect(rows).toEqual([expect.stringContaining(`"'=by the ash"`)]);
});

test('the summary counts the finds of the filtered year', async ({ app, page }) => {
  await launchJournal(app, [{}, {}, MOREL]);
  await page.getByRole('tab', { name: 'Summary' }).click();
  await expect(page.getByRole('img', { name: 'April: 1 find' })).toBeVisible();

  await getButton(app, 'Filter finds').click();
  await page.getByRole('radio', { name: '2026' }).click();
  await getButton(app, 'Show 2 finds').click();

  await expect(app.getText('2 finds · 6 mushrooms')).toBeVisible();
  await expect(page.getByRole('img', { name: 'April: 1 find' })).toBeHidden();
});

test('a map marker shows the finds at its place', async ({ app, page }) => {
  await launchJournal(app, [{}, {}, MOREL]);
  await page.getByRole('tab', { name: 'Map' }).click();

  await getButton(app, '2 finds').click();

  await expect(getEntryRow(app, 'Morel')).toHaveCount(0);
  await expect(getEntryRow(app, 'Penny bun')).toHaveCount(2);
});

test('offline, a find links to its suggested forest, which lists the find', async ({
  app,
  page,
}) => {
  const searchResponse = page.waitForResponse(SEARCH_CALL, { timeout: 0 });
  await app.launch(getResultsPath(), { user: await createSignedInClient() });
  const forest = (await (await searchResponse).json()).result.forests.find(({ name }) => name);
  await app.waitForStoredText('queryCache', forest.id);
  await setLocation(page, forest.centroid);
  await app.goOffline();
  await app.restart('/journal');

  await startFind(app, 'Bay bolete');
  await getButton(app, forest.name).click();
  await getButton(app, 'Save').click();
  await getEntryRow(app, 'Bay bolete').click();
  await getButton(app, 'View forest').click();

  await expect(app.getText('Your finds here (1)')).toBeVisible();
  await getEntryRow(app, 'Bay bolete').click();
  await expect(getField(app, 'Forest')).toHaveValue(forest.name);
  await expect(page.getByLabel('Forest', { exact: true })).toHaveCount(1);
});

test('scrolling a journal of 5,000 finds keeps under 100 rows mounted', async ({ app, page }) => {
  const user = await createSignedInClient();
  const rows = Array.from({ length: 5000 }, (_, index) => {
    const revision = createRevision({
      speciesText: `Find ${index}.`,
      foundAt: new Date(Date.UTC(2026, 9, -index)).toISOString(),
    });
    const row = {
      ...revision,
      deviceTimeMs: null,
      isPushed: true,
      pendingUploads: [],
      pendingRemovals: [],
    };
    return [`account/${user.uid}/journal/entries/${row.id}`, serializeRow(row)];
  });
  await app.launch('/journal', { user, storage: Object.fromEntries(rows) });
  const mountedRows = page.getByTestId('entry-row');

  await expect(async () => {
    await mountedRows.last().evaluate((row) => row.scrollIntoView());
    expect(await getEntryRow(app, 'Find 120.').count()).toBe(1);
  }).toPass({ intervals: [100] });

  expect(await mountedRows.count()).toBeLessThan(100);
});
