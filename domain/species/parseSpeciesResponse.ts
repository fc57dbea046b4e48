import { array, number, object, string } from 'yup';

import { splitIntoBatches } from '@/domain/batches';
import { yieldToEventLoop } from '@/domain/time/eventLoop';

import { drawingTraitsSchema } from './drawingTraits';
import {
  createMapSchema,
  featuresSchema,
  httpUrlSchema,
  photoCreditSchema,
  proseSchema,
  speciesRecordSchema,
  toxicitySchema,
} from './speciesSchema';
import { findTextProblems } from './textRules';
import type { Species, SpeciesCatalog } from './types';

const SPECIES_PER_BATCH = 10;

const textSchema = object({
  commonName: proseSchema,
  description: proseSchema,
  features: featuresSchema,
  habitat: proseSchema,
  toxicity: toxicitySchema.defined(),
  lookAlikeDifferences: createMapSchema(proseSchema),
}).required();

const speciesSchema = speciesRecordSchema.concat(textSchema).shape({
  id: string().required(),
  lookAlikeIds: array(string().required()).required(),
  photos: array(photoCreditSchema).required(),
  imageUrls: array(httpUrlSchema.required()).required(),
  drawing: drawingTraitsSchema,
  translations: createMapSchema(textSchema),
});

const responseSchema = object({
  version: number().required().integer(),
  speciesCount: number(),
  species: array().min(1),
}).required();

/** The catalogue arrived complete but is invalid, so downloading `version` again cannot help. */
export class InvalidCatalogError extends Error {
  constructor(
    readonly version: number,
    reason: string,
  ) {
    super(`Catalogue version=${version} is invalid: ${reason}`);
    this.name = 'InvalidCatalogError';
  }
}

/**
 * Resolves to the catalogue in a getSpecies response, or to null when it is not newer than
 * `currentVersion`. Rejects when it is invalid or truncated.
 */
export async function parseSpeciesResponse(
  response: unknown,
  currentVersion: number,
): Promise<SpeciesCatalog | null> {
  const envelope = responseSchema.validateSync(response, { strict: true });
  if (envelope.version <= currentVersion) return null;

  const entries = envelope.species ?? [];
  if (entries.length === 0 || entries.length !== envelope.speciesCount) {
    throw new Error(
      `Received ${entries.length} species, but speciesCount=${envelope.speciesCount}`,
    );
  }
  try {
    return { version: envelope.version, species: await validateSpeciesList(entries) };
  } catch (error) {
    throw new InvalidCatalogError(envelope.version, (error as Error).message);
  }
}

async function validateSpeciesList(entries: unknown[]): Promise<Species[]> {
  const species = await validateInBatches(entries);
  const ids = new Set(species.map(({ id }) => id));
  if (ids.size !== species.length) throw new Error('The catalogue contains duplicate species ids');
  for (const entry of species) assertConsistentSpecies(entry, ids);
  return species;
}

/** Yields to the event loop between batches, so that validation does not block touch input. */
async function validateInBatches(entries: unknown[]): Promise<Species[]> {
  const species: Species[] = [];
  for (const batch of splitIntoBatches(entries, SPECIES_PER_BATCH)) {
    species.push(...batch.map((entry) => speciesSchema.validateSync(entry, { strict: true })));
    await yieldToEventLoop();
  }
  return species;
}

function assertConsistentSpecies(species: Species, ids: Set<string>): void {
  const texts = [species, ...Object.values(species.translations)];
  const problems = texts.flatMap((text) => findTextProblems(species, text));
  for (const id of species.lookAlikeIds) {
    if (!ids.has(id) || texts.some((text) => !text.lookAlikeDifferences[id])) {
      problems.push(`look-alike ${id} or its difference is missing`);
    }
  }
  if (species.imageUrls.length > species.photos.length) problems.push('an imageUrl has no credit');
  if (problems.length > 0) throw new Error(`${species.id}: ${problems.join('; ')}`);
}
