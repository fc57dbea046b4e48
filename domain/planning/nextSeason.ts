import moment from 'moment';

import { getLocalSeasonMonths } from '@/domain/scoring/season';

/** The first season month (1-12) after the month of `date`, at latitude `lat`. */
export function findNextSeasonMonth(seasonMonths: number[], date: string, lat: number): number {
  const currentMonth = moment.utc(date).month() + 1;
  const localMonths = getLocalSeasonMonths(seasonMonths, lat);
  return localMonths.find((month) => month > currentMonth) ?? localMonths[0];
}
