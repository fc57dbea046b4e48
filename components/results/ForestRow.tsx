import { memo } from 'react';

import { ForestTags } from '@/components/forest/ForestTags';
import { ScoreBadge } from '@/components/score/ScoreBadge';
import { AccentRow, AppText, Chevron, Column } from '@/components/ui';
import type { Coordinates } from '@/domain/geo/coordinates';
import { useForestTypeLabel } from '@/hooks/saved/useForestTypeLabel';
import { useForestLabel } from '@/hooks/search/useForestLabel';
import type { ForestResult } from '@/hooks/search/useRankedForests';
import { useBandAppearance } from '@/hooks/useBandAppearance';
import { useFormatter } from '@/hooks/useFormatter';

interface ForestRowProps {
  result: ForestResult;
  origin: Coordinates;
  onPress: (forestId: string) => void;
}

export const ForestRow = memo(function ForestRow({ result, origin, onPress }: ForestRowProps) {
  const { forest, score, limitingFactors } = result;
  const { formatArea } = useFormatter();
  const { formatOffset, getForestLabel } = useForestLabel();
  const typeLabel = useForestTypeLabel()(forest);
  const band = useBandAppearance()(score?.band);

  return (
    <AccentRow testID="forest-row" accentColor={band.color} onPress={() => onPress(forest.id)}>
      <ScoreBadge score={score} />
      <Column fill gap="xs">
        <Column>
          <AppText variant="heading">{getForestLabel(forest, origin)}</AppText>
          <AppText variant="label">{`${band.label} · ${formatOffset(origin, forest.centroid)}`}</AppText>
          <AppText variant="caption">{`${typeLabel} · ${formatArea(forest.areaHa)}`}</AppText>
        </Column>
        <ForestTags access={forest.access} limitingFactors={limitingFactors} />
      </Column>
      <Chevron />
    </AccentRow>
  );
});
