import type { Firestore } from 'firebase-admin/firestore';

import { computeMinDistanceKm, getBoundsCenter, type Bounds } from '@/domain/geo/bounds';

import { buildRegion, type BuildOptions, type BuiltRegion } from './buildRegion';
import type { FeatureStream } from './collectParcels';
import type { ImportReport } from './importReport';
import { createSpillFile } from './spillFile';
import { findRegion, publishRegion, type PublishOutcome } from './storage/regionCatalog';

interface ImportOptions extends BuildOptions {
  /** True when `regionName` comes from the file name rather than from the editor. */
  isNameDerived?: boolean;
}

export interface ImportResult {
  report: ImportReport;
  /** Bounds of the centroids. */
  bounds: Bounds;
  outcome: PublishOutcome | 'dryRun';
}

const MAX_CENTER_DISTANCE_KM = 10;

/** Imports `features` as one region. With a null `firestore` it only reports (a dry run). */
export async function importForests(
  firestore: Firestore | null,
  features: FeatureStream,
  options: ImportOptions,
): Promise<ImportResult> {
  const spillFile = createSpillFile();
  try {
    const region = await buildRegion(features, options, spillFile);
    const summary = { report: region.report, bounds: region.tiles.root.bounds };
    if (!firestore) return { ...summary, outcome: 'dryRun' };
    if (options.isNameDerived) await assertSameLocation(firestore, region);
    return { ...summary, outcome: await publishRegion(firestore, region, options.onProgress) };
  } finally {
    spillFile.close();
  }
}

/** Export tools give every download one name, which must not let one town replace another. */
async function assertSameLocation(firestore: Firestore, region: BuiltRegion): Promise<void> {
  const previous = await findRegion(firestore, region.id);
  if (previous && !isSameLocation(previous.root.bounds, region.tiles.root.bounds)) {
    throw new Error(
      `Region "${previous.name}" already exists and covers a different area. ` +
        `Pass --region NAME to add this file under another name, or --region ${previous.id} to replace it.`,
    );
  }
}

/** True for a region that grew or shrank, and false for an adjacent one. */
function isSameLocation(first: Bounds, second: Bounds): boolean {
  return (
    computeMinDistanceKm(getBoundsCenter(first), second) <= MAX_CENTER_DISTANCE_KM ||
    computeMinDistanceKm(getBoundsCenter(second), first) <= MAX_CENTER_DISTANCE_KM
  );
}
