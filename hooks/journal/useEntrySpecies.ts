import type { Species } from '@/domain/species/types';
import { useCatalog } from '@/hooks/species/useCatalog';

/** Undefined for a typed name, and for a species that has left the catalog. */
export function useEntrySpecies(speciesId: string | null | undefined): Species | undefined {
  const { speciesById } = useCatalog();
  return speciesId ? speciesById.get(speciesId) : undefined;
}
