import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PoisoningButton } from '@/components/poisoning/PoisoningButton';
import { AppText, Card, Screen } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { findDifferingTraits } from '@/domain/species/compareTraits';
import { isDangerous } from '@/domain/species/edibility';
import { FEATURES } from '@/domain/species/types';
import { useCatalog } from '@/hooks/species/useCatalog';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';

import { ComparedSpecies } from './ComparedSpecies';
import { ComparisonTable } from './ComparisonTable';
import { NeverEatNotice } from './NeverEatNotice';
import { ProvenanceNote } from './ProvenanceNote';
import { SpeciesNotFound } from './SpeciesNotFound';

export function CompareScreen() {
  const { t } = useTranslation('species');
  const { firstId, secondId } = useLocalSearchParams<{ firstId: string; secondId: string }>();
  const { speciesById } = useCatalog();
  const getText = useSpeciesText();
  const first = speciesById.get(firstId);
  const second = speciesById.get(secondId);
  if (!first || !second) return <SpeciesNotFound />;

  const texts = [getText(first), getText(second)];
  const speciesNames = texts.map((text) => text.commonName);
  const difference = texts[0].lookAlikeDifferences[second.id];
  const traitRows = findDifferingTraits(first, second).map(
    ({ trait, firstValue, secondValue }) => ({
      label: t(`traits.${trait}`),
      values: [t(`traitValues.${firstValue}`), t(`traitValues.${secondValue}`)],
    }),
  );
  const featureRows = FEATURES.map((feature) => ({
    label: t(`features.${feature}`),
    values: texts.map((text) => text.features[feature]),
  }));
  const habitatRow = { label: t('compare.habitat'), values: texts.map((text) => text.habitat) };

  return (
    <Screen title={t('compare.title')} footer={<NeverEatNotice compact />}>
      <Card style={styles.pair}>
        <ComparedSpecies species={first} />
        <ComparedSpecies species={second} />
      </Card>
      <Card>
        <AppText variant="section">{t('compare.difference')}</AppText>
        {difference ? <AppText>{difference}</AppText> : null}
        <AppText variant="caption">{t('compare.caveat')}</AppText>
      </Card>
      <ComparisonTable title={t('compare.traits')} speciesNames={speciesNames} rows={traitRows} />
      <ComparisonTable
        title={t('compare.features')}
        speciesNames={speciesNames}
        rows={[...featureRows, habitatRow]}
      />
      {[first, second].some(isDangerous) && <PoisoningButton />}
      <ProvenanceNote />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', padding: spacing.md },
});
