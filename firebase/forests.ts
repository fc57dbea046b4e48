import type {
  EncodedReply,
  ScoredForestList,
  SearchRequest,
  SearchResponse,
} from '@/domain/search/types';
import { decodeWeatherCells } from '@/domain/search/weatherEncoding';

import { callFunction } from './callFunction';

export function searchForests(request: SearchRequest): Promise<SearchResponse> {
  return callSearchFunction<SearchResponse>('searchForests', request);
}

export function searchDistantForests(request: SearchRequest): Promise<ScoredForestList> {
  return callSearchFunction<ScoredForestList>('searchDistantForests', request);
}

async function callSearchFunction<T extends ScoredForestList>(
  name: string,
  request: SearchRequest,
) {
  const { encodedWeatherCells, ...reply } = await callFunction<SearchRequest, EncodedReply<T>>(
    name,
    request,
  );
  return { ...reply, weatherCells: decodeWeatherCells(encodedWeatherCells) };
}
