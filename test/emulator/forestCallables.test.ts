import { SAMPLE_CLEARING, SAMPLE_ORIGIN } from '@/dev/forests/sampleArea';
import { MAX_REPLY_BYTES } from '@/domain/search/replyBudget';
import { createGuestClient } from '@/test/support/emulatorClient';
import { measureReplyBytes, SEARCH_SPECIES_ID } from '@/test/support/searchBackend';

const client = createGuestClient();
const REQUEST = { speciesId: SEARCH_SPECIES_ID, origin: SAMPLE_ORIGIN, radiusKm: 50 };

function searchForests(overrides = {}) {
  return client.call('searchForests', { ...REQUEST, ...overrides });
}

describe("a guest's 50 km search of the sample woods", () => {
  let response;
  beforeAll(async () => {
    response = await searchForests();
  });

  test('returns the 200 nearest and how far they reach', () => {
    expect(response.forests).toHaveLength(200);
    expect(response.reachKm).toBe(Math.max(...response.forests.map((forest) => forest.distanceKm)));
  });

  test('is sorted by score, then by distance', () => {
    const keys = response.forests.map(({ score, distanceKm }) => ({
      total: score.total,
      distanceKm,
    }));
    expect(keys).toEqual(
      [...keys].sort(
        (first, second) => second.total - first.total || first.distanceKm - second.distanceKm,
      ),
    );
  });

  test('gives each forest a ConditionScore that names it', () => {
    for (const { id, score } of response.forests) {
      expect(score).toMatchObject({
        forestId: id,
        speciesId: SEARCH_SPECIES_ID,
        computedAt: response.computedAt,
      });
    }
  });

  test('fits in 170 KB', () => {
    expect(measureReplyBytes(response)).toBeLessThanOrEqual(MAX_REPLY_BYTES);
  });

  test('is extended by eight scored forests beyond its reach', async () => {
    const { forests } = await client.call('searchDistantForests', REQUEST);
    expect(
      forests.map(({ distanceKm, score }) => distanceKm > response.reachKm && score !== null),
    ).toEqual(Array(8).fill(true));
  });
});

test('reachKm is null when the radius holds fewer than 200 forests', async () => {
  const { forests, reachKm } = await searchForests({ radiusKm: 25 });
  expect(forests.length).toBeGreaterThan(100);
  expect(reachKm).toBeNull();
});

test('an empty search inside a region is reported as covered', async () => {
  const response = await searchForests({ origin: SAMPLE_CLEARING, radiusKm: 5 });
  expect(response).toMatchObject({ forests: [], covered: true });
  expect(response.nearestCoverage.distanceKm).toBeLessThan(10);
});

test.each([
  [{ speciesId: 'unknown-species' }, 'speciesId'],
  [{ speciesId: 'amanita-phalloides' }, 'speciesId'],
  [{ speciesId: 7 }, 'speciesId'],
  [{ radiusKm: 30 }, 'radiusKm'],
  [{ radiusKm: '25' }, 'radiusKm'],
  [{ origin: null }, 'origin'],
  [{ origin: { lat: 91, lon: 0 } }, 'origin.lat'],
  [{ origin: { lat: 0 } }, 'origin.lon'],
])('%j is rejected as an invalid %s', async (overrides, field) => {
  await expect(searchForests(overrides)).rejects.toMatchObject({
    code: 'functions/invalid-argument',
    message: expect.stringContaining(field),
    details: { field },
  });
});
