import { HttpsError } from 'firebase-functions/https';
import { array, object } from 'yup';

import { coordinatesSchema } from '@/domain/geo/coordinatesSchema';
import { getCellKey, isCellKey } from '@/domain/weather/cell';
import { MAX_CELLS_PER_CALL } from '@/domain/weather/limits';
import { convertToSnapshot } from '@/domain/weather/snapshot';
import type { WeatherCells, WeatherSnapshot } from '@/domain/weather/types';
import type { ServerServices } from '@/functions/services';
import { identifyCaller } from '@/functions/shared/caller';
import { defineCallable } from '@/functions/shared/defineCallable';
import { parseRequest } from '@/functions/shared/parseRequest';

import { createWeatherCache } from './weatherCache';

// Not `.of(string())`: yup would validate every element before it reports an oversized array.
const cellKeysSchema = object({
  cellKeys: array()
    .required()
    .max(MAX_CELLS_PER_CALL)
    .test('cellKeys', 'cellKeys must contain only cell keys such as 494_87', (values) =>
      values.every((value) => typeof value === 'string' && isCellKey(value)),
    ),
});

export function createWeatherFunctions(services: ServerServices) {
  const weatherCache = createWeatherCache(services);
  const options = { secrets: services.secrets.weather };

  const getWeather = defineCallable(options, async (request): Promise<WeatherSnapshot> => {
    const cellKey = getCellKey(parseRequest(coordinatesSchema, request.data));
    const result = await weatherCache.getCells([cellKey], identifyCaller(request));
    if (result.cells[cellKey]) return convertToSnapshot(result.cells[cellKey]);
    if (result.quotaExceeded) {
      throw new HttpsError(
        'resource-exhausted',
        'Weather quota exceeded and no snapshot is cached',
      );
    }
    throw new HttpsError('unavailable', 'Weather request failed and no snapshot is cached');
  });

  const getWeatherCells = defineCallable(options, async (request): Promise<WeatherCells> => {
    const { cellKeys } = parseRequest(cellKeysSchema, request.data);
    return weatherCache.getCells(cellKeys, identifyCaller(request));
  });

  return { getWeather, getWeatherCells };
}
