import { hashIntegers, sampleNoise } from '@/dev/noise';
import { convertToRadians, type Coordinates } from '@/domain/geo/coordinates';
import { DAY_MS } from '@/domain/time/clock';

/** Selected for varied October scores around the sample woods. */
const SEEDS = { wetness: 5991, elevation: 5992, front: 5993, airMass: 5994, shower: 5995 };
const DAYS_PER_YEAR = 365.2425;
/** 20 July, counted from 1 January. */
const WARMEST_NORTHERN_DAY = 200;
const WARMEST_HOUR = 15;

interface GeneratedDay {
  precipMm: number;
  tempC: number;
  tempMinC: number;
  tempMaxC: number;
  humidityPct: number;
}

/**
 * Weather as a pure function of location and date. Local contrast is far stronger than in nature,
 * so that one search shows all three score bands.
 */
export function generateDay({ lat, lon }: Coordinates, date: string): GeneratedDay {
  const dayIndex = Date.parse(date) / DAY_MS;
  const wetness = increaseContrast(
    sampleNoise(SEEDS.wetness, lat / 0.2, lon / 0.3, dayIndex / 180),
  );
  const elevation = sampleNoise(SEEDS.elevation, lat / 0.25, lon / 0.35, 0);
  const front = increaseContrast(sampleNoise(SEEDS.front, lat / 2, lon / 2, dayIndex / 2.3));
  const airMass = increaseContrast(sampleNoise(SEEDS.airMass, lat / 8, lon / 8, dayIndex / 5));
  const shower = hashIntegers(SEEDS.shower, Math.round(lat * 10), Math.round(lon * 10), dayIndex);

  const precipMm = Math.max(0, front - 0.5) * (2 + 34 * wetness ** 2) * (0.5 + shower);
  const tempC = computeClimateTempC(lat, dayIndex) + 7 * (airMass - 0.5) - 13 * (elevation - 0.5);
  const amplitudeC = 6 - 4 * front;
  return {
    precipMm: roundToTenth(precipMm),
    tempC: roundToTenth(tempC),
    tempMinC: roundToTenth(tempC - amplitudeC),
    tempMaxC: roundToTenth(tempC + amplitudeC),
    humidityPct: Math.min(99, Math.round(47 + 32 * wetness + 26 * front + 3 * shower)),
  };
}

export function generateCurrentWeather(day: GeneratedDay, localHour: number) {
  const warmth = Math.cos(((localHour - WARMEST_HOUR) / 24) * 2 * Math.PI);
  return {
    tempC: roundToTenth(day.tempC + (day.tempMaxC - day.tempC) * warmth),
    humidityPct: Math.min(100, Math.round(day.humidityPct - 8 * warmth)),
    // The protocol reports 15 minutes; the day's rain is spread over six hours.
    precipMm: roundToTenth(day.precipMm / 24),
  };
}

function computeClimateTempC(lat: number, dayIndex: number): number {
  const annualMeanC = 27 - 32 * Math.abs(Math.sin(convertToRadians(lat))) ** 2.4;
  const seasonPhase = ((dayIndex - WARMEST_NORTHERN_DAY) / DAYS_PER_YEAR) * 2 * Math.PI;
  // The sign of `lat` reverses the seasons south of the equator.
  return annualMeanC + 0.18 * lat * Math.cos(seasonPhase);
}

/** Interpolated noise clusters around 0.5; this spreads it over [0, 1]. */
function increaseContrast(value: number): number {
  return Math.min(1, Math.max(0, 0.5 + 1.8 * (value - 0.5)));
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
