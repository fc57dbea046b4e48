import { onCall } from 'firebase-functions/https';

import { searchRequestSchema } from '@/domain/search/searchRequestSchema';
import type { ServerServices } from '@/functions/services';
import { identifyCaller } from '@/functions/shared/caller';
import { parseRequest } from '@/functions/shared/parseRequest';

import { createForestSearch } from './forestSearch';

export function createForestFunctions(services: ServerServices) {
  const forestSearch = createForestSearch(services);
  const options = { secrets: services.secrets.weather };

  return {
    searchForests: onCall(options, (request) =>
      forestSearch.searchNearest(
        parseRequest(searchRequestSchema, request.data),
        identifyCaller(request),
      ),
    ),
    searchDistantForests: onCall(options, (request) =>
      forestSearch.searchDistant(
        parseRequest(searchRequestSchema, request.data),
        identifyCaller(request),
      ),
    ),
  };
}
