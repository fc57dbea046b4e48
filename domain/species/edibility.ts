import type { Edibility, Species } from './types';

/** Most dangerous first. */
export const DANGEROUS_EDIBILITIES = ['deadly', 'toxic'] as const;

const DANGER_ORDER: Edibility[] = [...DANGEROUS_EDIBILITIES, 'unknown', 'inedible', 'edible'];

export function isDangerous({ edibility }: Pick<Species, 'edibility'>): boolean {
  return DANGEROUS_EDIBILITIES.some((level) => level === edibility);
}

/** Comparator that sorts the most dangerous species first. */
export function compareByDanger(first: Species, second: Species): number {
  return DANGER_ORDER.indexOf(first.edibility) - DANGER_ORDER.indexOf(second.edibility);
}
