import type { SpeciesRequirements } from '@/domain/species/types';
import { getDailyWeather } from '@/domain/weather/snapshot';
import type { CellWeather } from '@/domain/weather/types';

import { computeSum } from './arithmetic';
import { readWindow } from './conditions';

export type RangeCheck =
  { status: 'within' | 'below' | 'above'; value: number } | { status: 'unknown'; value: null };

interface DayChecks {
  /** The sum over `rainWindowDays` before the date, as in the score. */
  rain: RangeCheck;
  /** The date's own mean. */
  temperature: RangeCheck;
  /** The date's own mean. */
  humidity: RangeCheck;
}

/** Compares the weather of one date with each range of `requirements`. */
export function checkDay(
  requirements: SpeciesRequirements,
  cellWeather: CellWeather,
  date: string,
): DayChecks {
  const day = getDailyWeather(cellWeather, date);
  const rain = readWindow(cellWeather, 'precipMm', date, requirements.rainWindowDays);
  return {
    rain: checkRange(rain && computeSum(rain), requirements.minRainMm, Infinity),
    temperature: checkRange(day.tempC, requirements.tempMinC, requirements.tempMaxC),
    humidity: checkRange(day.humidityPct, requirements.humidityMinPct, Infinity),
  };
}

function checkRange(value: number | null, min: number, max: number): RangeCheck {
  if (value === null) return { status: 'unknown', value };
  if (value < min) return { status: 'below', value };
  return { status: value > max ? 'above' : 'within', value };
}
