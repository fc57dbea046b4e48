import { useFocusEffect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Chip, EmptyState, ListScreen, Row, SearchField } from '@/components/ui';
import { countSelectedOptions, EMPTY_FILTERS } from '@/domain/species/filters';
import { requestCatalogRefresh } from '@/hooks/species/useCatalogRefresh';
import { useFilteredSpecies } from '@/hooks/species/useFilteredSpecies';
import { useSpeciesSearch } from '@/hooks/species/useSpeciesSearch';

import { FilterSheet } from './FilterSheet';
import { NeverEatNotice } from './NeverEatNotice';
import { ProvenanceNote } from './ProvenanceNote';
import { SpeciesLinkCard } from './SpeciesLinkCard';

export function EncyclopediaScreen() {
  const { t } = useTranslation('species');
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const { query, setQuery, matches } = useSpeciesSearch(useFilteredSpecies(filters));
  const optionCount = countSelectedOptions(filters);
  useFocusEffect(requestCatalogRefresh);

  function showAllSpecies() {
    setQuery('');
    setFilters(EMPTY_FILTERS);
  }

  return (
    <>
      <ListScreen
        title={t('list.title')}
        subtitle={t('list.count', { count: matches.length })}
        header={
          <>
            <SearchField label={t('list.search')} value={query} onChangeText={setQuery} />
            <Row wrap>
              <Chip
                icon="calendar-outline"
                label={t('filters.inSeason')}
                selected={filters.inSeasonOnly}
                onPress={() => setFilters({ ...filters, inSeasonOnly: !filters.inSeasonOnly })}
              />
              <Chip
                icon="options-outline"
                label={
                  optionCount > 0
                    ? t('filters.titleWithCount', { optionCount })
                    : t('filters.title')
                }
                onPress={() => setIsFilterSheetOpen(true)}
              />
            </Row>
          </>
        }
        footer={<NeverEatNotice compact />}
        data={matches}
        keyExtractor={(match) => match.species.id}
        renderItem={({ item }) => <SpeciesLinkCard {...item} />}
        numColumns={2}
        columnWrapperStyle={styles.gridRow}
        initialNumToRender={3}
        maxToRenderPerBatch={2}
        windowSize={3}
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyState icon="search" title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
            <Button variant="secondary" label={t('list.showAll')} onPress={showAllSpecies} />
          </EmptyState>
        }
        ListFooterComponent={ProvenanceNote}
      />
      <FilterSheet
        visible={isFilterSheetOpen}
        filters={filters}
        matchCount={matches.length}
        onChange={setFilters}
        onClose={() => setIsFilterSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  gridRow: { justifyContent: 'space-between' },
});
