import type { Coordinates } from '@/domain/geo/coordinates';

import { createAccountStore } from './createAccountStore';

interface LastSearch {
  speciesId: string | null;
  origin: Coordinates | null;
}

const store = createAccountStore<LastSearch>({
  name: 'lastSearch',
  version: 1,
  initialData: { speciesId: null, origin: null },
});

/** The species and origin that Home and Weather start from. */
export function useLastSearch(): LastSearch {
  return store.useStore((state) => state.data);
}

export function updateLastSearch(changes: Partial<LastSearch>): void {
  const applyChanges = (lastSearch: LastSearch) => ({ ...lastSearch, ...changes });
  const { data } = store.useStore.getState();
  if (JSON.stringify(applyChanges(data)) === JSON.stringify(data)) return;
  // These are form values, so they apply at once and even when storage is full.
  store.useStore.setState({ data: applyChanges(data) });
  store.updateData(applyChanges).catch(() => undefined);
}
