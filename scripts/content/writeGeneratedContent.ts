import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { readSpeciesDirectory } from './compileCatalog';
import { generateTranslationIndex } from './generateTranslationIndex';

const OUTPUT_DIRECTORY = 'content/generated';

/** Compiles content/ into the modules that the bundles import. Returns the validation problems. */
export function writeGeneratedContent(): string[] {
  const { catalog, problems } = readSpeciesDirectory('content/species');
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeIfChanged('catalog.json', JSON.stringify(catalog));
  writeIfChanged('translations.ts', generateTranslationIndex('content/locales'));
  return problems;
}

/** Rewriting identical contents would make the file watchers reload the app. */
function writeIfChanged(fileName: string, contents: string): void {
  const filePath = join(OUTPUT_DIRECTORY, fileName);
  if (existsSync(filePath) && readFileSync(filePath, 'utf8') === contents) return;
  writeFileSync(filePath, contents);
}
