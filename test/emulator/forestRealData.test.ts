import { join } from 'node:path';

import { containsPoint } from '@/domain/forests/outline';
import { MAX_REPLY_BYTES } from '@/domain/search/replyBudget';
import { importForests } from '@/scripts/forests/importForests';
import { openFileSource } from '@/scripts/forests/input/fileSource';
import { readFeatures } from '@/scripts/forests/input/readFeatures';
import { measureReplyBytes, startSearchBackend } from '@/test/support/searchBackend';

const describeWithRealData = process.env.REAL_DATA ? describe : describe.skip;

describeWithRealData.each([
  ['andorra-2025.osmium.geojson', { lat: 42.507, lon: 1.521 }, 200],
  ['rhein-neckar-2019.overpass-turbo.geojson', { lat: 49.409, lon: 8.695 }, 200],
  ['isle-of-man-2018.osmium.geojson', { lat: 54.15, lon: -4.48 }, 98],
  ['rutland-geofabrik-shp.geojson', { lat: 52.67, lon: -0.73 }, 121],
  ['lanjaron-corine.geojson', { lat: 36.92, lon: -3.48 }, 24],
  ['seuzach-2026.overpass.json', { lat: 47.54, lon: 8.73 }, 6],
])('a search after importing %s', (fileName, origin, expectedCount) => {
  let response;
  beforeAll(async () => {
    const backend = await startSearchBackend();
    const source = await openFileSource(join(process.env.REAL_DATA, 'forests', fileName));
    await importForests(backend.firestore, readFeatures(source), { regionName: fileName });
    response = await backend.searchNearest(origin, 100).finally(backend.upstream.stopServer);
  });

  test(`returns ${expectedCount} scored forests`, () => {
    expect(response.forests.filter((forest) => forest.score)).toHaveLength(expectedCount);
  });

  test('has every centroid inside its outline', () => {
    expect(
      response.forests.filter(({ outline, centroid }) => !containsPoint(outline, centroid)),
    ).toEqual([]);
  });

  test('fits in 170 KB', () => {
    expect(measureReplyBytes(response)).toBeLessThanOrEqual(MAX_REPLY_BYTES);
  });
});
