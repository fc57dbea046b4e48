import { MINUTE_MS } from '@/domain/time/clock';
import { getCellKey } from '@/domain/weather/cell';
import { createForestFunctions } from '@/functions/forests';
import { acquireLeases, readCellRecords } from '@/functions/weather/cellStore';
import { createWeatherCache } from '@/functions/weather/weatherCache';
import { TEST_ORIGIN } from '@/test/support/forestDataset';
import { importForestFixtures } from '@/test/support/forestFixtures';
import { SEARCH_SPECIES_ID } from '@/test/support/searchBackend';
import {
  createGuestRequest,
  GUEST,
  listCellKeys,
  startWeatherBackend,
} from '@/test/support/weatherBackend';
import { sendJson } from '@/test/support/weatherUpstream';

jest.mock('firebase-functions/logger');

let backend;

beforeEach(async () => {
  backend = await startWeatherBackend();
});

afterEach(() => backend.upstream.stopServer());

function runConcurrently(callCount, startCall) {
  return Promise.all(Array.from({ length: callCount }, (_, index) => startCall(index)));
}

describe('upstream requests', () => {
  test('hold the cell centre, the documented variables and the key', async () => {
    backend.services.settings.WEATHER_KEY = 'a&b';
    await backend.callFunction('getWeather', { lat: 49.409, lon: 8.695 });

    const [url] = backend.upstream.requestUrls;
    expect(url.pathname).toBe('/v1/forecast');
    expect(Object.fromEntries(url.searchParams)).toEqual({
      latitude: '49.4',
      longitude: '8.7',
      elevation: 'nan',
      timezone: 'auto',
      past_days: '30',
      forecast_days: '7',
      daily:
        'precipitation_sum,temperature_2m_mean,temperature_2m_min,temperature_2m_max,relative_humidity_2m_mean',
      current: 'temperature_2m,relative_humidity_2m,precipitation',
      apikey: 'a&b',
    });
  });

  test('hold at most 100 cells each', async () => {
    await backend.getCells(listCellKeys(201));

    const batchSizes = backend.upstream.requestUrls.map(
      (url) => url.searchParams.get('latitude').split(',').length,
    );
    expect(batchSizes).toEqual([100, 100, 1]);
  });

  test('omit cached and duplicate cells', async () => {
    await backend.getCells(['1_1']);
    await backend.getCells(['1_1', '1_2', '1_2']);

    expect(backend.upstream.requestedCellKeys).toEqual(['1_1', '1_2']);
  });

  test('fail with the name of a missing setting', async () => {
    delete backend.services.settings.WEATHER_URL;

    await expect(backend.getCells(['1_1'])).rejects.toThrow('WEATHER_URL is not set');
  });
});

describe('caching', () => {
  test.each([
    [59, 1],
    [60, 2],
  ])(
    'a second call after %d minutes makes %d upstream requests in total',
    async (minutes, expected) => {
      const cache = createWeatherCache(backend.services);
      await cache.getCells(['1_1'], GUEST);
      backend.advanceClock(minutes * MINUTE_MS);
      await cache.getCells(['1_1'], GUEST);

      expect(backend.upstream.requestUrls).toHaveLength(expected);
    },
  );

  test('a warm instance reads no document', async () => {
    const cache = createWeatherCache(backend.services);
    const expected = await cache.getCells(listCellKeys(20), GUEST);
    const getAllSpy = jest.spyOn(backend.services.firestore, 'getAll');

    expect(await cache.getCells(listCellKeys(20), GUEST)).toEqual(expected);
    expect(getAllSpy).not.toHaveBeenCalled();
  });

  test('a document of another format version is fetched again', async () => {
    await backend.services.firestore.doc('weatherCells/1_1').set({ version: 0, weatherJson: '{' });

    expect((await backend.getCells(['1_1'])).cells['1_1'].stale).toBe(false);
  });

  test('the expired lease of a crashed instance does not block a cell', async () => {
    await acquireLeases(
      backend.services,
      await readCellRecords(backend.services, ['1_1']),
      MINUTE_MS,
    );
    backend.advanceClock(MINUTE_MS);

    expect((await backend.getCells(['1_1'])).cells['1_1'].stale).toBe(false);
  });
});

describe('concurrent calls', () => {
  beforeEach(() => {
    backend.upstream.sendResponse = (response, body) => setTimeout(sendJson, 200, response, body);
  });

  test('50 searches of one cold area, each in its own instance, fetch each cell once', async () => {
    await importForestFixtures(backend.services.firestore, TEST_ORIGIN);
    const request = createGuestRequest({
      speciesId: SEARCH_SPECIES_ID,
      origin: TEST_ORIGIN,
      radiusKm: 25,
    });

    const responses = await runConcurrently(50, () =>
      createForestFunctions(backend.services).searchForests.run(request),
    );

    expect(backend.upstream.requestedCellKeys).toEqual([getCellKey(TEST_ORIGIN)]);
    expect(responses.filter(({ forests }) => forests[0].score === null)).toEqual([]);
  });

  test('50 instances with overlapping areas fetch each cell once', async () => {
    const cellKeys = listCellKeys(15);
    const results = await runConcurrently(50, (index) =>
      backend.getCells(cellKeys.slice(index % 10, (index % 10) + 6)),
    );

    expect(backend.upstream.requestedCellKeys.sort()).toEqual(cellKeys.sort());
    expect(results.map(({ cells }) => Object.keys(cells).length)).toEqual(Array(50).fill(6));
  });

  test('50 calls in one instance read as many documents as one call', async () => {
    const cache = createWeatherCache(backend.services);
    const getAllSpy = jest.spyOn(backend.services.firestore, 'getAll');
    await cache.getCells(listCellKeys(10, 1), GUEST);
    const expectedReadCount = getAllSpy.mock.calls.flat().length;
    getAllSpy.mockClear();

    await runConcurrently(50, () => cache.getCells(listCellKeys(10, 2), GUEST));

    expect(getAllSpy.mock.calls.flat().length).toBe(expectedReadCount);
  });

  test('an instance that waits for a failing fetch does not repeat it', async () => {
    const upstreamResponse = new Promise((resolve) => (backend.upstream.sendResponse = resolve));
    const firstCall = backend.getCells(['1_1']);
    const response = await upstreamResponse;
    const getAllSpy = jest.spyOn(backend.services.firestore, 'getAll');
    const secondCall = backend.getCells(['1_1']);
    await getAllSpy.mock.results[0].value;

    response.writeHead(503).end();

    expect(await secondCall).toEqual(await firstCall);
    expect(backend.upstream.requestUrls).toHaveLength(1);
  });
});
