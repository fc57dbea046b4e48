import { createForestFunctions } from '@/functions/forests';

import { createGuestRequest, startWeatherBackend } from './weatherBackend';

export const SEARCH_SPECIES_ID = 'boletus-edulis';

/** One in-process instance of the forest functions, on an empty project with its own weather. */
export async function startSearchBackend() {
  const { services, upstream } = await startWeatherBackend();
  const { searchForests } = createForestFunctions(services);
  return {
    firestore: services.firestore,
    upstream,
    searchNearest: (origin, radiusKm = 25) =>
      searchForests.run(createGuestRequest({ speciesId: SEARCH_SPECIES_ID, origin, radiusKm })),
  };
}

/** Size of the HTTP body in which a callable returns `result`. */
export function measureReplyBytes(result) {
  return Buffer.byteLength(JSON.stringify({ result }));
}
