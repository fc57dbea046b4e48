import { getMonth } from '@/domain/time/localDate';

/** `seasonMonths` are northern; south of the equator they shift by six. Sorted ascending. */
export function getLocalSeasonMonths(seasonMonths: number[], lat: number): number[] {
  const monthShift = lat < 0 ? 6 : 0;
  return seasonMonths.map((month) => ((month - 1 + monthShift) % 12) + 1).sort((a, b) => a - b);
}

export function isInSeason(seasonMonths: number[], date: string, lat: number): boolean {
  return getLocalSeasonMonths(seasonMonths, lat).includes(getMonth(date));
}
