import { bundledCatalog } from '@/content/catalog';
import { offsetCoordinates } from '@/dev/forests/generateWoods';
import { rankForests } from '@/domain/scoring/rankForests';
import { getSearchDate } from '@/domain/scoring/week';
import { MAX_REPLY_BYTES } from '@/domain/search/replyBudget';
import { decodeWeatherCells } from '@/domain/search/weatherEncoding';
import { getCellKey } from '@/domain/weather/cell';
import { countDocumentReads } from '@/test/support/documentReads';
import { TEST_ORIGIN } from '@/test/support/forestDataset';
import { importForestFixtures, importLandscape } from '@/test/support/forestFixtures';
import {
  measureReplyBytes,
  SEARCH_SPECIES_ID,
  startSearchBackend,
} from '@/test/support/searchBackend';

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
    expect(documentCount).toBeGreaterThan(response.encodedWeatherCells.length);
    expect(documentCount).toBeLessThanOrEqual(60);
  });

  test('one request fetches the weather of exactly the returned forests', () => {
    const cellKeys = new Set(response.forests.map((forest) => getCellKey(forest.centroid)));
    expect(backend.upstream.requestUrls).toHaveLength(1);
    expect([...backend.upstream.requestedCellKeys].sort()).toEqual([...cellKeys].sort());
  });
});

describe('with 200 forests spread over a 100 km radius', () => {
  let response;
  beforeAll(async () => {
    const backend = await startSearchBackend();
    await importLandscape(backend.firestore, TEST_ORIGIN, 200, 140);
    response = await backend.searchNearest(TEST_ORIGIN, 100).finally(backend.upstream.stopServer);
  });

  test('a reply with more than 180 weather cells fits in 170 KB', () => {
    expect(response.encodedWeatherCells.length).toBeGreaterThan(180);
    expect(measureReplyBytes(response)).toBeLessThanOrEqual(MAX_REPLY_BYTES);
  });

  test("the decoded weather gives the server's scores", () => {
    const species = bundledCatalog.species.find(({ id }) => id === SEARCH_SPECIES_ID);
    const weatherCells = decodeWeatherCells(response.encodedWeatherCells);
    const date = getSearchDate(Date.parse(response.computedAt), TEST_ORIGIN, weatherCells);
    const ranking = rankForests(species, response.forests, weatherCells, date);
    expect(response.forests).toMatchObject(ranking.map(({ score }) => ({ score })));
  });
});
