import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ForestTags } from '@/components/forest/ForestTags';
import { SpeciesThumbnail } from '@/components/species/SpeciesThumbnail';
import { AppText, Card, ChipGroup, Column, IconButton, Row, Touchable } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import type { ForestForecast } from '@/domain/saved/forecast';
import { openSavedForest } from '@/hooks/saved/openSavedForest';
import { useForestTypeLabel } from '@/hooks/saved/useForestTypeLabel';
import { useForestLabel } from '@/hooks/search/useForestLabel';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';
import { useBandAppearance } from '@/hooks/useBandAppearance';
import { useFormatter } from '@/hooks/useFormatter';

import { RemoveForestDialog } from './RemoveForestDialog';
import { WeekChart } from './WeekChart';

const THUMBNAIL_SIZE = 60;

export const SavedForestCard = memo(function SavedForestCard({
  forecast: { saved, forest, today, speciesForecasts },
}: {
  forecast: ForestForecast;
}) {
  const { t } = useTranslation('saved');
  const { formatArea } = useFormatter();
  const getText = useSpeciesText();
  const typeLabel = useForestTypeLabel()(forest);
  const forestLabel = useForestLabel().getForestLabel(forest, saved.origin);
  const [selectedSpeciesId, setSelectedSpeciesId] = useState<string>();
  const [isRemoving, setIsRemoving] = useState(false);

  const selected =
    speciesForecasts.find(({ species }) => species.id === selectedSpeciesId) ??
    speciesForecasts.at(0);
  const band = useBandAppearance()(selected?.bestDay?.score?.band ?? 'poor');
  const summaryParts = [
    selected && getText(selected.species).commonName,
    selected?.bestDay && band.label,
  ];
  const limitingFactors = selected?.bestDay?.limitingFactors ?? [];
  const openForest = () =>
    openSavedForest(forest.id, selected?.species.id, selected?.bestDay?.date);

  return (
    <Card testID="saved-forest" style={[styles.card, { borderLeftColor: band.color }]}>
      <Row gap="xs">
        <Touchable onPress={openForest} style={styles.summary}>
          {selected && <SpeciesThumbnail species={selected.species} size={THUMBNAIL_SIZE} />}
          <Column fill>
            <AppText variant="heading">{forestLabel}</AppText>
            {selected && (
              <AppText variant="label">{summaryParts.filter(Boolean).join(' · ')}</AppText>
            )}
            <AppText variant="caption">{`${typeLabel} · ${formatArea(forest.areaHa)}`}</AppText>
          </Column>
        </Touchable>
        <IconButton
          icon="trash-outline"
          size={20}
          label={t('remove.label', { forest: forestLabel })}
          onPress={() => setIsRemoving(true)}
        />
      </Row>
      {selected && speciesForecasts.length > 1 && (
        <ChipGroup
          label={t('card.species', { forest: forestLabel })}
          options={speciesForecasts.map(({ species }) => ({
            value: species.id,
            label: getText(species).commonName,
          }))}
          value={selected.species.id}
          onChange={setSelectedSpeciesId}
        />
      )}
      {selected ? (
        <Touchable onPress={openForest}>
          <WeekChart
            forecast={selected}
            today={today}
            timestamp={saved.weather?.fetchedAt ?? saved.searchedAt}
          />
        </Touchable>
      ) : (
        <AppText variant="caption">{t('card.noSpecies')}</AppText>
      )}
      <ForestTags access={forest.access} limitingFactors={limitingFactors} />
      {isRemoving && (
        <RemoveForestDialog
          forestId={forest.id}
          forestLabel={forestLabel}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radii.row, borderLeftWidth: 5 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
