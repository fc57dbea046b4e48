import { createForestFunctions } from '@/functions/forests';

import { createGuestRequest, startWeatherBackend } from './weatherBackend';

export const SEARCH_SPECIES_ID = 'boletus-edulis';

/** One in-process instance of the forest functions, on an empty project with its own weather. */
export async function startSearchBackend() {
  const { services, upstream, advanceClock } = await startWeatherBackend();
  const { searchForests, searchDistantForests } = createForestFunctions(services);
  const createRequest = (origin, radiusKm = 25) =>
    createGuestRequest({ speciesId: SEARCH_SPECIES_ID, origin, radiusKm });
  return {
    firestore: services.firestore,
    upstream,
    advanceClock,
    searchNearest: (origin, radiusKm?) => searchForests.run(createRequest(origin, radiusKm)),
    searchDistant: (origin, radiusKm?) => searchDistantForests.run(createRequest(origin, radiusKm)),
  };
}

/** Size of the HTTP body in which a callable returns `result`. */
export function measureReplyBytes(result) {
  return Buffer.byteLength(JSON.stringify({ result }));
}
