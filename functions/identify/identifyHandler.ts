import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import { array, object, string } from 'yup';

import { poisonousTaxa } from '@/content/poisonousTaxa';
import { createSafetyPolicy } from '@/domain/identify/safetyPolicy';
import { MAX_IDENTIFY_PHOTOS, type IdentifyResponse } from '@/domain/identify/types';
import { parsePhotoPath } from '@/domain/media/photoPath';
import { readPhoto } from '@/functions/photos/photoStorage';
import type { ServerServices } from '@/functions/services';
import { parseRequest } from '@/functions/shared/parseRequest';
import { requireUser } from '@/functions/shared/requireUser';
import { createCatalogCache } from '@/functions/species/catalogCache';

import { consumeAnalysisQuota } from './analysisQuota';
import {
  computeIdentificationId,
  getResultOrAcquireLease,
  releaseLease,
} from './identificationRecord';
import { getVisionConfig, requestModelAnswer } from './visionModel';

const photoKeySchema = string()
  .required()
  .test(
    'photoPath',
    '${path} must be identify/<uuid>/<uuid>.jpg or journal/<uuid>/<uuid>.jpg',
    (photoKey) => parsePhotoPath(photoKey) !== null,
  );

const identifyRequestSchema = object({
  photoKeys: array(photoKeySchema).required().min(1).max(MAX_IDENTIFY_PHOTOS),
});

function readPhotos(services: ServerServices, userId: string, photoKeys: string[]) {
  return Promise.all(
    photoKeys.map(async (photoKey, index) => {
      const bytes = await readPhoto(services, userId, photoKey);
      if (bytes) return bytes;
      throw new HttpsError('not-found', `The caller has no photo at photoKeys[${index}]`);
    }),
  );
}

export function createIdentifyHandler(services: ServerServices) {
  const catalogCache = createCatalogCache(services);

  return async function identifyPhotos(request: CallableRequest): Promise<IdentifyResponse> {
    const userId = await requireUser(services, request);
    const { photoKeys } = parseRequest(identifyRequestSchema, request.data);
    const config = getVisionConfig(services.settings);
    const [photos, catalog] = await Promise.all([
      readPhotos(services, userId, photoKeys),
      catalogCache.getCatalog(),
    ]);

    // A retry maps to the same record. A new model or corrected safety data maps to a new one.
    const configuration = JSON.stringify([config.model, catalog.version, poisonousTaxa]);
    const id = computeIdentificationId([userId, configuration, ...photos]);
    const identity = { id, userId, photoPaths: photoKeys };
    const storedResult = await getResultOrAcquireLease(services, identity);
    if (storedResult) return { identificationId: id, ...storedResult };

    try {
      await consumeAnalysisQuota(services, request);
      const applySafetyPolicy = createSafetyPolicy(catalog.species, poisonousTaxa);
      const result = applySafetyPolicy(await requestModelAnswer(config, photos));
      await releaseLease(services, identity, { status: 'done', ...result });
      return { identificationId: id, ...result };
    } catch (error) {
      await releaseLease(services, identity, { status: 'failed' });
      throw error;
    }
  };
}
