import { DAY_MS, HOUR_MS } from '@/domain/time/clock';
import { createWeatherCache } from '@/functions/weather/weatherCache';
import { GUEST, listCellKeys, startWeatherBackend } from '@/test/support/weatherBackend';
import { FETCHED_AT } from '@/test/support/weatherFactory';
import { sendJson } from '@/test/support/weatherUpstream';

jest.mock('firebase-functions/logger');

const USER = { id: 'user', isSignedIn: true };
const OTHER_GUEST = { id: 'otherGuest', isSignedIn: false };

let backend;

beforeEach(async () => {
  backend = await startWeatherBackend();
});

afterEach(() => backend.upstream.stopServer());

async function countServedCells(cellKeys, caller) {
  return Object.keys((await backend.getCells(cellKeys, caller)).cells).length;
}

describe('the limit per caller', () => {
  beforeEach(() => {
    backend.services.settings.WEATHER_CALLER_CELLS_PER_DAY = '3';
  });

  test('grants the first cells and reports the rest as refused', async () => {
    const result = await backend.getCells(listCellKeys(5));

    expect(Object.keys(result.cells)).toEqual(listCellKeys(3));
    expect(result).toMatchObject({ stale: true, quotaExceeded: true });
  });

  test('does not count cached cells', async () => {
    await backend.getCells(listCellKeys(3), OTHER_GUEST);

    expect(await countServedCells(listCellKeys(6), GUEST)).toBe(6);
  });

  test('does not count failed requests', async () => {
    backend.upstream.sendResponse = jest
      .fn(sendJson)
      .mockImplementationOnce((response) => response.writeHead(503).end());
    await backend.getCells(listCellKeys(3));

    expect(await countServedCells(listCellKeys(3), GUEST)).toBe(3);
  });

  test('serves expired snapshots as stale once it is reached', async () => {
    await backend.getCells(['1_1', '1_2', '1_3']);
    backend.advanceClock(2 * HOUR_MS);

    const { cells } = await backend.getCells(['1_1']);

    expect(cells['1_1']).toMatchObject({ fetchedAt: FETCHED_AT, stale: true });
  });

  test('resets on the next day', async () => {
    await backend.getCells(listCellKeys(3, 1));
    backend.advanceClock(DAY_MS);

    expect(await countServedCells(listCellKeys(3, 2), GUEST)).toBe(3);
  });

  test('holds for concurrent calls', async () => {
    await backend.getCells(['1_1']);
    await Promise.all(listCellKeys(10).map((cellKey) => backend.getCells([cellKey])));

    expect(backend.upstream.requestedCellKeys.length).toBeLessThanOrEqual(3);
  });

  test('does not refuse another caller who requests the same cell concurrently', async () => {
    const cache = createWeatherCache(backend.services);
    await cache.getCells(listCellKeys(3), GUEST);

    const results = await Promise.all([
      cache.getCells(['1_1'], GUEST),
      cache.getCells(['1_1'], USER),
    ]);

    expect(results).toMatchObject([{ quotaExceeded: true }, { stale: false }]);
  });

  test('makes getWeather fail as resource-exhausted, whatever X-Forwarded-For the guest sends', async () => {
    await backend.callFunction('getWeatherCells', { cellKeys: listCellKeys(3) }, '203.0.113.7');

    const call = backend.callFunction(
      'getWeather',
      { lat: 1, lon: 1 },
      '198.51.100.1, 203.0.113.7',
    );

    await expect(call).rejects.toMatchObject({ code: 'resource-exhausted' });
  });
});

describe.each(['WEATHER_TOTAL_CELLS_PER_DAY', 'WEATHER_TOTAL_CELLS_PER_HOUR'])('%s=10', (name) => {
  beforeEach(() => {
    backend.services.settings[name] = '10';
  });

  test('limits all guests together to 6 cells', async () => {
    await backend.getCells(listCellKeys(4, 1), GUEST);

    expect(await countServedCells(listCellKeys(10, 2), OTHER_GUEST)).toBe(2);
  });

  test('keeps 4 cells for signed-in users', async () => {
    await backend.getCells(listCellKeys(10, 1), GUEST);

    expect(await countServedCells(listCellKeys(10, 2), USER)).toBe(4);
  });
});

test('with default settings, a guest who requests 2,000 cells fetches 1,000', async () => {
  for (let latIndex = 0; latIndex < 10; latIndex += 1)
    await backend.getCells(listCellKeys(200, latIndex));

  expect(backend.upstream.requestedCellKeys).toHaveLength(1000);
});

test('a share given as a percentage fails with the name of the setting', async () => {
  backend.services.settings.WEATHER_SIGNED_IN_SHARE = '40';

  await expect(backend.getCells(['1_1'])).rejects.toThrow('WEATHER_SIGNED_IN_SHARE must be <= 1');
});
