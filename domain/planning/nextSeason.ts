import { getLocalSeasonMonths } from '@/domain/scoring/season';
import { getMonth } from '@/domain/time/localDate';

/** The first season month (1-12) after the month of `date`, at latitude `lat`. */
export function findNextSeasonMonth(seasonMonths: number[], date: string, lat: number): number {
  const currentMonth = getMonth(date);
  const localMonths = getLocalSeasonMonths(seasonMonths, lat);
  return localMonths.find((month) => month > currentMonth) ?? localMonths[0];
}
