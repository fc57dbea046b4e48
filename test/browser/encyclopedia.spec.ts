import { expect, test } from './support/fixtures';

function getSpeciesButton(page, latinName) {
  return page.getByRole('button', { name: latinName });
}

test('a guest finds a species by a synonym and opens it, offline', async ({ app, page }) => {
  await app.goOffline();
  await app.launch('/encyclopedia');
  await page.getByRole('searchbox').fill('xerocomus badius');
  await page.getByRole('button', { name: 'Also: Xerocomus badius' }).click();

  await expect(page.getByRole('heading', { name: 'Bay bolete' })).toBeVisible();
  await expect(app.getText('Drawing, simplified')).toBeVisible();
});

test('a filter narrows the search results', async ({ app, page }) => {
  await app.launch('/encyclopedia');
  await page.getByRole('searchbox').fill('morel');
  await expect(getSpeciesButton(page, 'Morchella esculenta')).toBeVisible();
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Deadly' }).click();
  await page.getByRole('button', { name: /^Show \d+ species/ }).click();

  await expect(getSpeciesButton(page, 'Gyromitra esculenta')).toBeVisible();
  await expect(getSpeciesButton(page, 'Morchella esculenta')).toBeHidden();
});

test('an empty result offers the whole list', async ({ app, page }) => {
  await app.launch('/encyclopedia');
  await page.getByRole('checkbox', { name: 'In season' }).click();
  await page.getByRole('searchbox').fill('Morchella esculenta');
  await page.getByRole('button', { name: 'Show all species' }).click();

  await expect(app.getText(/^\d{3} species$/)).toBeVisible();
});

test('an edible tag comes with its caution and the never-eat warning', async ({ app }) => {
  await app.launch('/species/morchella-esculenta');

  await expect(app.getText('Poisonous raw').first()).toBeInViewport();
  await expect(app.getText('Never eat a wild mushroom')).toBeInViewport();
});

test('a look-alike opens the comparison with the differences first', async ({ app, page }) => {
  await app.launch('/species/russula-virescens');
  await getSpeciesButton(page, 'Amanita phalloides').click();

  await expect(page.getByRole('heading')).toHaveText([
    'Compare',
    'How they differ',
    'Typical differences',
    'Feature by feature',
  ]);
  await expect(app.getText('In a sac (volva)', { exact: true })).toBeVisible();
});

test('"Find forests" opens Home with the species selected', async ({ app, page }) => {
  await app.launch('/encyclopedia');
  await page.getByRole('searchbox').fill('Sparassis');
  await getSpeciesButton(page, 'Sparassis crispa').click();
  await page.getByRole('button', { name: 'Find forests' }).click();

  await expect(page.getByRole('button', { name: 'Looking for: Cauliflower fungus' })).toBeVisible();
});

test('texts follow the language and the units', async ({ app }) => {
  await app.launch('/species/boletus-edulis', { settings: { language: 'de', units: 'imperial' } });

  await expect(app.page.getByRole('heading', { name: 'Steinpilz' })).toBeVisible();
  await expect(app.getText(/\d″/).first()).toBeVisible();
  await expect(app.getText(/\d\scm/)).toHaveCount(0);
});

test('an unknown species id is explained', async ({ app }) => {
  await app.launch('/species/constructor');

  await expect(app.getText('Species not found')).toBeVisible();
});

test('a toxic species leads to the helplines of the selected country', async ({ app, page }) => {
  await app.launch('/species/amanita-phalloides');
  await page.getByRole('button', { name: 'Suspected poisoning' }).click();
  await page.getByRole('button', { name: 'Change country' }).click();
  await page.getByRole('radio', { name: 'Switzerland' }).click();

  await expect(page.getByRole('button', { name: 'Call Tox Info Suisse, 145' })).toBeVisible();
});
