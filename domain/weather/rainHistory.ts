import { computeSum } from '@/domain/scoring/arithmetic';
import { addDays, listDates } from '@/domain/time/localDate';

import { getDailyWeather, getFetchDate } from './snapshot';
import type { CellWeather, DailyWeather } from './types';

const RAIN_HISTORY_DAYS = 14;

interface RainHistory {
  /** Oldest first. */
  days: DailyWeather[];
  /** Null when a day has no value. */
  totalMm: number | null;
}

/** Ends before the fetch date, so that an old snapshot never reports a forecast as fallen rain. */
export function getRainHistory(cellWeather: CellWeather): RainHistory {
  const startDate = addDays(getFetchDate(cellWeather), -RAIN_HISTORY_DAYS);
  const days = listDates(startDate, RAIN_HISTORY_DAYS).map((date) =>
    getDailyWeather(cellWeather, date),
  );
  const amounts = days.map((day) => day.precipMm);
  return { days, totalMm: amounts.every((amount) => amount !== null) ? computeSum(amounts) : null };
}
