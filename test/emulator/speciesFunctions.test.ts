import sharp from 'sharp';

import { getFunctionsUrl, LOOPBACK_HOST } from '@/dev/endpoints';
import { parseSpeciesResponse } from '@/domain/species/parseSpeciesResponse';
import { buildImageUrl, getSizedImageUrl } from '@/domain/species/photoUrl';
import { createGuestClient } from '@/test/support/emulatorClient';
import { storeTestPhoto } from '@/test/support/speciesPhoto';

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
    ({ imageUrl } = await storeTestPhoto());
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
