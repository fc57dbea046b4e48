import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

import { getFunctionsUrl, LOOPBACK_HOST } from '@/dev/endpoints';
import { parseSpeciesResponse } from '@/domain/species/parseSpeciesResponse';
import { buildImageUrl, getSizedImageUrl } from '@/domain/species/photoUrl';
import { readPhotoIndex, storePhotos } from '@/scripts/species/storePhotos';
import { createGuestClient } from '@/test/support/emulatorClient';
import { getSharedServices } from '@/test/support/emulatorServices';
import { createPhotoCredit } from '@/test/support/speciesFactory';

const FUNCTIONS_URL = getFunctionsUrl(LOOPBACK_HOST);

describe('getSpecies', () => {
  test('gives a guest a catalogue that the app accepts', async () => {
    const catalog = await parseSpeciesResponse(await createGuestClient().call('getSpecies'), 0);
    expect(catalog.species.length).toBeGreaterThanOrEqual(110);
  });

  test('refuses a version that is not a number', async () => {
    await expect(createGuestClient().call('getSpecies', { version: 'x' })).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  });
});

describe('getSpeciesPhoto', () => {
  let imageUrl;

  beforeAll(async () => {
    const credit = createPhotoCredit({ file: `${randomUUID()}.png` });
    const image = sharp({ create: { width: 2000, height: 1000, channels: 3, background: 'tan' } });
    const source = { concurrency: 1, readPhoto: () => image.png().toBuffer() };
    await storePhotos(getSharedServices(), [credit], source);
    const index = await readPhotoIndex(getSharedServices());
    imageUrl = buildImageUrl(FUNCTIONS_URL, index.get(credit.sourceUrl));
  });

  test.each([
    ['card', 560],
    ['full', 1280],
  ])('serves the %s size as a JPEG of %i px', async (size, expectedWidth) => {
    const response = await fetch(getSizedImageUrl(imageUrl, size));
    const metadata = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: expectedWidth });
  });

  test('lets caches keep a photo for a year', async () => {
    const { headers } = await fetch(imageUrl);
    expect(headers.get('Cache-Control')).toBe('public, max-age=31536000, immutable');
  });

  test.each([
    ['0'.repeat(32), 404],
    ['../catalogs', 400],
  ])('answers id %s with status %i', async (photoId, expectedStatus) => {
    expect((await fetch(buildImageUrl(FUNCTIONS_URL, photoId))).status).toBe(expectedStatus);
  });
});
