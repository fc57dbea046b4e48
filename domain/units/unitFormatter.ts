import type { Coordinates } from '@/domain/geo/coordinates';

import { ACRES_PER_HECTARE, FEET_PER_MILE, KM_PER_MILE, MM_PER_INCH } from './conversionFactors';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export type UnitFormatter = ReturnType<typeof createUnitFormatter>;

/** Every input is metric; `units` affects only the output text. */
export function createUnitFormatter(units: UnitSystem, language: string) {
  const isImperial = units === 'imperial';
  const numberFormats = [0, 1, 2].map(
    (maximumFractionDigits) => new Intl.NumberFormat(language, { maximumFractionDigits }),
  );
  const percentFormat = new Intl.NumberFormat(language, { style: 'percent' });

  function formatNumber(value: number, fractionDigits: 0 | 1 | 2 = 0): string {
    // Intl prints "-0" for a negative value that rounds to zero.
    const roundsToZero = Math.abs(value) < 0.5 / 10 ** fractionDigits;
    return numberFormats[fractionDigits].format(roundsToZero ? 0 : value);
  }

  function formatQuantity(value: number, fractionDigits: 0 | 1 | 2, symbol: string): string {
    return `${formatNumber(value, fractionDigits)}\u00A0${symbol}`;
  }

  function formatDistance(distanceKm: number): string {
    if (isImperial) {
      const miles = distanceKm / KM_PER_MILE;
      if (miles < 0.2) return formatQuantity(roundToTens(miles * FEET_PER_MILE), 0, 'ft');
      return formatQuantity(miles, miles < 10 ? 1 : 0, 'mi');
    }
    if (distanceKm < 0.995) return formatQuantity(roundToTens(distanceKm * 1000), 0, 'm');
    return formatQuantity(distanceKm, distanceKm < 10 ? 1 : 0, 'km');
  }

  function convertTemperature(tempC: number): number {
    return isImperial ? (tempC * 9) / 5 + 32 : tempC;
  }

  function formatTemperature(tempC: number, fractionDigits: 0 | 1 = 0): string {
    return formatQuantity(convertTemperature(tempC), fractionDigits, isImperial ? '°F' : '°C');
  }

  const rainSymbol = isImperial ? 'in' : 'mm';

  function convertRain(rainMm: number): number {
    return isImperial ? rainMm / MM_PER_INCH : rainMm;
  }

  return {
    units,
    rainSymbol,
    convertRain,
    formatNumber,
    formatDistance,
    formatTemperature,
    formatTemperatureRange: (minC: number, maxC: number) =>
      `${formatNumber(convertTemperature(minC))}–${formatTemperature(maxC)}`,
    formatRain: (rainMm: number) =>
      formatQuantity(convertRain(rainMm), isImperial ? 2 : 1, rainSymbol),
    formatArea: (areaHa: number) =>
      isImperial
        ? formatQuantity(areaHa * ACRES_PER_HECTARE, 0, 'ac')
        : formatQuantity(areaHa, areaHa < 10 ? 1 : 0, 'ha'),
    formatPercent: (percent: number) => percentFormat.format(percent / 100),
    // Always a decimal point, so that the text can be pasted into a map app.
    formatCoordinates: ({ lat, lon }: Coordinates) => `${lat.toFixed(4)}, ${lon.toFixed(4)}`,
  };
}

/** Values under 100 keep unit precision, which a GPS accuracy needs. */
function roundToTens(value: number): number {
  return value < 100 ? value : Math.round(value / 10) * 10;
}
