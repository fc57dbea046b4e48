import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { object, string } from 'yup';

import type { Species, SpeciesCatalog } from '@/domain/species/types';
import { mirrorLookAlikes } from '@/scripts/species/mirrorLookAlikes';
import { readSpecies } from '@/scripts/species/readSpecies';
import { ContentError, readYamlFile } from '@/scripts/species/readYamlFile';

/** Relative to the project root, where npm runs every script. */
export const SPECIES_DIRECTORY = 'content/species';

const SPECIES_ID_PATTERN = /^[a-z]+(-[a-z]+)+$/;

const catalogFileSchema = object({
  revisedAt: string().required().datetime({ allowOffset: true }),
});

/** Returns the valid species of `speciesDirectory` and a message for each problem in the rest. */
export function readSpeciesDirectory(speciesDirectory: string): {
  catalog: SpeciesCatalog;
  problems: string[];
} {
  const { revisedAt } = readYamlFile(join(speciesDirectory, 'catalog.yaml'), catalogFileSchema);
  const ids = listSubdirectories(speciesDirectory);
  const validSpecies: Species[] = [];
  const problems: string[] = [];

  for (const id of ids) {
    if (!SPECIES_ID_PATTERN.test(id)) {
      problems.push(`${id}: directory name must be an id such as "boletus-edulis"`);
      continue;
    }
    try {
      validSpecies.push(readSpecies(join(speciesDirectory, id)));
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
      problems.push(...error.problems.map((problem) => `${id}/${problem}`));
    }
  }
  if (ids.length === 0) problems.push(`${speciesDirectory}: directory contains no species`);
  problems.push(...findInvalidLookAlikes(validSpecies, ids), ...findDuplicateNames(validSpecies));

  const catalog = { version: Date.parse(revisedAt), species: mirrorLookAlikes(validSpecies) };
  return { catalog, problems };
}

/** Throws ContentError naming every invalid species and field. */
export function compileCatalog(speciesDirectory: string): SpeciesCatalog {
  const { catalog, problems } = readSpeciesDirectory(speciesDirectory);
  if (problems.length > 0) throw new ContentError(problems);
  return catalog;
}

function listSubdirectories(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && !entry.name.startsWith('.'))
    .map((entry) => entry.name)
    .sort();
}

function findInvalidLookAlikes(allSpecies: Species[], ids: string[]): string[] {
  return allSpecies.flatMap(({ id, lookAlikeIds }) =>
    lookAlikeIds
      .filter((lookAlikeId) => lookAlikeId === id || !ids.includes(lookAlikeId))
      .map((lookAlikeId) => `${id}/en.yaml: lookAlikes.${lookAlikeId} is not another species' id`),
  );
}

function findDuplicateNames(allSpecies: Species[]): string[] {
  const idsByName = new Map(allSpecies.map(({ id, latinName }) => [latinName, id]));
  return allSpecies
    .filter(({ id, latinName }) => idsByName.get(latinName) !== id)
    .map(
      ({ id, latinName }) =>
        `${id}/record.yaml: latinName is also used by ${idsByName.get(latinName)}`,
    );
}
