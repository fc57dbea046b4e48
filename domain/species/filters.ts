import type { ForestType } from '@/domain/forests/types';
import { isInSeason } from '@/domain/scoring/season';

import type { Edibility, Species, Underside } from './types';

/** An empty list does not restrict; within a list, any value matches. */
export interface SpeciesFilters {
  inSeasonOnly: boolean;
  edibilities: Edibility[];
  forestTypes: ForestType[];
  undersides: Underside[];
}

/** The local date and the latitude that decide what is in season. */
export interface SeasonContext {
  date: string;
  lat: number;
}

export const EMPTY_FILTERS: SpeciesFilters = {
  inSeasonOnly: false,
  edibilities: [],
  forestTypes: [],
  undersides: [],
};

export function countSelectedOptions({
  edibilities,
  forestTypes,
  undersides,
}: SpeciesFilters): number {
  return edibilities.length + forestTypes.length + undersides.length;
}

export function filterSpecies(
  allSpecies: Species[],
  filters: SpeciesFilters,
  { date, lat }: SeasonContext,
): Species[] {
  return allSpecies.filter(
    (species) =>
      matchesSelection(filters.edibilities, [species.edibility]) &&
      matchesSelection(filters.forestTypes, species.forestTypes) &&
      matchesSelection(filters.undersides, [species.underside]) &&
      (!filters.inSeasonOnly || isInSeason(species.seasonMonths, date, lat)),
  );
}

function matchesSelection<T>(selection: T[], values: T[]): boolean {
  return selection.length === 0 || values.some((value) => selection.includes(value));
}
