import { MINUTE_MS } from '@/domain/time/clock';

/** Days of history in a snapshot; also the largest `rainWindowDays`. */
export const HISTORY_DAYS = 30;
/** Days of forecast in a snapshot, including the fetch date. */
export const FORECAST_DAYS = 7;
export const WEATHER_TTL_MS = 60 * MINUTE_MS;
/** Largest `cellKeys` array that getWeatherCells accepts. */
export const MAX_CELLS_PER_CALL = 200;
