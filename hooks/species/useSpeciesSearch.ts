import { useDeferredValue, useMemo, useState } from 'react';

import { searchSpecies } from '@/domain/species/searchSpecies';
import type { Species } from '@/domain/species/types';

/** `matches` follows a deferred copy of the query, so that rendering never delays a keystroke. */
export function useSpeciesSearch(allSpecies: Species[]) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchSpecies(allSpecies, deferredQuery),
    [allSpecies, deferredQuery],
  );
  return { query, setQuery, matches };
}
