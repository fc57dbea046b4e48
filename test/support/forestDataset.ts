import { offsetCoordinates } from '@/dev/forests/generateWoods';
import { buildRegion } from '@/scripts/forests/buildRegion';
import { buildTiles, createTileEntry } from '@/scripts/forests/buildTiles';
import { readFeatures } from '@/scripts/forests/input/readFeatures';
import { createSpillFile } from '@/scripts/forests/spillFile';

export const TEST_ORIGIN = { lat: 50, lon: 10 };

/** A closed counter-clockwise ring. The arguments are metres east and north of `origin`. */
export function createRectangleRing(west, south, width, height, origin = TEST_ORIGIN) {
  const [westLon, eastLon] = [west, west + width].map(
    (x) => offsetCoordinates(origin, x / 1000, 0).lon,
  );
  const [southLat, northLat] = [south, south + height].map(
    (y) => offsetCoordinates(origin, 0, y / 1000).lat,
  );
  return [
    [westLon, southLat],
    [eastLon, southLat],
    [eastLon, northLat],
    [westLon, northLat],
    [westLon, southLat],
  ];
}

export function createForestFeature(wayId, rings, tags = {}) {
  return {
    type: 'Feature',
    id: `way/${wayId}`,
    properties: { landuse: 'forest', ...tags },
    geometry: { type: 'Polygon', coordinates: rings },
  };
}

function loadTestRegion(name, credits, tiles) {
  const tilesById = new Map(tiles.tileIds.map((tileId) => [tileId, tiles.readTile(tileId)]));
  const forests = [...tilesById.values()].flatMap((tile) => tile.forests);
  forests.sort((first, second) => first.id.localeCompare(second.id));
  return { region: { id: name, name, credits, root: tiles.root }, tilesById, forests };
}

/** Runs the importer in memory. `forests` are sorted by id. */
export async function buildTestRegion(features, options = {}) {
  const spillFile = createSpillFile();
  try {
    const { name, tiles, report } = await buildRegion(
      features,
      { regionName: 'Test', ...options },
      spillFile,
    );
    return { ...loadTestRegion(name, report.credits, tiles), report };
  } finally {
    spillFile.close();
  }
}

/** Packs generated `woods` into tiles as points, for tests that need thousands of them quickly. */
export function buildPointRegion(woods, regionId = 'Points') {
  const spillFile = createSpillFile();
  const entries = [...woods].map(({ seed, center, ...attributes }) => {
    const forest = { id: `w${seed}`, centroid: center, extentKm: 0, outlines: [], ...attributes };
    return createTileEntry(center, spillFile.append(forest));
  });
  const testRegion = loadTestRegion(regionId, [], buildTiles(entries, { regionId, spillFile }));
  spillFile.close();
  return testRegion;
}

export function buildTestRegionFromText(text, options?) {
  return buildTestRegion(readFeatures({ label: 'input', chunks: [Buffer.from(text)] }), options);
}

/** A ForestDataset over `testRegions`, oldest first, that records the tiles that are read. */
export function createMemoryDataset(...testRegions) {
  const tilesById = new Map(testRegions.flatMap((testRegion) => [...testRegion.tilesById]));
  const readLog = [];
  return {
    readLog,
    regions: testRegions.map(({ region }, index) => ({
      ...region,
      importedAt: new Date(index).toISOString(),
    })),
    async readTiles(tileIds) {
      const tiles = tileIds.map((tileId) => tilesById.get(tileId));
      readLog.push(...tiles);
      return tiles;
    },
  };
}

export function listIds(forests) {
  return forests.map((forest) => forest.id);
}
