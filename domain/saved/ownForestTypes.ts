import type { ForestArea, ForestType } from '@/domain/forests/types';

/** The forest types that the user has set, keyed by forest id. */
export type OwnForestTypes = Record<string, ForestType | undefined>;

export type PersonalizedForest<Forest extends ForestArea = ForestArea> = Forest & {
  /** True when `forestType` is the user's and not the map's. */
  hasOwnType: boolean;
};

export function applyOwnForestType<Forest extends ForestArea>(
  forest: Forest,
  ownTypes: OwnForestTypes,
): PersonalizedForest<Forest> {
  const ownType = ownTypes[forest.id];
  return { ...forest, forestType: ownType ?? forest.forestType, hasOwnType: ownType !== undefined };
}
