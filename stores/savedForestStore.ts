import {
  addSavedForest,
  applyWeatherCells,
  hasNewerWeather,
  removeWatchedSpecies,
  type SavedForest,
} from '@/domain/saved/savedForests';
import type { CellWeather } from '@/domain/weather/types';

import { createAccountStore } from './createAccountStore';

/** A row of its own, so that the query cache's eviction never reaches it. */
export const savedForestStore = createAccountStore<SavedForest[]>({
  name: 'savedForests',
  version: 1,
  initialData: [],
});

export function useSavedForests(): SavedForest[] {
  return savedForestStore.useStore((state) => state.data);
}

export function useSavedForest(forestId: string): SavedForest | undefined {
  return useSavedForests().find(({ forest }) => forest.id === forestId);
}

export function saveForest(addition: SavedForest): Promise<void> {
  return savedForestStore.updateData((savedForests) => addSavedForest(savedForests, addition));
}

export function removeSavedForest(forestId: string): Promise<void> {
  return savedForestStore.updateData((savedForests) =>
    savedForests.filter(({ forest }) => forest.id !== forestId),
  );
}

export function unwatchSpecies(forestId: string, speciesId: string): Promise<void> {
  return savedForestStore.updateData((savedForests) =>
    removeWatchedSpecies(savedForests, forestId, speciesId),
  );
}

export async function updateSavedWeather(cells: Record<string, CellWeather>): Promise<void> {
  // Most refreshes return the stored weather, and every write rescores all forests.
  if (!hasNewerWeather(savedForestStore.useStore.getState().data, cells)) return;
  await savedForestStore.updateData((savedForests) => applyWeatherCells(savedForests, cells));
}
