import { useTranslation } from 'react-i18next';

import { AppText, Card } from '@/components/ui';
import { FEATURES, type Species } from '@/domain/species/types';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';

import { LabeledText } from './LabeledText';

export function FeaturesCard({ species }: { species: Species }) {
  const { t } = useTranslation('species');
  const getText = useSpeciesText();
  const { description, features } = getText(species);
  return (
    <Card>
      <AppText variant="section">{t('detail.features')}</AppText>
      <AppText>{description}</AppText>
      {FEATURES.map((feature) => (
        <LabeledText key={feature} label={t(`features.${feature}`)} text={features[feature]} />
      ))}
    </Card>
  );
}
