import { useTranslation } from 'react-i18next';

import { AppText, Card } from '@/components/ui';
import type { Species } from '@/domain/species/types';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';

import { LabeledText } from './LabeledText';
import { SeasonStrip } from './SeasonStrip';

export function HabitatCard({ species }: { species: Species }) {
  const { t } = useTranslation(['species', 'common']);
  const getText = useSpeciesText();
  const forestTypes = species.forestTypes.map((forestType) =>
    t(`common:forestTypes.${forestType}`),
  );
  const hostTrees = species.hostTrees.map((tree) => t(`hostTrees.${tree}`));
  const regions = species.regions.map((region) => t(`regions.${region}`));
  return (
    <Card>
      <AppText variant="section">{t('detail.seasonAndHabitat')}</AppText>
      <SeasonStrip seasonMonths={species.seasonMonths} />
      <AppText>{getText(species).habitat}</AppText>
      <LabeledText label={t('filters.forestType')} text={forestTypes.join(', ')} />
      <LabeledText label={t('detail.hostTrees')} text={hostTrees.join(', ')} />
      <LabeledText label={t('detail.regions')} text={regions.join(', ')} />
    </Card>
  );
}
