import { measureOutlineBytes } from '@/domain/forests/outline';
import type { ForestArea } from '@/domain/forests/types';
import type { Coordinates } from '@/domain/geo/coordinates';
import { getCellKey } from '@/domain/weather/cell';
import { findNewestWeather } from '@/domain/weather/freshness';
import { MAX_CELLS_PER_CALL } from '@/domain/weather/limits';
import type { CellWeather } from '@/domain/weather/types';

/** One getWeatherCells call refreshes all of them, even when no two share a cell. */
export const MAX_SAVED_FORESTS = MAX_CELLS_PER_CALL;
export const MAX_WATCHED_SPECIES = 20;
/** Of all outlines together. Keeps the stored row below the 2 MB that Android can read. */
export const MAX_SAVED_OUTLINE_BYTES = 1_000_000;

/** Everything needed to show and score a forest without a search or a signal. */
export interface SavedForest {
  /** As mapped; the user's own forest type is stored separately. */
  forest: ForestArea;
  /** Never empty. */
  speciesIds: string[];
  /** Origin of the search that found the forest. It labels a forest that has no name. */
  origin: Coordinates;
  /** ISO 8601 timestamp of that search. */
  searchedAt: string;
  weather: CellWeather | null;
  credits: string[];
}

export class SavedLimitError extends Error {
  readonly subject: 'forests' | 'species' | 'outlineBytes';
  readonly limit: number;

  constructor(subject: SavedLimitError['subject'], limit: number) {
    super(`Saved ${subject} exceed limit=${limit}`);
    this.name = 'SavedLimitError';
    this.subject = subject;
    this.limit = limit;
  }
}

/** A forest that is already saved gains the species of `addition`. Throws SavedLimitError. */
export function addSavedForest(savedForests: SavedForest[], addition: SavedForest): SavedForest[] {
  const existing = savedForests.find(({ forest }) => forest.id === addition.forest.id);
  if (!existing) return appendSavedForest(savedForests, addition);

  const speciesIds = [...new Set([...existing.speciesIds, ...addition.speciesIds])];
  if (speciesIds.length > MAX_WATCHED_SPECIES) {
    throw new SavedLimitError('species', MAX_WATCHED_SPECIES);
  }
  return savedForests.map((saved) => (saved === existing ? { ...saved, speciesIds } : saved));
}

/** Keeps a forest's last species. */
export function removeWatchedSpecies(
  savedForests: SavedForest[],
  forestId: string,
  speciesId: string,
): SavedForest[] {
  return savedForests.map((saved) =>
    saved.forest.id === forestId && saved.speciesIds.length > 1
      ? { ...saved, speciesIds: saved.speciesIds.filter((id) => id !== speciesId) }
      : saved,
  );
}

/** Distinct and sorted. */
export function listSavedCellKeys(savedForests: SavedForest[]): string[] {
  return [...new Set(savedForests.map(({ forest }) => getCellKey(forest.centroid)))].sort();
}

/** A forest keeps its stored weather unless `cells` has newer weather for it. */
export function applyWeatherCells(
  savedForests: SavedForest[],
  cells: Record<string, CellWeather>,
): SavedForest[] {
  return savedForests.map((saved) => ({ ...saved, weather: selectWeather(saved, cells) }));
}

export function hasNewerWeather(
  savedForests: SavedForest[],
  cells: Record<string, CellWeather>,
): boolean {
  return savedForests.some((saved) => selectWeather(saved, cells) !== saved.weather);
}

function selectWeather(
  { forest, weather }: SavedForest,
  cells: Record<string, CellWeather>,
): CellWeather | null {
  return findNewestWeather([weather ?? undefined, cells[getCellKey(forest.centroid)]]);
}

function appendSavedForest(savedForests: SavedForest[], addition: SavedForest): SavedForest[] {
  const result = [...savedForests, { ...addition, forest: pickForestArea(addition.forest) }];
  if (result.length > MAX_SAVED_FORESTS) throw new SavedLimitError('forests', MAX_SAVED_FORESTS);
  const outlineBytes = measureOutlineBytes(result.flatMap(({ forest }) => forest.outline));
  if (outlineBytes > MAX_SAVED_OUTLINE_BYTES) {
    throw new SavedLimitError('outlineBytes', MAX_SAVED_OUTLINE_BYTES);
  }
  return result;
}

/** Drops the score and distance that a search result also carries. */
function pickForestArea(forest: ForestArea): ForestArea {
  const { id, name, forestType, centroid, areaHa, outline, access } = forest;
  return { id, name, forestType, centroid, areaHa, outline, access };
}
