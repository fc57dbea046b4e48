import { create } from 'zustand';

import { bundledCatalog } from '@/content/catalog';
import type { Species, SpeciesCatalog } from '@/domain/species/types';

export interface IndexedCatalog extends SpeciesCatalog {
  speciesById: Map<string, Species>;
}

function indexCatalog(catalog: SpeciesCatalog): IndexedCatalog {
  return { ...catalog, speciesById: new Map(catalog.species.map((entry) => [entry.id, entry])) };
}

export const useCatalogStore = create<IndexedCatalog>(() => indexCatalog(bundledCatalog));

/** Ignores a catalogue that is not newer than the current one. */
export function applyCatalog(catalog: SpeciesCatalog): void {
  if (catalog.version > useCatalogStore.getState().version) {
    useCatalogStore.setState(indexCatalog(catalog));
  }
}
