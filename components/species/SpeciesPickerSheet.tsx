import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState, SearchField, Sheet } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Species } from '@/domain/species/types';
import { useSpeciesSearch } from '@/hooks/species/useSpeciesSearch';

import { NeverEatNotice } from './NeverEatNotice';
import { SpeciesRow } from './SpeciesRow';

interface SpeciesPickerProps {
  /** Shown in this order until the user searches. */
  species: Species[];
  selectedId?: string | null;
  getCaption?: (species: Species) => string | undefined;
  onSelect: (species: Species) => void;
}

interface SpeciesPickerSheetProps extends SpeciesPickerProps {
  visible: boolean;
  title: string;
  /** Also called after a selection. */
  onClose: () => void;
}

export function SpeciesPickerSheet({
  visible,
  title,
  onClose,
  onSelect,
  ...pickerProps
}: SpeciesPickerSheetProps) {
  function selectSpecies(species: Species) {
    onSelect(species);
    onClose();
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose} fullHeight>
      <SpeciesPicker {...pickerProps} onSelect={selectSpecies} />
    </Sheet>
  );
}

/** A separate component, so that the query resets whenever the sheet closes. */
function SpeciesPicker({ species, selectedId, getCaption, onSelect }: SpeciesPickerProps) {
  const { t } = useTranslation('species');
  const { query, setQuery, matches } = useSpeciesSearch(species);

  return (
    <>
      <SearchField label={t('list.search')} value={query} onChangeText={setQuery} />
      <FlatList
        data={matches}
        keyExtractor={(match) => match.species.id}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={7}
        windowSize={5}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <SpeciesRow
            species={item.species}
            caption={getCaption?.(item.species)}
            selected={item.species.id === selectedId}
            onPress={() => onSelect(item.species)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('list.emptyTitle')}
            message={t('list.pickerEmptyMessage')}
          />
        }
      />
      <NeverEatNotice compact />
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
