interface CurrentWeather {
  tempC: number | null;
  humidityPct: number | null;
  precipMm: number | null;
}

export interface DailyWeather {
  /** Local date in the cell, YYYY-MM-DD. */
  date: string;
  precipMm: number | null;
  tempC: number | null;
  tempMaxC: number | null;
  tempMinC: number | null;
  humidityPct: number | null;
}

interface WeatherHeader {
  cellKey: string;
  /** ISO 8601 timestamp of the upstream response. */
  fetchedAt: string;
  utcOffsetSeconds: number;
  current: CurrentWeather;
  /** True when a refresh failed and this is the last stored snapshot. */
  stale: boolean;
}

export interface WeatherSnapshot extends WeatherHeader {
  daily: DailyWeather[];
}

/** Column-oriented form of WeatherSnapshot. Index 0 of each column is `startDate`. */
export interface CellWeather extends WeatherHeader {
  startDate: string;
  precipMm: (number | null)[];
  tempC: (number | null)[];
  tempMaxC: (number | null)[];
  tempMinC: (number | null)[];
  humidityPct: (number | null)[];
}

export interface WeatherCells {
  /** Keyed by cell key. A cell with no data is absent. */
  cells: Record<string, CellWeather>;
  /** True when the refresh failed for at least one requested cell. */
  stale: boolean;
  /** True when a quota prevented at least one refresh. Implies `stale`. */
  quotaExceeded: boolean;
}
