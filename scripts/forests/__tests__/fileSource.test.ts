import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { deriveRegionName, openFileSource } from '../input/fileSource';

const directory = mkdtempSync(join(tmpdir(), 'forest-files-'));
afterAll(() => rmSync(directory, { recursive: true }));

test.each([
  ['extract.osm.pbf', 'binary', /\.pbf file[^]*osmium export/],
  ['renamed-pbf.geojson', '\0\0\0\r\n\tOSMHeader', /\.pbf file[^]*osmium export/],
  ['map.xml', '<?xml version="1.0"?>\n<osm version="0.6">', /OpenStreetMap XML[^]*osmium export/],
  ['land use.SHP', 'binary', /shapefile[^]*ogr2ogr .*'.*land use.SHP'/],
  ['renamed-shapefile.json', "\0\0'\n\0\0", /shapefile[^]*ogr2ogr/],
  ['compressed.geojson', gzipSync('{}'), /gunzip/],
  ['empty.geojson', '', /is empty/],
])('%s is rejected with the next step', async (fileName, content, expectedMessage) => {
  const path = join(directory, fileName);
  writeFileSync(path, content);
  await expect(openFileSource(path)).rejects.toThrow(expectedMessage);
});

test('a missing file is named', async () => {
  await expect(openFileSource(join(directory, 'absent.geojson'))).rejects.toThrow(
    'absent.geojson does not exist',
  );
});

test.each([
  ['data/isle-of-man.osmium.geojson', 'Isle Of Man'],
  ['österreich_2026.json', 'Österreich 2026'],
  ['bavaria.north.geojson', 'Bavaria.north'],
])('the region name of %s is "%s"', (path, expected) => {
  expect(deriveRegionName(path)).toBe(expected);
});
