import { router } from 'expo-router';

/** `id` is the id of an entry or a draft, or NEW_ENTRY_ROUTE_ID. */
export function openEntryForm(id: string): void {
  // Unlike push, navigate opens one form for a double tap.
  router.navigate({ pathname: '/entry/[id]', params: { id } });
}
