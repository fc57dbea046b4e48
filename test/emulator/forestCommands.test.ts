import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { readRegions } from '@/functions/forests/forestDocuments';
import { createIsolatedServices } from '@/test/support/emulatorServices';
import {
  createForestFeature,
  createRectangleRing,
  TEST_ORIGIN,
} from '@/test/support/forestDataset';
import { importForestFixtures } from '@/test/support/forestFixtures';

const directory = mkdtempSync(join(tmpdir(), 'forest-commands-'));
const file = join(directory, 'upper-valley.geojson');
let firestore;

beforeAll(() =>
  writeFileSync(
    file,
    JSON.stringify(createForestFeature(1, [createRectangleRing(0, 0, 500, 500)])),
  ),
);
afterAll(() => rmSync(directory, { recursive: true }));
beforeEach(() => {
  ({ firestore } = createIsolatedServices());
});

/** Runs forests:`name` in its own process against the test's project, and resolves to its stdout. */
async function runForestCommand(name, ...commandArguments) {
  const { stdout } = await promisify(execFile)(process.execPath, [
    ...['--import', 'tsx', `scripts/forests/${name}Command.ts`],
    ...['--project', firestore.projectId],
    ...commandArguments,
  ]);
  return stdout;
}

test('forests:import adds a region that is named after the file', async () => {
  await runForestCommand('import', file);
  expect(await readRegions(firestore)).toMatchObject([
    { name: 'Upper Valley', root: { forestCount: 1 } },
  ]);
});

test('forests:import --dry-run reports without writing', async () => {
  expect(await runForestCommand('import', file, '--dry-run')).toMatch(
    /Forests kept: 1 .* 25 ha in total/,
  );
  expect(await firestore.listCollections()).toEqual([]);
});

test('forests:list prints each region', async () => {
  await importForestFixtures(firestore, TEST_ORIGIN, [{}, {}], { regionName: 'Upper Valley' });
  expect(await runForestCommand('list')).toContain('upper-valley  "Upper Valley"  2 forests');
});

test('forests:remove removes a region by its id', async () => {
  await importForestFixtures(firestore, TEST_ORIGIN, [{}], { regionName: 'Upper Valley' });
  await runForestCommand('remove', 'upper-valley');
  expect(await readRegions(firestore)).toEqual([]);
});
