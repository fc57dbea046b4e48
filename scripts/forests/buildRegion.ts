import type { StoredForest } from '@/domain/forests/tiles';

import { buildTiles, createTileEntry, type TileEntry, type TileTree } from './buildTiles';
import {
  collectParcels,
  type FeatureStream,
  type ImportContext,
  type Parcel,
} from './collectParcels';
import { createForestShape } from './geometry/forestShape';
import {
  createImportReport,
  formatImportReport,
  recordSkip,
  type ImportReport,
} from './importReport';
import { joinParcels } from './joinParcels';
import type { ProgressListener } from './progress';
import type { SpillFile } from './spillFile';
import { getRegionId } from './storage/regionId';

export interface BuildOptions {
  regionName: string;
  minAreaHa?: number;
  /** Replaces the credits that the tagging schemes imply. */
  credit?: string;
  onProgress?: ProgressListener;
}

export interface BuiltRegion {
  id: string;
  name: string;
  /** Readable until the spill file is closed. */
  tiles: TileTree;
  report: ImportReport;
}

export const DEFAULT_MIN_AREA_HA = 5;

/** Turns source features into tiles without touching the database. Throws if no forest is kept. */
export async function buildRegion(
  features: FeatureStream,
  options: BuildOptions,
  spillFile: SpillFile,
): Promise<BuiltRegion> {
  const report = createImportReport(options.minAreaHa ?? DEFAULT_MIN_AREA_HA);
  const context = { regionId: getRegionId(options.regionName), spillFile, report };
  const forestEntries = createForests(
    await collectParcels(features, context),
    context,
    options.onProgress,
  );
  if (forestEntries.length === 0) {
    throw new Error(
      `${formatImportReport(report)}\nNo forests to import. ${explainEmptyResult(report)}`,
    );
  }
  report.credits = options.credit ? [options.credit] : report.credits.sort();
  return {
    id: context.regionId,
    name: options.regionName.trim(),
    tiles: buildTiles(forestEntries, context),
    report,
  };
}

function createForests(
  parcels: Parcel[],
  { spillFile, report }: ImportContext,
  onProgress?: ProgressListener,
): TileEntry[] {
  const { minAreaHa } = report;
  const entries: TileEntry[] = [];
  let processedCount = 0;
  for (const group of joinParcels(parcels, Math.max(minAreaHa, DEFAULT_MIN_AREA_HA), spillFile)) {
    processedCount += group.parcelCount;
    onProgress?.('Joining', processedCount, parcels.length);
    report.joinedParcelCount += group.parcelCount - 1;

    const shape = group.areaHa >= minAreaHa ? createForestShape(group.polygon) : null;
    if (!shape) {
      recordSkip(report, 'tooSmall');
      continue;
    }
    const { id, attributes } = group;
    const forest: StoredForest = {
      id,
      ...attributes,
      areaHa: Number(group.areaHa.toFixed(1)),
      ...shape,
    };
    entries.push(createTileEntry(forest.centroid, spillFile.append(forest)));
    report.forestCount++;
    report.totalAreaHa += group.areaHa;
  }
  return entries;
}

function explainEmptyResult({ featureCount, skipCounts }: ImportReport): string {
  if (featureCount === 0) return 'The input has no GeoJSON features and no Overpass elements.';
  const maxSkipCount = Math.max(...Object.values(skipCounts));
  if (skipCounts.tooSmall === maxSkipCount) return 'Lower --min-area to keep smaller woods.';
  if (skipCounts.noGeometry === maxSkipCount) return 'An Overpass query must end in "out geom;".';
  if (skipCounts.brokenRing === maxSkipCount) {
    return 'A ring needs four or more numeric positions, must end where it starts, and must not cross itself.';
  }
  return 'A forest is a polygon tagged landuse=forest, natural=wood, fclass=forest or CODE_18=311, 312 or 313.';
}
