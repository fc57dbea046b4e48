import { bundledCatalog } from '@/content/catalog';
import { getFunctionsUrl, LOOPBACK_HOST } from '@/dev/endpoints';
import { publishSpecies } from '@/scripts/species/publishSpecies';

import { getSharedServices } from './emulatorServices';

/** Publishes `species` to the shared backend. A browser test that calls this is tagged @publishes. */
export function publishCatalog(species = bundledCatalog.species) {
  return publishSpecies(
    getSharedServices(),
    { ...bundledCatalog, species },
    { functionsUrl: getFunctionsUrl(LOOPBACK_HOST), includeUnconfirmedCredits: true },
  );
}
