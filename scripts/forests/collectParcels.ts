import { getBoundsCenter, isWithinBounds, type Bounds } from '@/domain/geo/bounds';
import { computeHash } from '@/functions/shared/hash';

import { getNonPolygonReason, parsePolygons } from './geometry/parsePolygons';
import {
  getPolygonBounds,
  measureAreaHa,
  packPolygon,
  sortByAreaDescending,
  type Polygon,
} from './geometry/polygon';
import { splitAlongGrid } from './geometry/splitAlongGrid';
import { recordSkip, type ImportReport } from './importReport';
import {
  findForestCredit,
  getForestAttributes,
  parseTags,
  type ForestAttributes,
} from './input/forestTags';
import type { SourceFeature } from './input/readFeatures';
import { getSourceId } from './input/sourceId';
import { OGR_COMMAND } from './input/unsupportedFormats';
import type { SpillFile, SpillPointer } from './spillFile';

export type FeatureStream = AsyncIterable<SourceFeature> | Iterable<SourceFeature>;

export interface ImportContext {
  regionId: string;
  spillFile: SpillFile;
  report: ImportReport;
}

/** One connected forest polygon of at most MAX_PARCEL_AREA_HA. It points to its ParcelDetails. */
export interface Parcel extends SpillPointer {
  id: string;
  areaHa: number;
}

export interface ParcelDetails {
  attributes: ForestAttributes;
  bounds: Bounds;
  polygonPointer: SpillPointer;
}

interface Part {
  id: string;
  polygon: Polygon;
}

export const MAX_PARCEL_AREA_HA = 2000;
/** A projected file is rejected after this many polygons, without reading the remainder. */
const PROJECTION_SAMPLE_SIZE = 1000;

/** First pass: validates each feature and moves its details to the spill file. */
export async function collectParcels(
  features: FeatureStream,
  context: ImportContext,
): Promise<Parcel[]> {
  const { regionId, spillFile, report } = context;
  const parcels: Parcel[] = [];
  const boundsPointersById = new Map<string, SpillPointer>();

  for await (const feature of features) {
    report.featureCount++;
    const tags = parseTags(feature.properties);
    const credit = findForestCredit(tags);
    const nonPolygonReason = getNonPolygonReason(feature.geometry);
    if (nonPolygonReason || !credit) {
      recordSkip(report, nonPolygonReason ?? 'notForest');
      continue;
    }
    if (!report.credits.includes(credit)) report.credits.push(credit);

    const attributes = getForestAttributes(tags);
    const polygons = parsePolygons(feature.geometry, (reason) => recordSkip(report, reason));
    const parts = identifyParts(getSourceId(feature.id, tags, regionId), polygons)
      .flatMap((part) => registerPart(part, boundsPointersById, context))
      .flatMap((part) => splitLargePart(part, report));
    for (const { id, polygon } of parts) {
      const details: ParcelDetails = {
        attributes,
        bounds: getPolygonBounds(polygon),
        polygonPointer: spillFile.append(packPolygon(polygon)),
      };
      const { offset, byteCount } = spillFile.append(details);
      parcels.push({ id, areaHa: measureAreaHa(polygon), offset, byteCount });
    }
    assertNotProjected(report, Math.max(parcels.length, PROJECTION_SAMPLE_SIZE));
  }
  assertNotProjected(report, parcels.length);
  return parcels;
}

/**
 * The largest polygon takes `baseId`. The others are named after their first edge, so their ids
 * depend neither on their order nor on edits to other parts.
 */
function identifyParts(baseId: string | null, polygons: Polygon[]): Part[] {
  return sortByAreaDescending(polygons).map((polygon, index) => {
    if (baseId && index === 0) return { id: baseId, polygon };
    const firstEdge = polygon[0]
      .slice(0, 2)
      .map(({ x, y }) => `${x},${y}`)
      .join();
    const id = baseId ? `${baseId}-${computeHash(firstEdge, 6)}` : `g${computeHash(firstEdge, 12)}`;
    return { id, polygon };
  });
}

/** A repeated id is a duplicate at the same position, and another part of the forest elsewhere. */
function registerPart(
  part: Part,
  boundsPointersById: Map<string, SpillPointer>,
  context: ImportContext,
): Part[] {
  const bounds = getPolygonBounds(part.polygon);
  const boundsPointer = boundsPointersById.get(part.id);
  if (!boundsPointer) {
    boundsPointersById.set(part.id, context.spillFile.append(bounds));
    return [part];
  }
  const knownBounds = context.spillFile.read<Bounds>(boundsPointer);
  if (
    isWithinBounds(getBoundsCenter(bounds), knownBounds) &&
    isWithinBounds(getBoundsCenter(knownBounds), bounds)
  ) {
    recordSkip(context.report, 'duplicate');
    return [];
  }
  const id = `${part.id}-${computeHash(JSON.stringify(bounds), 6)}`;
  return registerPart({ ...part, id }, boundsPointersById, context);
}

function splitLargePart(part: Part, report: ImportReport): Part[] {
  if (measureAreaHa(part.polygon) <= MAX_PARCEL_AREA_HA) return [part];
  report.splitAreaCount++;
  return splitAlongGrid([part.polygon]).flatMap((cell) =>
    identifyParts(`${part.id}-${cell.key}`, cell.polygons),
  );
}

function assertNotProjected(report: ImportReport, maxOutOfRangeCount: number): void {
  if ((report.skipCounts.outOfRange ?? 0) > maxOutOfRangeCount) {
    throw new Error(
      'The coordinates are not WGS 84 longitude, latitude: they are projected, or their axes are swapped. ' +
        `Convert the file first:\n  ${OGR_COMMAND}\n` +
        'Add -s_srs EPSG:CODE if the file does not name its projection.',
    );
  }
}
