import { bundledCatalog } from '@/content/catalog';
import { SAMPLE_CLEARING } from '@/dev/forests/sampleArea';
import { SECOND_MS } from '@/domain/time/clock';
import { publishCatalog } from '@/test/support/publishCatalog';
import { seedSearchArea } from '@/test/support/searchArea';
import { createSpecies } from '@/test/support/speciesFactory';
import { createColumn } from '@/test/support/weatherFactory';

import { expect, test } from './support/fixtures';
import { denyLocation, setLocation } from './support/geolocation';
import {
  findForests,
  getForestRows,
  getResultsPath,
  openListTab,
  SEARCH_CALL,
  selectSpecies,
} from './support/searchSteps';

test(
  'acceptance check 2: 25 mm of rain against a 20 mm minimum scores 35/35',
  { tag: '@publishes' },
  async ({ app, page }) => {
    const origin = { lat: 52, lon: 20 };
    const species = createSpecies({ minRainMm: 20, rainWindowDays: 14 });
    await seedSearchArea(origin, {
      weather: { precipMm: createColumn(0, { [-10]: 15, [-6]: 10 }) },
    });
    await publishCatalog([...bundledCatalog.species, species]);
    await setLocation(page, origin);

    try {
      await app.launch();
      await selectSpecies(page, species.commonName);
      await expect(page.getByRole('radio', { name: /^25\skm/ })).toBeChecked();
      await findForests(page);
      await getForestRows(page).first().click();

      await expect(page.getByRole('group', { name: 'Rain' })).toContainText(
        /35\/35.*25\smm in 14 days.*Needs 20\smm/,
      );
    } finally {
      await publishCatalog();
    }
  },
);

test('acceptance check 3: out of season, the banner shows and every forest scores 0, Poor', async ({
  app,
  page,
}) => {
  const origin = { lat: 52, lon: 21 };
  await seedSearchArea(origin);
  await setLocation(page, origin);
  await app.launch();

  await selectSpecies(page, 'Morchella esculenta');
  await findForests(page);
  await openListTab(page);

  await expect(page.getByRole('status').filter({ hasText: 'Out of season' })).toBeVisible();
  await expect(getForestRows(page)).toHaveText(Array(4).fill(/^0\D.*Poor/));
});

test('acceptance check 4: with no forests within 5 km, a wider radius is offered', async ({
  app,
  page,
}) => {
  await setLocation(page, SAMPLE_CLEARING);
  await app.launch();

  await page.getByRole('radio', { name: /^5\skm/ }).click();
  await findForests(page);

  await expect(app.getText('No mapped forests within 5 km')).toBeVisible();
  await page.getByRole('button', { name: /Search within 10\skm/ }).click();
  await expect(app.getText(/\d+ forests within 10\skm/)).toBeVisible();
});

test('acceptance check 5: Navigate opens Google Maps with the centroid as destination', async ({
  app,
  page,
  context,
}) => {
  await context.route('https://www.google.com/**', (route) => route.fulfill({ body: '' }));
  const [response] = await Promise.all([
    page.waitForResponse(SEARCH_CALL),
    app.launch(getResultsPath()),
  ]);
  const [{ centroid }] = (await response.json()).result.forests;
  await getForestRows(page).first().click();

  const [request] = await Promise.all([
    context.waitForEvent('request', (candidate) =>
      candidate.url().startsWith('https://www.google.com/maps/dir/'),
    ),
    page.getByRole('button', { name: 'Navigate' }).click(),
  ]);

  expect(new URL(request.url()).searchParams.get('destination')).toBe(
    `${centroid.lat},${centroid.lon}`,
  );
});

test('acceptance check 6: with location denied, a search from a pin returns results', async ({
  app,
  page,
}) => {
  await denyLocation(page);
  await app.launch();

  await findForests(page);
  await expect(app.getText("isn't allowed to use your location")).toBeVisible();
  await page.getByLabel('Map for placing a pin').click();
  await page.getByRole('button', { name: 'Search from this pin' }).click();

  await expect(app.getText(/\d+ forests within 25\skm/)).toBeVisible();
});

test('a location timeout falls back to a pin', async ({ app, page }) => {
  await page.clock.install();
  await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => {}));
  await app.launch();
  await findForests(page);
  await expect(app.getText('Finding your location…')).toBeVisible();

  await page.clock.fastForward(11 * SECOND_MS);

  await expect(app.getText('taking too long. Drop a pin')).toBeVisible();
});

test('an uncovered location reaches results in one tap', async ({ app, page }) => {
  await app.launch(getResultsPath({ origin: { lat: 51.5, lon: 11.3 } }));
  await expect(app.getText("don't cover this area yet")).toBeVisible();

  await page.getByRole('button', { name: /^Try .* away$/ }).click();

  await expect(getForestRows(page)).toBeVisible();
});

test('tapping a polygon selects its forest', async ({ app, page }) => {
  const origin = { lat: 52, lon: 22 };
  const forests = [
    { name: 'Near Wood', forestType: 'mixed' },
    { name: 'Far Wood', areaHa: 400, northKm: 3, access: 'private' },
  ];
  await seedSearchArea(origin, { forests });
  await app.launch(getResultsPath({ origin }));
  await expect(getForestRows(page)).toContainText('Near Wood');

  await page.locator('path.leaflet-interactive').last().dispatchEvent('click');

  await expect(getForestRows(page)).toContainText(/Far Wood.*Private land/);
});

test('a truncated result lists distant forests in a section of their own', async ({
  app,
  page,
}) => {
  await app.launch(getResultsPath({ radiusKm: 100 }));
  await openListTab(page);
  await expect(app.getText(/The 200 nearest forests are all within \d+\skm/)).toBeVisible();

  await page.getByRole('button', { name: 'Look further out' }).click();

  await expect(page.getByRole('heading', { name: 'Further out' })).toBeVisible();
});

test('imperial units reach every figure of Forest detail', async ({ app, page }) => {
  await app.launch(getResultsPath(), { settings: { units: 'imperial' } });

  await getForestRows(page).first().click();

  await expect(page.getByRole('group', { name: 'Temperature' })).toContainText('Needs 50–61 °F');
  await expect(app.getText(/\d\s(km|mm|ha|°C)/)).toHaveCount(0);
});
