import { useMemo } from 'react';

import { filterSpecies, type SpeciesFilters } from '@/domain/species/filters';
import { sortByCommonName } from '@/domain/species/text';
import type { Species } from '@/domain/species/types';
import { useSettingsStore } from '@/stores/settingsStore';

import { useCatalog } from './useCatalog';
import { useSeasonContext } from './useSeasonContext';

/** The species that pass `filters`, in the alphabetical order of the user's language. */
export function useFilteredSpecies(filters: SpeciesFilters): Species[] {
  const { species } = useCatalog();
  const language = useSettingsStore((settings) => settings.language);
  const season = useSeasonContext();
  const sortedSpecies = useMemo(() => sortByCommonName(species, language), [species, language]);
  return useMemo(
    () => filterSpecies(sortedSpecies, filters, season),
    [sortedSpecies, filters, season],
  );
}
