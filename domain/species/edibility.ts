import type { Edibility, Species } from './types';

const DANGER_ORDER: Edibility[] = ['deadly', 'toxic', 'unknown', 'inedible', 'edible'];

export function isDangerous({ edibility }: Pick<Species, 'edibility'>): boolean {
  return edibility === 'toxic' || edibility === 'deadly';
}

/** Comparator that sorts the most dangerous species first. */
export function compareByDanger(first: Species, second: Species): number {
  return DANGER_ORDER.indexOf(first.edibility) - DANGER_ORDER.indexOf(second.edibility);
}
