import { router } from 'expo-router';

export function openSpeciesDetail(id: string): void {
  router.push({ pathname: '/species/[id]', params: { id } });
}
