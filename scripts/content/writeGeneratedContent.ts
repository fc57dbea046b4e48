import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ContentError } from '@/scripts/species/readYamlFile';

import { readSpeciesDirectory, SPECIES_DIRECTORY } from './compileCatalog';
import { generateTranslationIndex } from './generateTranslationIndex';

export const LOCALES_DIRECTORY = 'content/locales';
const OUTPUT_DIRECTORY = 'content/generated';

/** Compiles content/ into the modules that the bundles import. Returns the validation problems. */
export function writeGeneratedContent(): string[] {
  const { catalog, problems } = readSpeciesDirectory(SPECIES_DIRECTORY);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeIfChanged('catalog.json', JSON.stringify(catalog));
  writeIfChanged('translations.ts', generateTranslationIndex(LOCALES_DIRECTORY));
  return problems;
}

/** Like writeGeneratedContent, but throws on an invalid species, which the catalog omits. */
export function buildContent(): void {
  const problems = writeGeneratedContent();
  if (problems.length > 0) throw new ContentError(problems);
}

/** Rewriting identical contents would make the file watchers reload the app. */
function writeIfChanged(fileName: string, contents: string): void {
  const filePath = join(OUTPUT_DIRECTORY, fileName);
  if (existsSync(filePath) && readFileSync(filePath, 'utf8') === contents) return;
  writeFileSync(filePath, contents);
}
