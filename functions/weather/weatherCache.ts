import { isFresh } from '@/domain/weather/freshness';
import type { CellWeather, WeatherCells } from '@/domain/weather/types';
import type { ServerServices } from '@/functions/services';
import type { Caller } from '@/functions/shared/caller';
import { evictLeastRecent, setMostRecent } from '@/functions/shared/lruMap';

import { loadCells, type LoadedCell } from './loadCells';

const MAX_MEMORY_CELLS = 5000;

interface WeatherCache {
  /** When a quota permits only some of `cellKeys`, the first ones are refreshed. */
  getCells(cellKeys: string[], caller: Caller): Promise<WeatherCells>;
}

/** The in-memory layer in front of Firestore. Create it once per function instance. */
export function createWeatherCache(services: ServerServices): WeatherCache {
  const memoryCells = new Map<string, CellWeather>();
  const pendingLoads = new Map<string, Promise<LoadedCell[]>>();

  function storeInMemory(weather: CellWeather): void {
    setMostRecent(memoryCells, weather.cellKey, weather);
    evictLeastRecent(memoryCells, MAX_MEMORY_CELLS);
  }

  async function startLoad(cellKeys: string[], caller: Caller): Promise<LoadedCell[]> {
    const load = loadCells(services, cellKeys, caller);
    for (const cellKey of cellKeys) pendingLoads.set(cellKey, load);
    try {
      const cells = await load;
      for (const { weather } of cells) if (weather) storeInMemory(weather);
      return cells;
    } finally {
      for (const cellKey of cellKeys) pendingLoads.delete(cellKey);
    }
  }

  async function joinLoads(cellKeys: string[], caller: Caller): Promise<LoadedCell[]> {
    const loads = new Set(cellKeys.flatMap((cellKey) => pendingLoads.get(cellKey) ?? []));
    const sharedCells = (await Promise.all(loads)).flat();
    const cells = sharedCells.filter((cell) => cellKeys.includes(cell.cellKey));
    // The quota that refused a shared load belongs to another caller.
    const refusedKeys = cells.filter((cell) => cell.quotaExceeded).map((cell) => cell.cellKey);
    const reloadedCells = await startLoad(refusedKeys, caller);
    return [...cells.filter((cell) => !cell.quotaExceeded), ...reloadedCells];
  }

  async function getCells(cellKeys: string[], caller: Caller): Promise<WeatherCells> {
    const timeMs = services.clock.getTime();
    const freshCells: LoadedCell[] = [];
    const pendingKeys: string[] = [];
    const missingKeys: string[] = [];
    for (const cellKey of new Set(cellKeys)) {
      const weather = memoryCells.get(cellKey) ?? null;
      if (isFresh(weather, timeMs)) freshCells.push({ cellKey, weather });
      else if (pendingLoads.has(cellKey)) pendingKeys.push(cellKey);
      else missingKeys.push(cellKey);
    }
    const [joinedCells, loadedCells] = await Promise.all([
      joinLoads(pendingKeys, caller),
      startLoad(missingKeys, caller),
    ]);
    return buildWeatherCells([...freshCells, ...joinedCells, ...loadedCells], timeMs);
  }

  return { getCells };
}

function buildWeatherCells(loadedCells: LoadedCell[], timeMs: number): WeatherCells {
  const result: WeatherCells = { cells: {}, stale: false, quotaExceeded: false };
  for (const { cellKey, weather, quotaExceeded } of loadedCells) {
    const stale = !isFresh(weather, timeMs);
    if (weather) result.cells[cellKey] = { ...weather, stale };
    if (stale) result.stale = true;
    if (quotaExceeded) result.quotaExceeded = true;
  }
  return result;
}
