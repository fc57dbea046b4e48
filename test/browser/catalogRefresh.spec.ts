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
async function mockCatalogWithPhoto(page) {
  const { credit, imageUrl } = await storeTestPhoto();
  const species = createSpecies({ photos: [credit], imageUrls: [imageUrl] });
  const result = { version: bundledCatalog.version + 1, species: [species], speciesCount: 1 };
  await page.route('**/getSpecies', (route) => route.fulfill({ json: { result } }));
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

test('photos kept for offline use show with their credit after an offline restart', async ({
  app,
  page,
}) => {
  const species = await mockCatalogWithPhoto(page);
  await app.launch('/settings');
  await page.getByRole('switch', { name: 'Keep photos for offline use' }).click();
  await expect(app.getText('1 of 1 photos saved')).toBeVisible();

  await app.goOffline();
  await app.restart(`/species/${species.id}`);

  await expect(page.getByRole('link')).toHaveText(['Photo: Test author', 'CC0']);
});
