import { SAMPLE_ORIGIN } from '@/dev/forests/sampleArea';
import { getCellKey } from '@/domain/weather/cell';

import { createRandomPhotoPath } from './jpegFactory';
import { createScenarioPhoto } from './vision';

/** One valid request per callable, in an order in which a new user can make them all. */
export async function createCallableRequests() {
  const search = { speciesId: 'boletus-edulis', origin: SAMPLE_ORIGIN, radiusKm: 100 };
  const path = createRandomPhotoPath('identify');
  const photo = await createScenarioPhoto('cep', { width: 1600, height: 1200 });
  return Object.entries({
    searchForests: search,
    searchDistantForests: search,
    getWeather: SAMPLE_ORIGIN,
    getWeatherCells: { cellKeys: [getCellKey(SAMPLE_ORIGIN)] },
    getSpecies: {},
    putPhoto: { path, jpegBase64: photo.toString('base64') },
    getPhoto: { path },
    identify: { photoKeys: [path] },
    removePhoto: { path },
    deleteAccount: undefined,
  });
}
