import type { Coordinates } from '@/domain/geo/coordinates';
import { getCellCenter } from '@/domain/weather/cell';
import { convertToCellWeather } from '@/domain/weather/snapshot';
import type { CellWeather, WeatherCells, WeatherSnapshot } from '@/domain/weather/types';

import { callFunction } from './callFunction';

/** Sends the cell centre, so the exact position stays on the device. */
export async function fetchCellWeather(cellKey: string): Promise<CellWeather> {
  const center = getCellCenter(cellKey);
  return convertToCellWeather(
    await callFunction<Coordinates, WeatherSnapshot>('getWeather', center),
  );
}

export function fetchWeatherCells(cellKeys: string[]): Promise<WeatherCells> {
  return callFunction('getWeatherCells', { cellKeys });
}
