import { useTranslation } from 'react-i18next';

import { AppText, Card, FactRow } from '@/components/ui';
import type { ForestArea } from '@/domain/forests/types';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { ScoreBand } from '@/domain/scoring/types';
import { useForestLabel } from '@/hooks/search/useForestLabel';
import { useBandAppearance } from '@/hooks/useBandAppearance';
import { useFormatter } from '@/hooks/useFormatter';

import { ForestOutline } from './ForestOutline';

interface ForestFactsProps {
  forest: ForestArea;
  origin: Coordinates | null;
  band: ScoreBand | undefined;
}

export function ForestFacts({ forest, origin, band }: ForestFactsProps) {
  const { t } = useTranslation(['search', 'common']);
  const { formatArea } = useFormatter();
  const { formatOffset } = useForestLabel();
  const { color } = useBandAppearance()(band);
  return (
    <Card>
      <AppText variant="section">{t('forest.about')}</AppText>
      <ForestOutline outline={forest.outline} color={color} />
      <FactRow
        icon="forest"
        label={t('forest.type')}
        value={t(`common:forestTypes.${forest.forestType ?? 'unmapped'}`)}
      />
      <FactRow icon="resize" label={t('forest.area')} value={formatArea(forest.areaHa)} />
      {origin && (
        <FactRow
          icon="map-marker-distance"
          label={t('forest.distance')}
          value={formatOffset(origin, forest.centroid)}
        />
      )}
    </Card>
  );
}
