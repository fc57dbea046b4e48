import { measureOutlineBytes } from '@/domain/forests/outline';
import type { EncodedOutline } from '@/domain/forests/types';

export const MAX_REPLY_BYTES = 170_000;

/** Below this, 200 outlines degrade to triangles. Exceeding MAX_REPLY_BYTES is preferable. */
export const MIN_OUTLINE_BUDGET_BYTES = 16_000;

const LIMIT_REDUCTION_FACTOR = 0.9;

/**
 * Selects one of each forest's `detailLevels` so that together they fit `budgetBytes`. The most
 * complex outlines lose detail first. Returns the coarsest levels when even those do not fit.
 */
export function selectOutlines(
  detailLevels: EncodedOutline[][],
  budgetBytes: number,
): EncodedOutline[] {
  const byteCounts = detailLevels.map((outlines) => outlines.map(measureOutlineBytes));
  let limitBytes = Math.max(0, ...byteCounts.map(([detailedBytes]) => detailedBytes));

  while (true) {
    const levelIndexes = byteCounts.map((levelBytes) => findLevelIndex(levelBytes, limitBytes));
    const totalBytes = levelIndexes.reduce(
      (sum, level, index) => sum + byteCounts[index][level],
      0,
    );
    if (totalBytes <= budgetBytes || limitBytes < 1) {
      return levelIndexes.map((level, index) => detailLevels[index][level]);
    }
    limitBytes *= LIMIT_REDUCTION_FACTOR;
  }
}

function findLevelIndex(levelBytes: number[], limitBytes: number): number {
  const index = levelBytes.findIndex((byteCount) => byteCount <= limitBytes);
  return index === -1 ? levelBytes.length - 1 : index;
}
