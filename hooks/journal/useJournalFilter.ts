import { useDeferredValue, useMemo, useState } from 'react';

import type { JournalEntry } from '@/domain/journal/types';
import {
  EMPTY_FILTER,
  filterEntries,
  searchEntries,
  type JournalFilter,
} from '@/domain/journalView/filterEntries';
import { useCatalog } from '@/hooks/species/useCatalog';

export type JournalFilterState = ReturnType<typeof useJournalFilter>;

export function useJournalFilter(allEntries: JournalEntry[]) {
  const { species } = useCatalog();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const deferredQuery = useDeferredValue(query);
  const matchingEntries = useMemo(
    () => searchEntries(filterEntries(allEntries, filter), deferredQuery, species),
    [allEntries, filter, deferredQuery, species],
  );

  function clearFilters(): void {
    setQuery('');
    setFilter(EMPTY_FILTER);
  }

  return {
    allEntries,
    matchingEntries,
    query,
    filter,
    isFiltering: query.trim() !== '' || Object.values(filter).some((value) => value !== null),
    setQuery,
    updateFilter: (changes: Partial<JournalFilter>) =>
      setFilter((current) => ({ ...current, ...changes })),
    clearFilters,
  };
}
