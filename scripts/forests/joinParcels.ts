import { EndType, inflatePaths, JoinType } from 'clipper2-ts';
import Flatbush from 'flatbush';

import { MAX_PARCEL_AREA_HA, type Parcel } from './collectParcels';
import {
  intersectPolygons,
  measureAreaHa,
  sortByAreaDescending,
  UNITS_PER_DEGREE,
  unitePolygons,
  type Polygon,
} from './geometry/polygon';
import type { SpillFile } from './spillFile';

export interface ParcelGroup {
  largestParcel: Parcel;
  parcelCount: number;
  polygon: Polygon;
  areaHa: number;
}

interface GroupMember {
  parcel: Parcel;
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
  const findCandidates = indexParcels(parcels.filter((parcel) => parcel.areaHa < smallAreaHa));
  const groupedParcels = new Set<Parcel>();

  function collectMembers(largestParcel: Parcel): GroupMember[] {
    const members = [
      { parcel: largestParcel, polygon: spillFile.read<Polygon>(largestParcel.polygonPointer) },
    ];
    let areaHa = largestParcel.areaHa;
    groupedParcels.add(largestParcel);
    // Breadth-first search: the loop also visits the members that it appends.
    for (const member of members) {
      for (const parcel of findCandidates(member.parcel)) {
        if (groupedParcels.has(parcel) || areaHa + parcel.areaHa > MAX_GROUP_AREA_HA) continue;
        const polygon = spillFile.read<Polygon>(parcel.polygonPointer);
        if (intersectPolygons(member.polygon, inflatePolygon(polygon)).length === 0) continue;
        members.push({ parcel, polygon });
        areaHa += parcel.areaHa;
        groupedParcels.add(parcel);
      }
    }
    return members;
  }

  for (const parcel of [...parcels].sort(compareParcels)) {
    if (!groupedParcels.has(parcel)) yield mergeMembers(collectMembers(parcel));
  }
}

/** Largest first. The id makes the order independent of the order of the input. */
function compareParcels(first: Parcel, second: Parcel): number {
  return second.areaHa - first.areaHa || (first.id < second.id ? -1 : 1);
}

/** Returns a lookup of the `parcels` that have a parcel's attributes and touch its bounds. */
function indexParcels(parcels: Parcel[]): (parcel: Parcel) => Parcel[] {
  if (parcels.length === 0) return () => [];
  const margin = TOUCH_TOLERANCE_UNITS / UNITS_PER_DEGREE;
  const spatialIndex = new Flatbush(parcels.length);
  for (const { bounds } of parcels) {
    spatialIndex.add(
      bounds.west - margin,
      bounds.south - margin,
      bounds.east + margin,
      bounds.north + margin,
    );
  }
  spatialIndex.finish();

  return ({ bounds, attributes: { name, forestType, access } }) =>
    spatialIndex
      .search(bounds.west, bounds.south, bounds.east, bounds.north)
      .map((index) => parcels[index])
      .filter(
        ({ attributes }) =>
          attributes.name === name &&
          attributes.forestType === forestType &&
          attributes.access === access,
      )
      .sort(compareParcels);
}

function inflatePolygon(polygon: Polygon): Polygon {
  return inflatePaths(polygon, TOUCH_TOLERANCE_UNITS, JoinType.Miter, EndType.Polygon);
}

function mergeMembers([largest, ...others]: GroupMember[]): ParcelGroup {
  const group = { largestParcel: largest.parcel, parcelCount: others.length + 1 };
  if (others.length === 0)
    return { ...group, polygon: largest.polygon, areaHa: largest.parcel.areaHa };

  const otherPolygons = others.map((member) => member.polygon);
  const [polygon] = sortByAreaDescending(
    unitePolygons([largest.polygon, ...otherPolygons.map(inflatePolygon)]),
  );
  // Measured without the inflation, and with overlaps counted once.
  const areaHa = unitePolygons([largest.polygon, ...otherPolygons]).reduce(
    (sum, part) => sum + measureAreaHa(part),
    0,
  );
  return { ...group, polygon, areaHa };
}
