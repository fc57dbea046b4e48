import type { Coordinates } from '@/domain/geo/coordinates';

export const FOREST_TYPES = ['coniferous', 'deciduous', 'mixed'] as const;
export type ForestType = (typeof FOREST_TYPES)[number];

/** One encoded polyline per ring: the outer ring first, then the holes. */
export type EncodedOutline = string[];

export interface ForestArea {
  id: string;
  name: string | null;
  /** Null when the source does not map the tree type. */
  forestType: ForestType | null;
  /** Always inside the outline. */
  centroid: Coordinates;
  areaHa: number;
  outline: EncodedOutline;
  /** Present only when the source restricts entry. */
  access?: 'private' | 'no';
}
