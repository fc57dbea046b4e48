import { useTranslation } from 'react-i18next';

import type { SpeciesTotal } from '@/domain/journalView/summary';
import { getSpeciesText } from '@/domain/species/text';
import { useCatalog } from '@/hooks/species/useCatalog';

/** Prefers the catalog's name, because one species' finds can be saved under several names. */
export function useSpeciesTotalName(): (total: SpeciesTotal) => string {
  const { t, i18n } = useTranslation('journal');
  const { speciesById } = useCatalog();
  return ({ speciesKey, speciesText }) => {
    const species = speciesById.get(speciesKey);
    return species
      ? getSpeciesText(species, i18n.language).commonName
      : speciesText || t('unidentified');
  };
}
