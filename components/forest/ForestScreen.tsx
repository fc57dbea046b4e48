import { useIsRestoring } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingSearch } from '@/components/results/PendingSearch';
import { RefreshStatus } from '@/components/results/RefreshStatus';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { LoadingState, Screen } from '@/components/ui';
import { parseSearchParams, type SearchParams } from '@/domain/planning/searchParams';
import type { SearchRequest } from '@/domain/search/types';
import { useRetainedSavedForest } from '@/hooks/saved/useRetainedSavedForest';
import { useCachedSearches } from '@/hooks/search/useCachedSearches';
import { useDistantSearch, useForestSearch } from '@/hooks/search/useForestSearch';
import { useSpecies } from '@/hooks/species/useSpecies';
import { useAccountId } from '@/hooks/useAccountId';
import { savedForestStore } from '@/stores/savedForestStore';

import { ForestDetail } from './ForestDetail';
import { SavedForestDetail } from './SavedForestDetail';

type ForestRouteParams = Partial<SearchParams> & { id: string; date?: string };

export function ForestScreen() {
  const params = useLocalSearchParams<ForestRouteParams>();
  const accountId = useAccountId();
  return <ResolvedForest key={`${accountId}/${params.id}`} params={params} />;
}

/** Without search parameters, a forest opens from its saved copy, or else from a cached search. */
function ResolvedForest({ params: { id, date, ...searchParams } }: { params: ForestRouteParams }) {
  const saved = useRetainedSavedForest(id);
  const isSavedLoading = savedForestStore.useStore((state) => state.status === 'loading');
  const isRestoring = useIsRestoring();
  const cachedSearch = useCachedSearches().find(({ response }) =>
    response.forests.some((forest) => forest.id === id),
  );
  const request = parseSearchParams(searchParams) ?? (saved ? null : cachedSearch?.request);
  const savedDetail = saved && (
    <SavedForestDetail saved={saved} speciesId={searchParams.speciesId} initialDate={date} />
  );

  if (isSavedLoading || isRestoring) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  if (!request) return savedDetail ?? <ForestNotFound />;
  return (
    <SearchedForest forestId={id} request={request} initialDate={date} fallback={savedDetail} />
  );
}

interface SearchedForestProps {
  forestId: string;
  request: SearchRequest;
  initialDate?: string;
  /** Shown when the search does not hold the forest. */
  fallback: ReactNode;
}

function SearchedForest({ forestId, request, initialDate, fallback }: SearchedForestProps) {
  const search = useForestSearch(request);
  const distantSearch = useDistantSearch(request);
  const species = useSpecies(request.speciesId);

  for (const query of [search, distantSearch]) {
    const forest = query.data?.forests.find(({ id }) => id === forestId);
    if (!query.data || !forest || !species) continue;
    return (
      <ForestDetail
        mappedForest={forest}
        species={species}
        origin={request.origin}
        weather={query.data}
        credits={query.data.credits}
        initialDate={initialDate}
        status={<RefreshStatus query={query} />}
      />
    );
  }
  if (fallback) return fallback;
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
