import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readRegions } from '@/functions/forests/forestDocuments';
import { createIsolatedServices } from '@/test/support/emulatorServices';
import { runForestCommand } from '@/test/support/forestCommand';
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

test('forests:import adds a region that is named after the file', async () => {
  await runForestCommand(firestore, 'import', file);
  expect(await readRegions(firestore)).toMatchObject([
    { name: 'Upper Valley', root: { forestCount: 1 } },
  ]);
});

test('forests:import --dry-run reports without writing', async () => {
  expect(await runForestCommand(firestore, 'import', file, '--dry-run')).toContain(
    'Kept 1 forests, 25 ha',
  );
  expect(await firestore.listCollections()).toEqual([]);
});

test('forests:list prints each region', async () => {
  await importForestFixtures(firestore, TEST_ORIGIN, [{}, {}], { regionName: 'Upper Valley' });
  expect(await runForestCommand(firestore, 'list')).toContain(
    'upper-valley  "Upper Valley"  2 forests',
  );
});

test('forests:remove removes a region by its id', async () => {
  await importForestFixtures(firestore, TEST_ORIGIN, [{}], { regionName: 'Upper Valley' });
  await runForestCommand(firestore, 'remove', 'upper-valley');
  expect(await readRegions(firestore)).toEqual([]);
});
