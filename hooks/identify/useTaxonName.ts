import type { Taxon } from '@/domain/identify/types';
import { useCatalog } from '@/hooks/species/useCatalog';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';

/** Returns a function that gives "Common name (Scientific name)", or the scientific name alone. */
export function useTaxonName(): (taxon: Taxon) => string {
  const { speciesById } = useCatalog();
  const getSpeciesText = useSpeciesText();
  return ({ speciesId, name }) => {
    const species = speciesId ? speciesById.get(speciesId) : undefined;
    const commonName = species ? getSpeciesText(species).commonName : name;
    return commonName === name ? name : `${commonName} (${name})`;
  };
}
