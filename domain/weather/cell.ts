import type { Coordinates } from '@/domain/geo/coordinates';

const CELLS_PER_DEGREE = 10;
const ANTIMERIDIAN_INDEX = 180 * CELLS_PER_DEGREE;

/** Key of the nearest 0.1° cell in whole tenths, such as `494_87` for 49.41, 8.69. */
export function getCellKey({ lat, lon }: Coordinates): string {
  const latIndex = Math.round(lat * CELLS_PER_DEGREE);
  const lonIndex = Math.round(lon * CELLS_PER_DEGREE);
  return `${latIndex}_${lonIndex === ANTIMERIDIAN_INDEX ? -ANTIMERIDIAN_INDEX : lonIndex}`;
}

export function getCellCenter(cellKey: string): Coordinates {
  const [latIndex, lonIndex] = cellKey.split('_').map(Number);
  return { lat: latIndex / CELLS_PER_DEGREE, lon: lonIndex / CELLS_PER_DEGREE };
}

/** True only for the canonical key of a cell, so that one cell never has two cache entries. */
export function isCellKey(text: string): boolean {
  const center = getCellCenter(text);
  return Math.abs(center.lat) <= 90 && Math.abs(center.lon) <= 180 && getCellKey(center) === text;
}
