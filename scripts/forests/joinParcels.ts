import { isDeepStrictEqual } from 'node:util';

import { EndType, inflatePaths, JoinType } from 'clipper2-ts';
import Flatbush from 'flatbush';

import type { Bounds } from '@/domain/geo/bounds';

import { MAX_PARCEL_AREA_HA, type Parcel, type ParcelDetails } from './collectParcels';
import {
  intersectPolygons,
  measureAreaHa,
  sortByAreaDescending,
  UNITS_PER_DEGREE,
  unitePolygons,
  unpackPolygon,
  type Polygon,
} from './geometry/polygon';
import type { ForestAttributes } from './input/forestTags';
import type { SpillFile } from './spillFile';

interface ParcelGroup {
  /** The id of the largest parcel. */
  id: string;
  attributes: ForestAttributes;
  parcelCount: number;
  polygon: Polygon;
  areaHa: number;
}

interface GroupMember {
  bounds: Bounds;
  polygon: Polygon;
}

/** About half a metre: closes the gaps that coordinate rounding leaves along a shared border. */
const TOUCH_TOLERANCE_UNITS = 5;
/** The excess lets a parcel of the maximum size absorb the slivers that the grid cut off. */
const MAX_GROUP_AREA_HA = MAX_PARCEL_AREA_HA * 1.1;

/**
 * Second pass: from the largest parcel down, each one absorbs the parcels under `smallAreaHa` that
 * touch it directly or through each other. Larger parcels are never merged, so they keep their ids.
 */
export function* joinParcels(
  parcels: Parcel[],
  smallAreaHa: number,
  spillFile: SpillFile,
): Generator<ParcelGroup> {
  const findSmallParcels = indexParcels(
    parcels.filter((parcel) => parcel.areaHa < smallAreaHa),
    spillFile,
  );
  const groupedParcels = new Set<Parcel>();

  function collectGroup(largestParcel: Parcel): ParcelGroup {
    const { attributes, bounds, polygonPointer } = spillFile.read<ParcelDetails>(largestParcel);
    const members: GroupMember[] = [
      { bounds, polygon: unpackPolygon(spillFile.read(polygonPointer)) },
    ];
    let areaHa = largestParcel.areaHa;
    groupedParcels.add(largestParcel);
    // Breadth-first search: the loop also visits the members that it appends.
    for (const member of members) {
      for (const parcel of findSmallParcels(member.bounds)) {
        if (groupedParcels.has(parcel) || areaHa + parcel.areaHa > MAX_GROUP_AREA_HA) continue;
        const details = spillFile.read<ParcelDetails>(parcel);
        if (!isDeepStrictEqual(details.attributes, attributes)) continue;
        const polygon = unpackPolygon(spillFile.read(details.polygonPointer));
        if (intersectPolygons(member.polygon, inflatePolygon(polygon)).length === 0) continue;
        members.push({ bounds: details.bounds, polygon });
        areaHa += parcel.areaHa;
        groupedParcels.add(parcel);
      }
    }
    const merged = mergePolygons(members.map((member) => member.polygon));
    return { id: largestParcel.id, attributes, parcelCount: members.length, ...merged };
  }

  for (const parcel of [...parcels].sort(compareParcels)) {
    if (!groupedParcels.has(parcel)) yield collectGroup(parcel);
  }
}

/** Largest first. The id makes the order independent of the order of the input. */
function compareParcels(first: Parcel, second: Parcel): number {
  return second.areaHa - first.areaHa || (first.id < second.id ? -1 : 1);
}

/** Returns a lookup of the `parcels` whose bounds touch the given bounds. */
function indexParcels(parcels: Parcel[], spillFile: SpillFile): (bounds: Bounds) => Parcel[] {
  if (parcels.length === 0) return () => [];
  const margin = TOUCH_TOLERANCE_UNITS / UNITS_PER_DEGREE;
  const spatialIndex = new Flatbush(parcels.length);
  for (const parcel of parcels) {
    const { bounds } = spillFile.read<ParcelDetails>(parcel);
    spatialIndex.add(
      bounds.west - margin,
      bounds.south - margin,
      bounds.east + margin,
      bounds.north + margin,
    );
  }
  spatialIndex.finish();

  return (bounds) =>
    spatialIndex
      .search(bounds.west, bounds.south, bounds.east, bounds.north)
      .map((index) => parcels[index])
      .sort(compareParcels);
}

function inflatePolygon(polygon: Polygon): Polygon {
  return inflatePaths(polygon, TOUCH_TOLERANCE_UNITS, JoinType.Miter, EndType.Polygon);
}

function mergePolygons([largest, ...others]: Polygon[]): Pick<ParcelGroup, 'polygon' | 'areaHa'> {
  if (others.length === 0) return { polygon: largest, areaHa: measureAreaHa(largest) };

  const [polygon] = sortByAreaDescending(unitePolygons([largest, ...others.map(inflatePolygon)]));
  // Measured without the inflation, and with overlaps counted once.
  const areaHa = unitePolygons([largest, ...others]).reduce(
    (sum, part) => sum + measureAreaHa(part),
    0,
  );
  return { polygon, areaHa };
}
