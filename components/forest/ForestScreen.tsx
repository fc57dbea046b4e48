import { useIsRestoring } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PendingSearch } from '@/components/results/PendingSearch';
import { RefreshStatus } from '@/components/results/RefreshStatus';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { LoadingState, Screen } from '@/components/ui';
import { parseSearchParams, type SearchParams } from '@/domain/planning/searchParams';
import type { SearchRequest } from '@/domain/search/types';
import { useCachedSearches } from '@/hooks/search/useCachedSearches';
import { useDistantSearch, useForestSearch } from '@/hooks/search/useForestSearch';
import { useCatalog } from '@/hooks/species/useCatalog';

import { ForestDetail } from './ForestDetail';

/** Without search parameters, the forest opens from the newest cached search that holds it. */
export function ForestScreen() {
  const { id, date, ...searchParams } = useLocalSearchParams<
    Partial<SearchParams> & { id: string; date?: string }
  >();
  const isRestoring = useIsRestoring();
  const cachedSearch = useCachedSearches().find(({ response }) =>
    response.forests.some((forest) => forest.id === id),
  );
  const request = parseSearchParams(searchParams) ?? cachedSearch?.request;

  if (request) return <SearchedForest forestId={id} request={request} initialDate={date} />;
  if (isRestoring)
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  return <ForestNotFound />;
}

interface SearchedForestProps {
  forestId: string;
  request: SearchRequest;
  initialDate?: string;
}

function SearchedForest({ forestId, request, initialDate }: SearchedForestProps) {
  const search = useForestSearch(request);
  const distantSearch = useDistantSearch(request);
  const species = useCatalog().speciesById.get(request.speciesId);

  for (const query of [search, distantSearch]) {
    const forest = query.data?.forests.find(({ id }) => id === forestId);
    if (!query.data || !forest || !species) continue;
    return (
      <ForestDetail
        forest={forest}
        species={species}
        origin={request.origin}
        weather={query.data}
        credits={query.data.credits}
        initialDate={initialDate}
        status={<RefreshStatus query={query} />}
      />
    );
  }
  return search.data ? (
    <ForestNotFound />
  ) : (
    <Screen>
      <PendingSearch query={search} />
    </Screen>
  );
}

function ForestNotFound() {
  const { t } = useTranslation('search');
  return <NotFoundScreen title={t('forest.notFoundTitle')} message={t('forest.notFoundMessage')} />;
}
