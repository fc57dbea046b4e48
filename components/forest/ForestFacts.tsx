import { useTranslation } from 'react-i18next';

import { AppText, Card, FactRow } from '@/components/ui';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { PersonalizedForest } from '@/domain/saved/ownForestTypes';
import type { ScoreBand } from '@/domain/scoring/types';
import { useForestTypeLabel } from '@/hooks/saved/useForestTypeLabel';
import { useForestLabel } from '@/hooks/search/useForestLabel';
import { useBandAppearance } from '@/hooks/useBandAppearance';
import { useFormatter } from '@/hooks/useFormatter';

import { ForestOutline } from './ForestOutline';

interface ForestFactsProps {
  forest: PersonalizedForest;
  origin: Coordinates;
  band: ScoreBand | undefined;
}

export function ForestFacts({ forest, origin, band }: ForestFactsProps) {
  const { t } = useTranslation('search');
  const getTypeLabel = useForestTypeLabel();
  const { formatArea } = useFormatter();
  const { formatOffset } = useForestLabel();
  const { color } = useBandAppearance()(band);
  return (
    <Card>
      <AppText variant="section">{t('forest.about')}</AppText>
      <ForestOutline outline={forest.outline} color={color} />
      <FactRow icon="forest" label={t('forest.type')} value={getTypeLabel(forest)} />
      <FactRow icon="resize" label={t('forest.area')} value={formatArea(forest.areaHa)} />
      <FactRow
        icon="map-marker-distance"
        label={t('forest.distance')}
        value={formatOffset(origin, forest.centroid)}
      />
    </Card>
  );
}
