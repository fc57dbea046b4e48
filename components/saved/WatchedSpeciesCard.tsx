import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeciesThumbnail } from '@/components/species/SpeciesThumbnail';
import { SpeciesPickerSheet } from '@/components/species/SpeciesPickerSheet';
import { AppText, Button, Card, Column, FieldError, IconButton, Row } from '@/components/ui';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import { listWatchedSpecies } from '@/domain/saved/forecast';
import type { SavedForest } from '@/domain/saved/savedForests';
import { useStorageAction } from '@/hooks/saved/useStorageAction';
import { useSearchableSpecies } from '@/hooks/search/useSearchableSpecies';
import { useCatalog } from '@/hooks/species/useCatalog';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';
import { useAlertThreshold } from '@/stores/alertStore';
import { saveForest, unwatchSpecies } from '@/stores/savedForestStore';

export function WatchedSpeciesCard({ saved }: { saved: SavedForest }) {
  const { t } = useTranslation('saved');
  const getText = useSpeciesText();
  const threshold = useAlertThreshold();
  const watchedSpecies = listWatchedSpecies(saved, useCatalog().speciesById);
  const { options, getCaption } = useSearchableSpecies(saved.forest.centroid);
  const { runAction, errorMessage } = useStorageAction();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Card>
      <AppText variant="section">{t('watched.title')}</AppText>
      {watchedSpecies.map((species) => (
        <Row key={species.id} gap="md">
          <SpeciesThumbnail species={species} size={MIN_TARGET_SIZE} />
          <Column fill>
            <AppText variant="heading">{getText(species).commonName}</AppText>
          </Column>
          {watchedSpecies.length > 1 && (
            <IconButton
              icon="close"
              label={t('watched.remove', { species: getText(species).commonName })}
              onPress={() => runAction(() => unwatchSpecies(saved.forest.id, species.id))}
            />
          )}
        </Row>
      ))}
      <AppText variant="caption">{t('watched.hint', { threshold })}</AppText>
      {errorMessage && <FieldError message={errorMessage} />}
      <Button
        variant="secondary"
        icon="add"
        label={t('watched.add')}
        onPress={() => setIsPicking(true)}
      />
      <SpeciesPickerSheet
        visible={isPicking}
        title={t('watched.add')}
        species={options.filter(({ id }) => !saved.speciesIds.includes(id))}
        getCaption={getCaption}
        onSelect={({ id }) => runAction(() => saveForest({ ...saved, speciesIds: [id] }))}
        onClose={() => setIsPicking(false)}
      />
    </Card>
  );
}
