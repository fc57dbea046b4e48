import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { assertNoDevelopmentModules } from '../bundles/bundleSources';

const PRODUCT_SOURCE = '/domain/time/clock.ts';
const directory = mkdtempSync(join(tmpdir(), 'afterrain-source-map-'));
afterAll(() => rmSync(directory, { recursive: true }));

function checkSources(sources) {
  const sourceMapPath = join(directory, 'index.js.map');
  writeFileSync(sourceMapPath, JSON.stringify({ sources }));
  assertNoDevelopmentModules(sourceMapPath);
}

test.each([
  ['/dev/endpoints.ts', 'dev/endpoints.ts'],
  ['../../../test/support/vision.ts', 'test/support/vision.ts'],
  ['/sync/__tests__/conflicts.test.ts', 'sync/__tests__/conflicts.test.ts'],
])('refuses a bundle that holds %s', (source, expectedPath) => {
  expect(() => checkSources([PRODUCT_SOURCE, source])).toThrow(`modules: ${expectedPath}`);
});

test("accepts device/ and a library's own dev directory", () => {
  const sources = [PRODUCT_SOURCE, '/device/locale.ts', '/node_modules/library/dev/index.js'];

  expect(() => checkSources(sources)).not.toThrow();
});

test('refuses a source map whose paths are not relative to the project', () => {
  expect(() => checkSources([`/home/user/afterrain${PRODUCT_SOURCE}`])).toThrow('Cannot check');
});
