import { router } from 'expo-router';

export function openSavedForest(id: string, speciesId?: string, date?: string): void {
  router.navigate({ pathname: '/forest/[id]', params: { id, speciesId, date } });
}
