import { seedSearchArea } from '@/test/support/searchArea';
import { createColumn } from '@/test/support/weatherFactory';

import { expect, test } from './support/fixtures';
import { findForests, getForestRows, getResultsPath, openListTab } from './support/searchSteps';

/** The cep scores 65 without rain. 80 mm forecast for Friday raises that to 100 from Saturday. */
const RAIN_ON_FRIDAY = { precipMm: createColumn(0, { 2: 80 }) };

function selectDay(page, name) {
  return page.getByRole('radio', { name }).click();
}

test('the day strip reorders the list while offline', async ({ app, page }) => {
  const origin = { lat: 53, lon: 20 };
  await seedSearchArea(origin, {
    forests: [{ name: 'Dry Wood', forestType: 'mixed' }],
    weather: RAIN_ON_FRIDAY,
  });
  await seedSearchArea(
    { lat: 53, lon: 20.1 },
    { forests: [{ name: 'Damp Wood', forestType: 'mixed' }] },
  );
  await app.launch(getResultsPath({ origin }));
  await openListTab(page);
  await expect(getForestRows(page)).toHaveText([/^88Damp Wood/, /^65Dry Wood.*Too dry/]);
  await app.goOffline();

  await selectDay(page, 'Saturday');

  await expect(getForestRows(page)).toHaveText([/^100Dry Wood.*Rain too recent/, /^88Damp Wood/]);
});

test('selecting the best day recolors the map', async ({ app, page }) => {
  const origin = { lat: 53, lon: 21 };
  await seedSearchArea(origin, { forests: [{ forestType: 'mixed' }], weather: RAIN_ON_FRIDAY });
  await app.launch(getResultsPath({ origin }));
  const polygon = page.locator('path.leaflet-interactive');
  await expect(polygon).toHaveAttribute('fill', /^#DB9416/);
  await expect(app.getText('Best day: Saturday')).toBeVisible();

  await selectDay(page, 'Saturday');

  await expect(polygon).toHaveAttribute('fill', /^#23863F/);
});

test("Forest detail splits the selected day's rain into fallen and forecast", async ({
  app,
  page,
}) => {
  const origin = { lat: 53, lon: 22 };
  await seedSearchArea(origin, { weather: { precipMm: createColumn(0, { [-5]: 30, 2: 12 }) } });
  await app.launch(getResultsPath({ origin }));
  await selectDay(page, 'Saturday');

  await getForestRows(page).click();

  await expect(app.getText('30 mm has fallen, 12 mm is only forecast')).toBeVisible();
});

test('Home suggests species without requesting the location', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.locationRequestCount = 0;
    navigator.geolocation.getCurrentPosition = () => (window.locationRequestCount += 1);
  });

  await app.launch();

  await expect(page.getByRole('button', { name: /Boletus edulis/ })).toBeVisible();
  expect(await page.evaluate(() => window.locationRequestCount)).toBe(0);
});

test('tapping a ranked suggestion searches from the last origin', async ({ app, page }) => {
  await app.launch();
  await findForests(page);
  await expect(getForestRows(page)).toBeVisible();
  await app.goBack();
  await page.context().setGeolocation(null);

  await page
    .getByRole('button', { name: /Weather: Favourable/ })
    .first()
    .click();

  await expect(getForestRows(page)).toBeVisible();
});
