import { createSavedForest, SATURDAY_WEATHER } from '@/test/support/savedForestFactory';
import { seedSearchArea } from '@/test/support/searchArea';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getSavedCards, launchWithSavedForests, stubWeatherCells } from './support/savedSteps';
import { getForestRows, getResultsPath, openListTab } from './support/searchSteps';

const SPRUCE_HILL = createSavedForest();
const BEECH_HOLLOW = createSavedForest({
  id: 'beech-hollow',
  name: 'Beech Hollow',
  centroid: { lat: 54.5, lon: 24 },
  weather: SATURDAY_WEATHER,
});

test('returning to the foreground rescores all forests with one call', async ({ app, page }) => {
  await launchWithSavedForests(app, '/saved', [SPRUCE_HILL, { ...BEECH_HOLLOW, weather: null }]);
  await expect(getSavedCards(page)).toHaveText([/Spruce Hill/, /Beech Hollow.*No weather here/]);
  await expect(page.getByLabel('Updating the scores')).toBeHidden();

  const calls = await stubWeatherCells(page, { '545_240': BEECH_HOLLOW.weather });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(getSavedCards(page)).toHaveText([/Beech Hollow.*Best day: Saturday/, /Spruce Hill/]);
  expect(calls).toEqual([['540_240', '545_240']]);
});

test('a second species can be watched in a saved forest', async ({ app, page }) => {
  await launchWithSavedForests(app, '/forest/spruce-hill', [SPRUCE_HILL]);
  await getButton(app, 'Watch another species').click();
  await page.getByRole('searchbox').fill('Cantharellus cibarius');
  await page.getByRole('radio', { name: /Cantharellus cibarius/ }).click();
  await expect(getButton(app, 'Stop watching Cep')).toBeVisible();
  await app.restart('/saved');

  const speciesChips = page
    .getByRole('radiogroup', { name: /^Species watched/ })
    .getByRole('radio');
  await expect(speciesChips).toHaveCount(2);
});

test("the forager's own tree type reorders Results and is marked as theirs", async ({
  app,
  page,
}) => {
  const origin = { lat: 55, lon: 27 };
  await seedSearchArea(origin, { forests: [{ name: 'Near Wood' }, { name: 'Far Wood' }] });
  await app.launch(getResultsPath({ origin }));
  await openListTab(page);
  await getForestRows(page).filter({ hasText: 'Far Wood' }).click();
  await page.getByRole('radio', { name: 'Coniferous' }).click();

  await expect(page.getByRole('group', { name: 'Forest type' })).toContainText(
    /20\/20.*Coniferous \(set by you\)/,
  );
  await app.goBack();
  await expect(getForestRows(page).first()).toContainText(/Far Wood.*Coniferous \(set by you\)/);
});
