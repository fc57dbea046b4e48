import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';

import { readManifest } from '@/functions/species/catalogStorage';
import { createIsolatedServices } from '@/test/support/emulatorServices';
import { createSpeciesDirectory, writeSpeciesFiles } from '@/test/support/speciesDirectory';

let services;
let directory;

beforeEach(() => {
  services = createIsolatedServices();
  directory = createSpeciesDirectory();
  writeSpeciesFiles(directory, 'boletus-primus');
});
afterEach(() => rmSync(directory, { recursive: true }));

function runPublishCommand() {
  const options = ['--project', services.auth.app.options.projectId, '--records', directory];
  return spawnSync('npm', ['run', '-s', 'species:publish', '--', ...options], { encoding: 'utf8' });
}

test('publishes valid records and prints their version', async () => {
  const { stdout } = runPublishCommand();
  expect(stdout).toContain(
    `Published version ${(await readManifest(services)).version} (1 species`,
  );
});

test('refuses an invalid record by name and field, and publishes nothing', async () => {
  writeSpeciesFiles(directory, 'boletus-secundus', { record: { edibility: 'tasty' } });
  expect(runPublishCommand()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('boletus-secundus/record.yaml: edibility'),
  });
  expect(await readManifest(services)).toBeUndefined();
});
