import { decode, encode } from '@googlemaps/polyline-codec';

import type { CellWeather } from '@/domain/weather/types';

type Column = (number | null)[];

/** CellWeather as a search reply carries it, at about 40% of its size in JSON. */
export type EncodedCellWeather = [
  cellKey: string,
  fetchedAt: string,
  utcOffsetSeconds: number,
  stale: boolean,
  current: [tempC: number | null, humidityPct: number | null, precipMm: number | null],
  startDate: string,
  dayCount: number,
  columns: string[],
];

/** Outside the physical range of every weather variable. */
const NULL_SENTINEL = -999;
/** Further decimals are rounded, because the polyline codec computes with 32-bit integers. */
const MAX_PRECISION = 4;

/** Every column of `weather` must have the same length. */
export function encodeCellWeather(weather: CellWeather): EncodedCellWeather {
  const { current, precipMm, tempC, tempMaxC, tempMinC, humidityPct } = weather;
  return [
    weather.cellKey,
    weather.fetchedAt,
    weather.utcOffsetSeconds,
    weather.stale,
    [current.tempC, current.humidityPct, current.precipMm],
    weather.startDate,
    precipMm.length,
    [precipMm, tempC, tempMaxC, tempMinC, humidityPct].map(encodeColumn),
  ];
}

/** Returns the cells keyed by cell key. */
export function decodeWeatherCells(cells: EncodedCellWeather[]): Record<string, CellWeather> {
  return Object.fromEntries(
    cells.map(decodeCellWeather).map((weather) => [weather.cellKey, weather]),
  );
}

function decodeCellWeather(cell: EncodedCellWeather): CellWeather {
  const [cellKey, fetchedAt, utcOffsetSeconds, stale, current, startDate, dayCount, columns] = cell;
  const [precipMm, tempC, tempMaxC, tempMinC, humidityPct] = columns.map((column) =>
    decodeColumn(column, dayCount),
  );
  return {
    cellKey,
    fetchedAt,
    utcOffsetSeconds,
    stale,
    current: { tempC: current[0], humidityPct: current[1], precipMm: current[2] },
    startDate,
    precipMm,
    tempC,
    tempMaxC,
    tempMinC,
    humidityPct,
  };
}

/** One digit for the number of decimals, then a polyline in which each point holds two days. */
function encodeColumn(column: Column): string {
  const values = column.map((value) => value ?? NULL_SENTINEL);
  const points: number[][] = [];
  for (let index = 0; index < values.length; index += 2) {
    points.push([values[index], values[index + 1] ?? values[index]]);
  }
  const precision = findPrecision(values);
  return `${precision}${encode(points, precision)}`;
}

function decodeColumn(text: string, dayCount: number): Column {
  return decode(text.slice(1), Number(text[0]))
    .flat()
    .slice(0, dayCount)
    .map((value) => (value === NULL_SENTINEL ? null : value));
}

/** The smallest number of decimals that represents all `values` exactly. */
function findPrecision(values: number[]): number {
  for (let precision = 0; precision < MAX_PRECISION; precision++) {
    const factor = 10 ** precision;
    if (values.every((value) => Math.round(value * factor) / factor === value)) return precision;
  }
  return MAX_PRECISION;
}
