import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Column, Row, Screen } from '@/components/ui';
import { DANGEROUS_EDIBILITIES } from '@/domain/species/edibility';
import { useCatalog } from '@/hooks/species/useCatalog';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';

import { FeaturesCard } from './FeaturesCard';
import { HabitatCard } from './HabitatCard';
import { LatinName } from './LatinName';
import { LookAlikeList } from './LookAlikeList';
import { NamesCard } from './NamesCard';
import { NeverEatNotice } from './NeverEatNotice';
import { ProvenanceNote } from './ProvenanceNote';
import { RequirementsCard } from './RequirementsCard';
import { SpeciesGallery } from './SpeciesGallery';
import { SpeciesNotFound } from './SpeciesNotFound';
import { SpeciesTags } from './SpeciesTags';
import { ToxicityWarning } from './ToxicityWarning';

export function SpeciesDetailScreen() {
  const { t } = useTranslation('species');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { speciesById } = useCatalog();
  const species = speciesById.get(id);
  const getText = useSpeciesText();
  if (!species) return <SpeciesNotFound />;

  const lookAlikes = species.lookAlikeIds.flatMap(
    (lookAlikeId) => speciesById.get(lookAlikeId) ?? [],
  );
  const dangerLevel = DANGEROUS_EDIBILITIES.find((level) =>
    lookAlikes.some(({ edibility }) => edibility === level),
  );

  return (
    <Screen
      footer={
        species.supportedForSearch && (
          <Button
            icon="search"
            label={t('detail.findForests')}
            onPress={() => router.dismissTo({ pathname: '/', params: { speciesId: id } })}
          />
        )
      }
    >
      <Column gap="xs">
        <AppText variant="title">{getText(species).commonName}</AppText>
        <Row wrap>
          <LatinName species={species} />
          <SpeciesTags species={species} />
        </Row>
      </Column>
      <ToxicityWarning species={species} />
      <NeverEatNotice
        title={
          dangerLevel && species.edibility !== 'deadly' ? t(`lookAlikes.${dangerLevel}`) : undefined
        }
      />
      <SpeciesGallery species={species} />
      <FeaturesCard species={species} />
      <LookAlikeList species={species} lookAlikes={lookAlikes} />
      <HabitatCard species={species} />
      {species.supportedForSearch && <RequirementsCard species={species} />}
      <NamesCard species={species} />
      <ProvenanceNote />
    </Screen>
  );
}
