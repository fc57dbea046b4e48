import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import type { Coordinates } from '@/domain/geo/coordinates';
import { getAvailability, sortByAvailability } from '@/domain/planning/speciesOrder';
import type { Species } from '@/domain/species/types';
import { useCatalog } from '@/hooks/species/useCatalog';
import { useSeasonContext } from '@/hooks/species/useSeasonContext';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';

/** The species that can be searched for, with those in season at `origin` first. */
export function useSearchableSpecies(origin: Coordinates | null) {
  const { t, i18n } = useTranslation('search');
  const catalog = useCatalog();
  const getText = useSpeciesText();
  const { date } = useSeasonContext();
  const { defaultMapRegion } = useServices();
  const { lat, lon } = origin ?? defaultMapRegion.center;

  const options = useMemo(() => {
    const collator = new Intl.Collator(i18n.language);
    const alphabetical = catalog.species
      .filter((species) => species.supportedForSearch)
      .sort((a, b) => collator.compare(getText(a).commonName, getText(b).commonName));
    return sortByAvailability(alphabetical, { lat, lon }, date);
  }, [catalog.species, getText, i18n.language, lat, lon, date]);

  const getCaption = (species: Species) =>
    t(`availability.${getAvailability(species, { lat, lon }, date)}`);

  return { options, getCaption };
}
