import { MAX_SAVED_FORESTS } from '@/domain/saved/savedForests';
import { createSavedForest, SATURDAY_WEATHER } from '@/test/support/savedForestFactory';
import { seedSearchArea } from '@/test/support/searchArea';

import { expect, test } from './support/fixtures';
import { confirmDialog, getButton } from './support/journalSteps';
import {
  createAccountRows,
  getSavedCards,
  launchWithSavedForests,
  stubWeatherCells,
  WEATHER_CELLS_CALL,
} from './support/savedSteps';
import { getForestRows, getResultsPath, openListTab } from './support/searchSteps';

const SPRUCE_HILL = createSavedForest();
const BEECH_HOLLOW = createSavedForest({
  id: 'beech-hollow',
  name: 'Beech Hollow',
  centroid: { lat: 54.5, lon: 24 },
  weather: SATURDAY_WEATHER,
});

test('Saved refreshes all cells in one call and lists the best forest first', async ({
  app,
  page,
}) => {
  const calls = await stubWeatherCells(page, { '545_240': BEECH_HOLLOW.weather });
  const savedForests = [SPRUCE_HILL, { ...BEECH_HOLLOW, weather: null }];
  await app.launch('/saved', { storage: createAccountRows({ savedForests }) });

  await expect(getSavedCards(page)).toHaveText([/Beech Hollow.*Best day: Saturday/, /Spruce Hill/]);
  expect(calls).toEqual([['540_240', '545_240']]);
});

test('returning to the foreground refreshes the weather', async ({ app, page }) => {
  await launchWithSavedForests(app, '/saved', [{ ...BEECH_HOLLOW, weather: null }]);
  await expect(getSavedCards(page)).toContainText('No weather here');
  await expect(page.getByLabel('Updating the scores')).toBeHidden();

  await stubWeatherCells(page, { '545_240': BEECH_HOLLOW.weather });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(getSavedCards(page)).toContainText('Best day: Saturday');
});

test('a failed refresh keeps the last scores with their stamp', async ({ app, page }) => {
  await page.route(WEATHER_CELLS_CALL, (route) => route.abort());
  await app.launch('/saved', { storage: createAccountRows({ savedForests: [BEECH_HOLLOW] }) });

  await expect(app.getText("Couldn't refresh")).toBeVisible();
  await expect(getSavedCards(page)).toContainText(/Best day: Saturday.*Updated 12:00/);
});

test('a saved forest opens without a search, although the dataset lacks it', async ({
  app,
  page,
}) => {
  await launchWithSavedForests(app, '/saved', [BEECH_HOLLOW]);
  await page.getByRole('button', { name: /^Beech Hollow/ }).click();

  await expect(page.getByTestId('forest-score')).toContainText('Sat 10 Oct');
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

test('removing a forest empties the list', async ({ app }) => {
  await launchWithSavedForests(app, '/saved', [SPRUCE_HILL]);
  await getButton(app, 'Remove Spruce Hill').click();
  await confirmDialog(app, 'Remove');

  await expect(app.getText('No saved forests yet')).toBeVisible();
});

test('saving past the limit is refused with a message', async ({ app, page }) => {
  const savedForests = Array.from({ length: MAX_SAVED_FORESTS }, (_, index) =>
    createSavedForest({ id: `forest-${index}` }),
  );
  await launchWithSavedForests(app, getResultsPath(), savedForests);
  await openListTab(page);
  await getForestRows(page).first().click();
  await page.getByRole('checkbox', { name: 'Save forest' }).click();

  await expect(page.getByRole('alert')).toContainText('You can keep up to 200 saved forests');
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
