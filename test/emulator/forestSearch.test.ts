import { offsetCoordinates } from '@/dev/forests/generateWoods';
import { MAX_REPLY_BYTES } from '@/domain/search/replyBudget';
import { getCellKey } from '@/domain/weather/cell';
import { countDocumentReads } from '@/test/support/documentReads';
import { TEST_ORIGIN } from '@/test/support/forestDataset';
import { importForestFixtures, importLandscape } from '@/test/support/forestFixtures';
import { measureReplyBytes, startSearchBackend } from '@/test/support/searchBackend';

jest.mock('firebase-functions/logger');

describe('with a few forests', () => {
  let backend;
  beforeEach(async () => {
    backend = await startSearchBackend();
    const forests = [{ name: 'Open Wood' }, { name: 'Estate Wood', access: 'private' }];
    await importForestFixtures(backend.firestore, TEST_ORIGIN, forests, {
      regionName: 'Valley',
      credit: 'Forestry office',
    });
  });
  afterEach(() => backend.upstream.stopServer());

  test('an access restriction reaches the reply', async () => {
    const { forests } = await backend.searchNearest(TEST_ORIGIN);
    expect(forests.map((forest) => forest.access)).toEqual([undefined, 'private']);
  });

  test('a repeated search reads only the forest catalog and the species manifest', async () => {
    await backend.searchNearest(TEST_ORIGIN);
    const counter = countDocumentReads(backend.firestore);
    await backend.searchNearest(TEST_ORIGIN);
    expect(counter.documentCount).toBe(2);
  });

  test('only the regions that contribute a forest are credited', async () => {
    await importForestFixtures(backend.firestore, offsetCoordinates(TEST_ORIGIN, 200, 0));
    expect((await backend.searchNearest(TEST_ORIGIN)).credits).toEqual(['Forestry office']);
  });

  test('an uncovered origin is offered the nearest region, where a search has results', async () => {
    const response = await backend.searchNearest({ lat: -33.9, lon: 151.2 });
    expect(response).toMatchObject({
      forests: [],
      covered: false,
      nearestCoverage: { regionName: 'Valley' },
    });
    expect((await backend.searchNearest(response.nearestCoverage.origin, 5)).forests).toHaveLength(
      2,
    );
  });

  test('a weather failure gives forests without scores, flagged stale', async () => {
    backend.upstream.sendResponse = (response) => response.writeHead(503).end();
    expect(await backend.searchNearest(TEST_ORIGIN)).toMatchObject({
      stale: true,
      forests: [{ score: null }, { score: null }],
    });
  });
});

describe('with 300 forests at one per 2 km²', () => {
  let backend;
  let response;
  let documentCount;
  beforeAll(async () => {
    backend = await startSearchBackend();
    await importLandscape(backend.firestore, TEST_ORIGIN, 300);
    const counter = countDocumentReads(backend.firestore);
    response = await backend.searchNearest(TEST_ORIGIN, 100);
    documentCount = counter.documentCount;
  });
  afterAll(() => backend.upstream.stopServer());

  test('the first search of an instance reads at most 60 documents', () => {
    expect(documentCount).toBeGreaterThan(Object.keys(response.weatherCells).length);
    expect(documentCount).toBeLessThanOrEqual(60);
  });

  test('one request fetches the weather of exactly the returned forests', () => {
    const cellKeys = new Set(response.forests.map((forest) => getCellKey(forest.centroid)));
    expect(backend.upstream.requestUrls).toHaveLength(1);
    expect([...backend.upstream.requestedCellKeys].sort()).toEqual([...cellKeys].sort());
  });
});

test('outlines lose detail so that 200 forests in more than 65 weather cells fit in 170 KB', async () => {
  const backend = await startSearchBackend();
  await importLandscape(backend.firestore, TEST_ORIGIN, 200, 25);
  const response = await backend
    .searchNearest(TEST_ORIGIN, 100)
    .finally(backend.upstream.stopServer);
  expect(Object.keys(response.weatherCells).length).toBeGreaterThan(65);
  expect(measureReplyBytes(response)).toBeLessThanOrEqual(MAX_REPLY_BYTES);
});
