import { buildForestForecasts } from '@/domain/saved/forecast';

import { createSpecies } from './speciesFactory';
import { createRequirements, FETCHED_AT } from './weatherFactory';

const SPECIES = [
  createSpecies({ id: 'boletus-edulis', supportedForSearch: true, ...createRequirements() }),
  createSpecies({
    id: 'oak-bolete',
    supportedForSearch: true,
    ...createRequirements({ forestTypes: ['deciduous'] }),
  }),
];

/** Scores `savedForests` against createRequirements(). "oak-bolete" needs deciduous trees. */
export function createForecasts(
  savedForests,
  { timestamp = FETCHED_AT, ownTypes = {}, signal = new AbortController().signal } = {},
) {
  const speciesById = new Map(SPECIES.map((species) => [species.id, species]));
  const context = { speciesById, ownTypes, timeMs: Date.parse(timestamp) };
  return buildForestForecasts(savedForests, context, signal);
}
