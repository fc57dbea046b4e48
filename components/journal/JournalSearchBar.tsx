import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, Column, IconButton, Row, SearchField } from '@/components/ui';
import { radii } from '@/constants/theme';
import type { JournalFilterState } from '@/hooks/journal/useJournalFilter';
import { useTheme } from '@/hooks/useTheme';

import { JournalFilterSheet } from './JournalFilterSheet';

export function JournalSearchBar({ filterState }: { filterState: JournalFilterState }) {
  const { t } = useTranslation('journal');
  const { colors } = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { allEntries, matchingEntries, query, setQuery, isFiltering, clearFilters } = filterState;

  return (
    <Column>
      <Row>
        <Column fill>
          <SearchField label={t('search')} value={query} onChangeText={setQuery} />
        </Column>
        <IconButton
          icon="options"
          label={t('filter.title')}
          color={colors.primary}
          onPress={() => setIsSheetVisible(true)}
          style={[styles.filterButton, { backgroundColor: colors.card }]}
        />
      </Row>
      {isFiltering && (
        <Row wrap style={styles.status}>
          <AppText variant="label" aria-live="polite">
            {t('filter.matchCount', {
              matchCount: matchingEntries.length,
              count: allEntries.length,
            })}
          </AppText>
          <Button variant="link" label={t('filter.clear')} onPress={clearFilters} />
        </Row>
      )}
      {isSheetVisible && (
        <JournalFilterSheet filterState={filterState} onClose={() => setIsSheetVisible(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  filterButton: { borderRadius: radii.pill },
  status: { justifyContent: 'space-between' },
});
