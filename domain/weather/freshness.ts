import { WEATHER_TTL_MS } from './limits';
import type { CellWeather } from './types';

export function isFresh(weather: CellWeather | null | undefined, timeMs: number): boolean {
  if (!weather || weather.stale) return false;
  // Absolute, so that a timestamp from a clock that ran ahead does not stay fresh indefinitely.
  return Math.abs(timeMs - Date.parse(weather.fetchedAt)) < WEATHER_TTL_MS;
}

/** The first of `candidates` with the latest `fetchedAt`. */
export function findNewestWeather(candidates: (CellWeather | undefined)[]): CellWeather | null {
  const [newest] = candidates
    .filter((weather) => weather !== undefined)
    .sort((a, b) => Date.parse(b.fetchedAt) - Date.parse(a.fetchedAt));
  return newest ?? null;
}
