import { useIsRestoring } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listNearbyFinds } from '@/domain/field/nearbyFinds';
import { getOutlineRings } from '@/domain/forests/outline';
import { computeEnclosingCircle } from '@/domain/geo/bounds';
import { useJournalEntries } from '@/hooks/journalSync/useJournalEntries';
import { useForestLabel } from '@/hooks/search/useForestLabel';
import { useKnownForests } from '@/hooks/search/useKnownForests';
import { savedForestStore } from '@/stores/savedForestStore';

/** The stored forest with the user's finds there. `forest` is undefined when it is not stored. */
export function useFieldForest(forestId: string) {
  const forest = useKnownForests().find(({ id }) => id === forestId);
  const isStoreLoading = savedForestStore.useStore((state) => state.status === 'loading');
  const isCacheRestoring = useIsRestoring();
  const { getForestLabel } = useForestLabel();
  const { entries } = useJournalEntries();

  const finds = useMemo(() => {
    if (!forest) return [];
    const [outerRing] = getOutlineRings(forest.outline);
    return listNearbyFinds(entries, computeEnclosingCircle(outerRing, 0));
  }, [forest, entries]);

  return {
    forest,
    // Without an offset, which would read as the distance from the current position.
    forestLabel: forest && getForestLabel(forest, null),
    finds,
    isMissing: !forest && !isStoreLoading && !isCacheRestoring,
  };
}
