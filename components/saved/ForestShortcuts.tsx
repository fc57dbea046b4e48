import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Chip, Row } from '@/components/ui';
import type { SavedForest } from '@/domain/saved/savedForests';
import { useStorageAction } from '@/hooks/saved/useStorageAction';
import { saveForest, useSavedForest } from '@/stores/savedForestStore';

import { RemoveForestDialog } from './RemoveForestDialog';

interface ForestShortcutsProps {
  /** What saving stores: the forest with the species on screen. */
  draft: SavedForest;
  forestLabel: string;
}

export function ForestShortcuts({ draft, forestLabel }: ForestShortcutsProps) {
  const { t } = useTranslation(['saved', 'field']);
  const { id } = draft.forest;
  const saved = useSavedForest(id);
  const { runAction, errorMessage } = useStorageAction();
  const [isRemoving, setIsRemoving] = useState(false);
  const isWatched = draft.speciesIds.every((speciesId) => saved?.speciesIds.includes(speciesId));
  const saveLabel = saved ? t('watchToo') : t('save');

  return (
    <>
      <Row wrap>
        <Chip
          icon={isWatched ? 'bookmark' : 'bookmark-outline'}
          label={isWatched ? t('saved') : saveLabel}
          selected={isWatched}
          onPress={() => (isWatched ? setIsRemoving(true) : runAction(() => saveForest(draft)))}
          style={styles.chip}
        />
        <Chip
          icon="footsteps"
          label={t('field:title')}
          onPress={() => router.navigate({ pathname: '/field/[id]', params: { id } })}
          style={styles.chip}
        />
      </Row>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      {isRemoving && (
        <RemoveForestDialog
          forestId={id}
          forestLabel={forestLabel}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
});
