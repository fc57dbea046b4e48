import type { ScoredForestList, SearchRequest, SearchResponse } from '@/domain/search/types';

import { callFunction } from './callFunction';

export function searchForests(request: SearchRequest): Promise<SearchResponse> {
  return callFunction('searchForests', request);
}

export function searchDistantForests(request: SearchRequest): Promise<ScoredForestList> {
  return callFunction('searchDistantForests', request);
}
