import type { Coordinates } from '@/domain/geo/coordinates';
import { SECOND_MS } from '@/domain/time/clock';
import {
  addDays,
  estimateUtcOffsetSeconds,
  getLocalDate,
  listDates,
} from '@/domain/time/localDate';

import { generateCurrentWeather, generateDay } from './generateWeather';

/** Builds the Open-Meteo response body for `query`. Throws RangeError for an invalid parameter. */
export function buildForecastResponse(query: URLSearchParams, timeMs: number) {
  const latitudes = parseNumbers('latitude', query.get('latitude') ?? '', -90, 90);
  const longitudes = parseNumbers('longitude', query.get('longitude') ?? '', -180, 180);
  const [pastDays] = parseNumbers('past_days', query.get('past_days') ?? '0', 0, 92);
  const [forecastDays] = parseNumbers('forecast_days', query.get('forecast_days') ?? '7', 0, 16);
  if (latitudes.length !== longitudes.length) {
    throw new RangeError('latitude and longitude must have the same number of elements');
  }
  const forecasts = latitudes.map((lat, index) =>
    buildForecast({ lat, lon: longitudes[index] }, timeMs, pastDays, forecastDays),
  );
  return forecasts.length === 1 ? forecasts[0] : forecasts;
}

function parseNumbers(name: string, text: string, min: number, max: number): number[] {
  const values = text.split(',').map(parseFloat);
  if (!values.every((value) => value >= min && value <= max)) {
    throw new RangeError(`${name} must be in the range ${min} to ${max}`);
  }
  return values;
}

function buildForecast(
  location: Coordinates,
  timeMs: number,
  pastDays: number,
  forecastDays: number,
) {
  const utcOffsetSeconds = estimateUtcOffsetSeconds(location.lon);
  const localTime = new Date(timeMs + utcOffsetSeconds * SECOND_MS);
  const today = getLocalDate(timeMs, utcOffsetSeconds);
  const dates = listDates(addDays(today, -pastDays), pastDays + forecastDays);
  const days = dates.map((date) => generateDay(location, date));
  const current = generateCurrentWeather(generateDay(location, today), localTime.getUTCHours());
  return {
    latitude: location.lat,
    longitude: location.lon,
    utc_offset_seconds: utcOffsetSeconds,
    current: {
      time: localTime.toISOString().slice(0, 16),
      interval: 900,
      temperature_2m: current.tempC,
      relative_humidity_2m: current.humidityPct,
      precipitation: current.precipMm,
    },
    daily: {
      time: dates,
      precipitation_sum: days.map((day) => day.precipMm),
      temperature_2m_mean: days.map((day) => day.tempC),
      temperature_2m_min: days.map((day) => day.tempMinC),
      temperature_2m_max: days.map((day) => day.tempMaxC),
      relative_humidity_2m_mean: days.map((day) => day.humidityPct),
    },
  };
}
