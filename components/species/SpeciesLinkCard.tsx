import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Species } from '@/domain/species/types';
import { openSpeciesDetail } from '@/hooks/species/openSpeciesDetail';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';

import { SpeciesCard } from './SpeciesCard';

interface SpeciesLinkCardProps {
  species: Species;
  /** The name that a search matched; shown when the card does not already carry it. */
  matchedName: string | null;
}

/** A half-width card that opens the species. Memoized, so that typing re-renders no unchanged card. */
export const SpeciesLinkCard = memo(function SpeciesLinkCard({
  species,
  matchedName,
}: SpeciesLinkCardProps) {
  const { t } = useTranslation('species');
  const getText = useSpeciesText();
  const isAlias =
    matchedName && ![getText(species).commonName, species.latinName].includes(matchedName);

  return (
    <SpeciesCard
      species={species}
      caption={isAlias ? t('list.alias', { name: matchedName }) : undefined}
      onPress={() => openSpeciesDetail(species.id)}
      style={styles.card}
    />
  );
});

const styles = StyleSheet.create({
  card: { width: '48.3%' },
});
