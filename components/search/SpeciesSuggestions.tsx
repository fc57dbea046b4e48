import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { SpeciesCard } from '@/components/species/SpeciesCard';
import { AppText, Column } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { SpeciesSuggestion } from '@/domain/planning/speciesOrder';
import type { Species } from '@/domain/species/types';
import { useSpeciesSuggestions } from '@/hooks/search/useSpeciesSuggestions';

interface SpeciesSuggestionsProps {
  options: Species[];
  origin: Coordinates | null;
  onSelect: (speciesId: string) => void;
}

export const SpeciesSuggestions = memo(function SpeciesSuggestions({
  options,
  origin,
  onSelect,
}: SpeciesSuggestionsProps) {
  const { t } = useTranslation(['search', 'common']);
  const suggestions = useSpeciesSuggestions(options, origin);
  if (suggestions.length === 0) return null;
  const isRanked = suggestions[0].score !== null;

  function getCaption({ score, limitingFactors }: SpeciesSuggestion): string {
    if (!score) return t('availability.inSeason');
    const factorLabels = limitingFactors.map((factor) => t(`limitingFactors.${factor}.title`));
    const summary = t('suggestions.conditions', {
      band: t(`common:bands.${score.band}`),
      total: score.total,
    });
    return [summary, ...factorLabels].join(' · ');
  }

  return (
    <Column gap="xs" style={styles.section}>
      <AppText variant="section">{t('suggestions.title')}</AppText>
      <AppText variant="caption">
        {isRanked ? t('suggestions.ranked') : t('suggestions.unranked')}
      </AppText>
      <FlatList
        horizontal
        data={suggestions}
        keyExtractor={({ species }) => species.id}
        initialNumToRender={3}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        renderItem={({ item }) => (
          <SpeciesCard
            hideTags
            species={item.species}
            caption={getCaption(item)}
            onPress={() => onSelect(item.species.id)}
            style={styles.card}
          />
        )}
      />
    </Column>
  );
});

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  list: { marginHorizontal: -spacing.lg },
  listContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  card: { width: 156 },
});
