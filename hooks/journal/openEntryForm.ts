import { router } from 'expo-router';

/** `id` is the id of an entry or a draft, or NEW_ENTRY_ROUTE_ID. */
export function openEntryForm(id: string): void {
  // An entry links to its forest, which links back. Two forms for one entry would share a draft.
  router.navigate({ pathname: '/entry/[id]', params: { id } }, { dangerouslySingular: true });
}
