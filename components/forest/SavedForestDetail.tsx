import { RefreshStatus } from '@/components/results/RefreshStatus';
import type { SavedForest } from '@/domain/saved/savedForests';
import { useSavedWeatherQuery } from '@/hooks/saved/useSavedWeatherQuery';
import { useSearchableSpecies } from '@/hooks/search/useSearchableSpecies';

import { ForestDetail } from './ForestDetail';

interface SavedForestDetailProps {
  saved: SavedForest;
  speciesId?: string;
  initialDate?: string;
}

/** Needs no search, so it also opens a forest that has left the dataset. */
export function SavedForestDetail({ saved, speciesId, initialDate }: SavedForestDetailProps) {
  const { forest, weather } = saved;
  const weatherQuery = useSavedWeatherQuery();
  const { options } = useSearchableSpecies(forest.centroid);
  const species =
    options.find(({ id }) => id === speciesId) ??
    options.find(({ id }) => saved.speciesIds.includes(id)) ??
    options[0];

  return (
    <ForestDetail
      mappedForest={forest}
      species={species}
      origin={saved.origin}
      weather={{
        weatherCells: weather ? { [weather.cellKey]: weather } : {},
        computedAt: weather?.fetchedAt ?? saved.searchedAt,
      }}
      credits={saved.credits}
      initialDate={initialDate}
      status={<RefreshStatus query={weatherQuery} />}
    />
  );
}
