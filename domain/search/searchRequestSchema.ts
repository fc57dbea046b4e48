import { number, object, string } from 'yup';

import { coordinatesSchema } from '@/domain/geo/coordinatesSchema';

import { SEARCH_RADII_KM, type SearchRadiusKm } from './types';

export const searchRequestSchema = object({
  speciesId: string().required(),
  origin: coordinatesSchema.required(),
  radiusKm: number<SearchRadiusKm>().required().oneOf(SEARCH_RADII_KM),
});
