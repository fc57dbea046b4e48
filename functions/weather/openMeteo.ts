import * as logger from 'firebase-functions/logger';

import { splitIntoBatches } from '@/domain/batches';
import { SECOND_MS, type Clock } from '@/domain/time/clock';
import { getCellCenter } from '@/domain/weather/cell';
import { FORECAST_DAYS, HISTORY_DAYS } from '@/domain/weather/limits';
import type { CellWeather } from '@/domain/weather/types';
import type { Settings } from '@/functions/services';
import { getEndpointUrl, getNumberSetting, getOptionalSetting } from '@/functions/shared/settings';

import { CURRENT_VARIABLES, DAILY_VARIABLES, parseForecast } from './parseForecast';

const MAX_LOCATIONS_PER_REQUEST = 100;

export interface WeatherEndpoint {
  url: URL;
  apiKey: string | undefined;
  /** Applies to all requests of one fetchCells call together. */
  timeoutMs: number;
}

/** Its message holds no URL and no response text, so it is safe to log. */
class WeatherResponseError extends Error {}

export function getWeatherEndpoint(settings: Settings): WeatherEndpoint {
  return {
    url: getEndpointUrl(settings, 'WEATHER_URL', '/v1/forecast'),
    apiKey: getOptionalSetting(settings, 'WEATHER_KEY'),
    timeoutMs: Math.ceil(getNumberSetting(settings, 'WEATHER_TIMEOUT_MS', 10 * SECOND_MS)),
  };
}

/**
 * Fetches `cellKeys` in sequential batches and stops at the first failed request. The result has an
 * entry for each cell that the service answered; the entry is null when that answer is unusable.
 */
export async function fetchCells(
  endpoint: WeatherEndpoint,
  cellKeys: string[],
  clock: Clock,
): Promise<Map<string, CellWeather | null>> {
  const signal = AbortSignal.timeout(endpoint.timeoutMs);
  const cells = new Map<string, CellWeather | null>();
  try {
    for (const batchKeys of splitIntoBatches(cellKeys, MAX_LOCATIONS_PER_REQUEST)) {
      const forecasts = await requestForecasts(endpoint, batchKeys, signal);
      const fetchedAt = new Date(clock.getTime()).toISOString();
      // Matched by index: the response holds the model's grid coordinates, not the requested ones.
      batchKeys.forEach((cellKey, index) => {
        cells.set(cellKey, parseForecast(forecasts[index], cellKey, fetchedAt));
      });
    }
  } catch (error) {
    const reason = error instanceof WeatherResponseError ? error.message : (error as Error).name;
    logger.warn('Weather request failed', { reason, cellCount: cellKeys.length - cells.size });
  }
  return cells;
}

async function requestForecasts(
  endpoint: WeatherEndpoint,
  cellKeys: string[],
  signal: AbortSignal,
): Promise<unknown[]> {
  const response = await fetch(buildForecastUrl(endpoint, cellKeys), { signal });
  const text = await response.text();
  if (!response.ok) throw new WeatherResponseError(`HTTP status ${response.status}`);

  // One location is answered with an object, several with an array.
  const body: unknown = JSON.parse(text);
  const forecasts = Array.isArray(body) ? body : [body];
  if (forecasts.length !== cellKeys.length) {
    throw new WeatherResponseError(
      `Expected ${cellKeys.length} locations, got ${forecasts.length}`,
    );
  }
  return forecasts;
}

function buildForecastUrl({ url, apiKey }: WeatherEndpoint, cellKeys: string[]): string {
  const centers = cellKeys.map(getCellCenter);
  const query = new URLSearchParams({
    latitude: centers.map((center) => center.lat).join(','),
    longitude: centers.map((center) => center.lon).join(','),
    // `nan` selects the grid cell's mean elevation, not that of a summit at its centre.
    elevation: centers.map(() => 'nan').join(','),
    timezone: 'auto',
    past_days: String(HISTORY_DAYS),
    forecast_days: String(FORECAST_DAYS),
    daily: DAILY_VARIABLES.join(','),
    current: CURRENT_VARIABLES.join(','),
  });
  if (apiKey) query.set('apikey', apiKey);
  return `${url.href}?${query}`;
}
