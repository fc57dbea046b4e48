import { randomUUID } from 'node:crypto';

import { bundledCatalog } from '@/content/catalog';
import { publishCatalog } from '@/test/support/publishCatalog';
import { createSpecies } from '@/test/support/speciesFactory';
import { storeTestPhoto } from '@/test/support/speciesPhoto';

import { expect, test } from './support/fixtures';

/** No other test reads this species, so editing it on the shared backend affects none. */
const EDITED_SPECIES_ID = 'leucocoprinus-birnbaumii';

function publishEdit(changes) {
  const species = bundledCatalog.species.map((entry) =>
    entry.id === EDITED_SPECIES_ID ? { ...entry, ...changes } : entry,
  );
  return publishCatalog(species);
}

/** Answers getSpecies for this page only. */
function mockCatalog(page, species, speciesCount = species.length) {
  const result = { version: bundledCatalog.version + 1, species, speciesCount };
  return page.route('**/getSpecies', (route) => route.fulfill({ json: { result } }));
}

async function mockCatalogWithPhoto(page) {
  const { credit, imageUrl } = await storeTestPhoto();
  const species = createSpecies({ photos: [credit], imageUrls: [imageUrl] });
  await mockCatalog(page, [species]);
  return species;
}

test(
  'a published edit reaches the running app and survives an offline restart',
  { tag: '@publishes' },
  async ({ app }) => {
    const habitat = `Edited habitat ${randomUUID()}.`;
    await app.launch(`/species/${EDITED_SPECIES_ID}`);
    await app.waitForStoredText('catalog/manifest', 'version');

    try {
      await app.goOffline();
      await publishEdit({ habitat });
      await app.goOnline();
      await expect(app.getText(habitat)).toBeVisible();
      await app.goOffline();
    } finally {
      await publishCatalog();
    }

    await app.restart(`/species/${EDITED_SPECIES_ID}`);
    await expect(app.getText(habitat)).toBeVisible();
  },
);

test('a truncated catalogue does not replace the current one', async ({ app, page }) => {
  await mockCatalog(page, [createSpecies()], 2);
  await Promise.all([page.waitForResponse('**/getSpecies'), app.launch('/')]);

  const [nextRequest] = await Promise.all([
    page.waitForRequest('**/getSpecies'),
    app.openMenuItem('Encyclopedia'),
  ]);

  expect(nextRequest.postDataJSON().data).toEqual({ version: bundledCatalog.version });
  await expect(app.getText(`${bundledCatalog.species.length} species`)).toBeVisible();
});

test('a photo shows its author and licence as links', async ({ app, page }) => {
  const species = await mockCatalogWithPhoto(page);
  await app.launch(`/species/${species.id}`);

  await expect(page.getByRole('link')).toHaveText(['Photo: Test author', 'CC0']);
});

test('photos kept for offline use show after an offline restart', async ({ app, page }) => {
  const species = await mockCatalogWithPhoto(page);
  await app.launch('/settings');
  await page.getByRole('switch', { name: 'Keep photos for offline use' }).click();
  await expect(app.getText('1 of 1 photos saved')).toBeVisible();

  await app.goOffline();
  await app.restart(`/species/${species.id}`);

  await expect(page.getByRole('link', { name: 'Photo: Test author' })).toBeVisible();
});
