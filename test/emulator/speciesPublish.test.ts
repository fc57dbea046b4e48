import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

import { bundledCatalog } from '@/content/catalog';
import { createSpeciesFunctions } from '@/functions/species';
import { publishSpecies } from '@/scripts/species/publishSpecies';
import { createIsolatedServices } from '@/test/support/emulatorServices';
import { createPhotoCredit, createSpecies } from '@/test/support/speciesFactory';

const CONFIRMED_CREDIT = createPhotoCredit({ file: 'red.jpg' });
const UNCONFIRMED_CREDIT = createPhotoCredit({ file: 'blue.jpg', creditConfirmed: false });
const SPECIES_WITH_PHOTOS = createSpecies({ photos: [UNCONFIRMED_CREDIT, CONFIRMED_CREDIT] });

let services;
let functions;
let photoSource;

beforeEach(() => {
  // An editor's clock that is far behind must not produce an older version.
  services = createIsolatedServices({ clock: { getTime: () => 0 } });
  functions = createSpeciesFunctions(services);
  photoSource = { concurrency: 1, skipsStoredPhotos: true, readPhoto: jest.fn(createPhoto) };
});

function createPhoto({ file }) {
  const background = file.replace('.jpg', '');
  return sharp({ create: { width: 8, height: 8, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

function publishCatalog(species, options = {}) {
  return publishSpecies(
    services,
    { version: bundledCatalog.version, species },
    { functionsUrl: 'https://functions.invalid/', includeUnconfirmedCredits: true, ...options },
  );
}

function getSpecies(data = {}) {
  return functions.getSpecies.run({ data });
}

test('serves the bundled catalogue until one is published', async () => {
  expect((await getSpecies()).version).toBe(bundledCatalog.version);
});

test('an edit reaches a caller that holds the previous version', async () => {
  const { version } = await publishCatalog([createSpecies()]);
  await getSpecies();
  await publishCatalog([createSpecies({ habitat: 'Under pine.' })]);
  expect((await getSpecies({ version })).species).toMatchObject([{ habitat: 'Under pine.' }]);
});

test('a current caller gets no list', async () => {
  const { version } = await publishCatalog([createSpecies()]);
  expect(await getSpecies({ version })).toEqual({ version });
});

test('unchanged records keep their version', async () => {
  const { version } = await publishCatalog([createSpecies()]);
  expect(await publishCatalog([createSpecies()])).toMatchObject({ version, isChanged: false });
});

test('publishes 1,400 species, which exceed one Firestore document when compressed', async () => {
  const species = Array.from({ length: 1400 }, (_, index) =>
    createSpecies({ id: `id-${index}`, description: randomBytes(1000).toString('hex') }),
  );
  await publishCatalog(species);
  expect((await getSpecies()).species).toEqual(species);
});

test('an unreadable photo is named and leaves the published catalogue unchanged', async () => {
  const { version } = await publishCatalog([createSpecies()]);
  photoSource.readPhoto.mockResolvedValue(Buffer.from('<html>'));

  await expect(publishCatalog([SPECIES_WITH_PHOTOS], { photoSource })).rejects.toThrow(
    'Photo blue.jpg',
  );

  expect(await getSpecies({ version })).toEqual({ version });
});

test('withholds a photo whose credit is unconfirmed', async () => {
  await publishCatalog([SPECIES_WITH_PHOTOS], { photoSource, includeUnconfirmedCredits: false });
  expect((await getSpecies()).species[0]).toMatchObject({
    photos: [CONFIRMED_CREDIT],
    imageUrls: [expect.stringContaining('https://functions.invalid/getSpeciesPhoto?id=')],
  });
});

test('publishing without a photo source keeps the stored photos', async () => {
  await publishCatalog([SPECIES_WITH_PHOTOS], { photoSource });
  await publishCatalog([{ ...SPECIES_WITH_PHOTOS, habitat: 'Under pine.' }]);
  expect((await getSpecies()).species[0].imageUrls).toHaveLength(2);
});

test('a stored photo is not downloaded again', async () => {
  await publishCatalog([SPECIES_WITH_PHOTOS], { photoSource });
  await publishCatalog([SPECIES_WITH_PHOTOS], { photoSource });
  expect(photoSource.readPhoto).toHaveBeenCalledTimes(2);
});
