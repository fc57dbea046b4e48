import type { Firestore } from 'firebase-admin/firestore';

import type { Bounds } from '@/domain/forests/bounds';

import { buildRegion, type BuildOptions, type BuiltRegion } from './buildRegion';
import type { FeatureStream } from './collectParcels';
import type { ImportReport } from './importReport';
import { createSpillFile } from './spillFile';
import { findRegion, publishRegion, type PublishOutcome } from './storage/regionCatalog';

export interface ImportOptions extends BuildOptions {
  /** True when `regionName` comes from the file name rather than from the editor. */
  isNameDerived?: boolean;
}

export interface ImportResult {
  report: ImportReport;
  outcome: PublishOutcome | 'dryRun';
}

/** Two versions of one region are expected to lie within this distance of each other. */
const MAX_GAP_DEGREES = 0.2;

/** Imports `features` as one region. With a null `firestore` it only reports (a dry run). */
export async function importForests(
  firestore: Firestore | null,
  features: FeatureStream,
  options: ImportOptions,
): Promise<ImportResult> {
  const spillFile = createSpillFile();
  try {
    const region = await buildRegion(features, options, spillFile);
    if (!firestore) return { report: region.report, outcome: 'dryRun' };
    if (options.isNameDerived) await assertSameLocation(firestore, region);
    return {
      report: region.report,
      outcome: await publishRegion(firestore, region, options.onProgress),
    };
  } finally {
    spillFile.close();
  }
}

/** Export tools give every download one name, which must not let one town replace another. */
async function assertSameLocation(firestore: Firestore, region: BuiltRegion): Promise<void> {
  const previous = await findRegion(firestore, region.id);
  if (
    previous &&
    measureGapDegrees(previous.root.bounds, region.tiles.root.bounds) > MAX_GAP_DEGREES
  ) {
    throw new Error(
      `Region "${previous.name}" already exists and covers a different area. ` +
        `Pass --region NAME to add this file under another name, or --region ${previous.id} to replace it.`,
    );
  }
}

function measureGapDegrees(first: Bounds, second: Bounds): number {
  return Math.max(
    first.south - second.north,
    second.south - first.north,
    first.west - second.east,
    second.west - first.east,
  );
}
