import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Screen } from '@/components/ui';
import { parseSearchParams, type SearchParams } from '@/domain/planning/searchParams';
import type { SearchRequest } from '@/domain/search/types';
import type { Species } from '@/domain/species/types';
import { useForestSearch } from '@/hooks/search/useForestSearch';
import { useSpecies } from '@/hooks/species/useSpecies';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';

import { ForestResults } from './ForestResults';
import { NoForests } from './NoForests';
import { PendingSearch } from './PendingSearch';
import { RefreshStatus } from './RefreshStatus';

export function ResultsScreen() {
  const { speciesId, lat, lon, radiusKm } = useLocalSearchParams<Partial<SearchParams>>();
  const request = useMemo(
    () => parseSearchParams({ speciesId, lat, lon, radiusKm }),
    [speciesId, lat, lon, radiusKm],
  );
  const species = useSpecies(request?.speciesId);
  if (!request || !species?.supportedForSearch) return <NotFoundScreen />;
  return <SearchOutcome key={JSON.stringify(request)} request={request} species={species} />;
}

function SearchOutcome({ request, species }: { request: SearchRequest; species: Species }) {
  const search = useForestSearch(request);
  const { commonName } = useSpeciesText()(species);
  const response = search.data;

  if (response && response.forests.length > 0) {
    return (
      <ForestResults
        request={request}
        species={species}
        response={response}
        status={<RefreshStatus query={search} />}
      />
    );
  }
  return (
    <Screen title={commonName}>
      {response ? (
        <NoForests request={request} response={response} />
      ) : (
        <PendingSearch query={search} />
      )}
    </Screen>
  );
}
