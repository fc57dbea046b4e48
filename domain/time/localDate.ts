// A local date is a YYYY-MM-DD string. Arithmetic runs in UTC, so the device's zone has no effect.
import { DAY_MS, SECOND_MS } from './clock';

export function getLocalDate(timeMs: number, utcOffsetSeconds: number): string {
  return new Date(timeMs + utcOffsetSeconds * SECOND_MS).toISOString().slice(0, 10);
}

/** Returns 1-12. */
export function getMonth(date: string): number {
  return new Date(date).getUTCMonth() + 1;
}

export function addDays(date: string, dayCount: number): string {
  return getLocalDate(Date.parse(date) + dayCount * DAY_MS, 0);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function listDates(startDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/** Solar time offset at `lon`, in whole hours, for when the time zone is unknown. */
export function estimateUtcOffsetSeconds(lon: number): number {
  return Math.round(lon / 15) * 3600;
}
