import type { Species } from '@/domain/species/types';
import { useCatalog } from '@/hooks/species/useCatalog';

/** Undefined without a `speciesId`, and for a species that has left the catalog. */
export function useSpecies(speciesId: string | null | undefined): Species | undefined {
  const { speciesById } = useCatalog();
  return speciesId ? speciesById.get(speciesId) : undefined;
}
