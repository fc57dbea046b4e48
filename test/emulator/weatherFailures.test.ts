import * as logger from 'firebase-functions/logger';

import { rankForests } from '@/domain/scoring/rankForests';
import { HOUR_MS } from '@/domain/time/clock';
import { getCellCenter } from '@/domain/weather/cell';
import { listCellKeys, startWeatherBackend } from '@/test/support/weatherBackend';
import { createRequirements, FETCHED_AT, TODAY } from '@/test/support/weatherFactory';
import { readRecordedBody, sendJson } from '@/test/support/weatherUpstream';

jest.mock('firebase-functions/logger');

const CELL_KEYS = listCellKeys(2);
const [CELL_KEY] = CELL_KEYS;

function createDailyFault(modifyDaily) {
  return (response, forecasts) => {
    for (const forecast of forecasts) modifyDaily(forecast.daily);
    sendJson(response, forecasts);
  };
}

function createRecordedFault(status, fileName) {
  return (response) => response.writeHead(status).end(readRecordedBody(fileName));
}

function sendUnavailable(response) {
  response.writeHead(503).end('Service Unavailable');
}

function sendTruncatedJson(response, body) {
  response.end(JSON.stringify(body).slice(0, 500));
}

const GENERATED_FAULTS = [
  ['a timeout', () => {}, '50'],
  ['a timeout within the body', (response) => response.write('['), '50'],
  ['a connection reset', (response) => response.destroy()],
  ['status 429', (response) => response.writeHead(429).end()],
  ['status 503', sendUnavailable],
  ['truncated JSON', sendTruncatedJson],
  ['a null body', (response) => response.end('null')],
  ['a short location array', (response, forecasts) => sendJson(response, forecasts.slice(1))],
  ['a short column', createDailyFault((daily) => daily.precipitation_sum.pop())],
  ['a null for yesterday', createDailyFault((daily) => (daily.precipitation_sum[29] = null))],
  ['a null column', createDailyFault((daily) => daily.temperature_2m_mean.fill(null))],
];
const RECORDED_FAULTS = [
  ['the recorded 400', createRecordedFault(400, 'error-400.json')],
  ['the recorded 429', createRecordedFault(429, 'error-429.json')],
  ['the recorded null response', createRecordedFault(200, 'daily-all-null.json')],
  [
    'recorded locations without daily values',
    createRecordedFault(200, 'multi-hourly-england.json'),
  ],
];
const FAULTS = process.env.REAL_DATA ? [...GENERATED_FAULTS, ...RECORDED_FAULTS] : GENERATED_FAULTS;

let backend;

beforeEach(async () => {
  backend = await startWeatherBackend();
});

afterEach(() => backend.upstream.stopServer());

describe.each(FAULTS)('after %s', (_, sendFault, timeoutMs = undefined) => {
  async function getCellsWithFault() {
    backend.upstream.sendResponse = sendFault;
    backend.services.settings.WEATHER_TIMEOUT_MS = timeoutMs;
    const result = await backend.getCells(CELL_KEYS);
    backend.upstream.sendResponse = sendJson;
    delete backend.services.settings.WEATHER_TIMEOUT_MS;
    return result;
  }

  test('the last snapshot is served with its own time, flagged stale', async () => {
    const { cells } = await backend.getCells(CELL_KEYS);
    backend.advanceClock(2 * HOUR_MS);

    const result = await getCellsWithFault();

    expect(result.stale).toBe(true);
    expect(result.cells[CELL_KEY]).toEqual({
      ...cells[CELL_KEY],
      fetchedAt: FETCHED_AT,
      stale: true,
    });
  });

  test('a cell without a snapshot has no score', async () => {
    const { cells, stale } = await getCellsWithFault();

    const forest = { centroid: getCellCenter(CELL_KEY), forestType: null, distanceKm: 0 };
    const [{ score }] = rankForests(createRequirements(), [forest], cells, TODAY);
    expect({ score, stale }).toEqual({ score: null, stale: true });
  });

  test('an immediate retry fetches again', async () => {
    await getCellsWithFault();

    expect((await backend.getCells(CELL_KEYS)).stale).toBe(false);
  });
});

test('one malformed location does not affect the others', async () => {
  backend.upstream.sendResponse = (response, forecasts) => sendJson(response, [null, forecasts[1]]);

  const { cells } = await backend.getCells(CELL_KEYS);

  expect(Object.values(cells)).toMatchObject([{ cellKey: CELL_KEYS[1], stale: false }]);
});

test('a failed batch keeps the earlier batches and cancels the later ones', async () => {
  backend.upstream.sendResponse = jest.fn(sendUnavailable).mockImplementationOnce(sendJson);

  const { cells } = await backend.getCells(listCellKeys(201));

  expect(Object.keys(cells)).toEqual(listCellKeys(100));
  expect(backend.upstream.requestUrls).toHaveLength(2);
});

test('a failure is logged without the URL or the response text', async () => {
  backend.upstream.sendResponse = sendTruncatedJson;

  await backend.getCells(CELL_KEYS);

  expect(logger.warn).toHaveBeenLastCalledWith('Weather request failed', {
    reason: 'SyntaxError',
    cellCount: 2,
  });
});

describe('getWeather', () => {
  const location = { lat: 49.4, lon: 8.7 };

  test('acceptance check 12: returns the cached snapshot, flagged stale, after a timeout', async () => {
    const snapshot = await backend.callFunction('getWeather', location);
    backend.advanceClock(2 * HOUR_MS);
    backend.services.settings.WEATHER_TIMEOUT_MS = '50';
    backend.upstream.sendResponse = () => {};

    expect(await backend.callFunction('getWeather', location)).toEqual({
      ...snapshot,
      stale: true,
    });
  });

  test('fails as unavailable when there is no snapshot', async () => {
    backend.upstream.sendResponse = sendUnavailable;

    await expect(backend.callFunction('getWeather', location)).rejects.toMatchObject({
      code: 'unavailable',
    });
  });
});
