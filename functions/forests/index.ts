import { searchRequestSchema } from '@/domain/search/searchRequestSchema';
import type { ServerServices } from '@/functions/services';
import { identifyCaller } from '@/functions/shared/caller';
import { defineCallable } from '@/functions/shared/defineCallable';
import { parseRequest } from '@/functions/shared/parseRequest';

import { createForestSearch } from './forestSearch';

export function createForestFunctions(services: ServerServices) {
  const forestSearch = createForestSearch(services);
  const options = { secrets: services.secrets.weather };

  return {
    searchForests: defineCallable(options, (request) =>
      forestSearch.searchNearest(
        parseRequest(searchRequestSchema, request.data),
        identifyCaller(request),
      ),
    ),
    searchDistantForests: defineCallable(options, (request) =>
      forestSearch.searchDistant(
        parseRequest(searchRequestSchema, request.data),
        identifyCaller(request),
      ),
    ),
  };
}
