import { InvalidArgumentError } from 'commander';

import type { Coordinates } from '@/domain/geo/coordinates';
import { coordinatesSchema } from '@/domain/geo/coordinatesSchema';

import { MAX_OVERPASS_RADIUS_KM } from './input/overpassSource';

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
/** Above this, the limit would drop whole grid pieces of a large forest at high latitudes. */
const MAX_MIN_AREA_HA = 500;

/** Accepts "49.41,8.69", "49.41, 8.69" and "49.41 8.69". */
export function parseCenter(text: string): Coordinates {
  const values = text
    .trim()
    .split(/\s*[,;]\s*|\s+/)
    .map(parseDecimal);
  const center = { lat: values[0], lon: values[1] };
  if (values.length !== 2 || !coordinatesSchema.isValidSync(center)) {
    throw new InvalidArgumentError(
      'Expected LAT,LON in decimal degrees without a space, such as 49.409,8.695.',
    );
  }
  return center;
}

export function parseRadiusKm(text: string): number {
  const radiusKm = parseDecimal(text.replace(/km\s*$/i, ''));
  if (!(radiusKm > 0 && radiusKm <= MAX_OVERPASS_RADIUS_KM)) {
    throw new InvalidArgumentError(
      `Expected kilometres above 0 and up to ${MAX_OVERPASS_RADIUS_KM}. Import a larger area from a file.`,
    );
  }
  return radiusKm;
}

export function parseMinAreaHa(text: string): number {
  const areaHa = parseDecimal(text.replace(/ha\s*$/i, ''));
  if (!(areaHa >= 0 && areaHa <= MAX_MIN_AREA_HA)) {
    throw new InvalidArgumentError(`Expected hectares from 0 to ${MAX_MIN_AREA_HA}, such as 2.5.`);
  }
  return areaHa;
}

/** Returns NaN for anything but a decimal number. Web pages often print the minus sign as U+2212. */
function parseDecimal(text: string): number {
  const normalized = text.trim().replace('−', '-');
  return DECIMAL_PATTERN.test(normalized) ? Number(normalized) : NaN;
}
