import { number, object } from 'yup';

import type { SpeciesResponse } from '@/domain/species/types';
import type { ServerServices } from '@/functions/services';
import { defineCallable } from '@/functions/shared/defineCallable';
import { parseRequest } from '@/functions/shared/parseRequest';

import { createCatalogCache } from './catalogCache';
import { createSpeciesPhotoFunction } from './speciesPhoto';

// The client SDK encodes an undefined field as null.
const requestSchema = object({ version: number().nullable() });

export function createSpeciesFunctions(services: ServerServices) {
  const catalogCache = createCatalogCache(services);

  return {
    getSpecies: defineCallable({}, async (request): Promise<SpeciesResponse> => {
      const callerVersion = parseRequest(requestSchema, request.data).version ?? 0;
      const { version, species } = await catalogCache.getCatalog();
      if (callerVersion >= version) return { version };
      return { version, species, speciesCount: species.length };
    }),
    getSpeciesPhoto: createSpeciesPhotoFunction(services.blobStore),
  };
}
