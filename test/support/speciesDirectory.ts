import { mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stringify } from 'yaml';

import { speciesRecordSchema } from '@/domain/species/speciesSchema';

import { createSpecies } from './speciesFactory';

/** Creates a temporary records directory without species. The caller removes it. */
export function createSpeciesDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'species-'));
  writeFileSync(join(directory, 'catalog.yaml'), 'revisedAt: 2026-01-01T00:00:00Z');
  return directory;
}

/** Writes the files of a valid species. `text` applies to both languages, `de` to German only. */
export function writeSpeciesFiles(directory, id, { record = {}, text = {}, de = {} } = {}) {
  const species = createSpecies({ latinName: id[0].toUpperCase() + id.slice(1).replace('-', ' ') });
  const { description, features, habitat, drawing } = species;
  const files = {
    record: { ...speciesRecordSchema.cast(species, { stripUnknown: true }), ...record },
    en: { description, features, habitat, ...text },
    de: { description, features, habitat, ...text, ...de },
    drawing,
  };
  mkdirSync(join(directory, id), { recursive: true });
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(join(directory, id, `${name}.yaml`), stringify(content));
  }
}
