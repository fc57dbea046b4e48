import { bundledCatalog } from '@/content/catalog';
import type { SpeciesCatalog } from '@/domain/species/types';

import { readCatalog, readManifest, type CatalogServices } from './catalogStorage';

interface CatalogCache {
  /** Resolves to the newer of the published and the bundled catalogue. */
  getCatalog(): Promise<SpeciesCatalog>;
}

/** A call costs one small document read; the species list is loaded only when its version rises. */
export function createCatalogCache(services: CatalogServices): CatalogCache {
  let cachedCatalog = bundledCatalog;

  return {
    async getCatalog() {
      const manifest = await readManifest(services);
      if (manifest && manifest.version > cachedCatalog.version) {
        cachedCatalog = (await readCatalog(services, manifest)) ?? cachedCatalog;
      }
      return cachedCatalog;
    },
  };
}
