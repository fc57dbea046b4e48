import type { SpeciesCatalog } from '@/domain/species/types';

import compiledCatalog from './generated/catalog.json';

/** `npm run content:build` validates the records and writes the JSON, so the cast is sound. */
export const bundledCatalog = compiledCatalog as unknown as SpeciesCatalog;
