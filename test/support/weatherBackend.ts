import { createWeatherFunctions } from '@/functions/weather';
import { createWeatherCache } from '@/functions/weather/weatherCache';

import { createIsolatedServices } from './emulatorServices';
import { FETCHED_AT } from './weatherFactory';
import { startWeatherUpstream } from './weatherUpstream';

export const GUEST = { id: 'guest', isSignedIn: false };

export function listCellKeys(cellCount, latIndex = 494) {
  return Array.from({ length: cellCount }, (_, lonIndex) => `${latIndex}_${lonIndex}`);
}

export function createGuestRequest(data, forwardedFor = '203.0.113.7') {
  return { data, rawRequest: { headers: { 'x-forwarded-for': forwardedFor } } };
}

/** An empty Firestore project with its own weather server and a manual clock. */
export async function startWeatherBackend() {
  let timeMs = Date.parse(FETCHED_AT);
  const clock = { getTime: () => timeMs };
  const upstream = await startWeatherUpstream(clock);
  const services = createIsolatedServices({ clock, settings: { WEATHER_URL: upstream.url } });
  return {
    upstream,
    services,
    advanceClock(durationMs) {
      timeMs += durationMs;
    },
    // Each call below runs as a new function instance, with empty memory.
    getCells: (cellKeys, caller = GUEST) => createWeatherCache(services).getCells(cellKeys, caller),
    callFunction: (name, data, forwardedFor?) =>
      createWeatherFunctions(services)[name].run(createGuestRequest(data, forwardedFor)),
  };
}
