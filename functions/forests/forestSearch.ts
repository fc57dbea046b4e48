import { HttpsError } from 'firebase-functions/https';

import type { ForestDataset } from '@/domain/forests/tiles';
import type { Coordinates } from '@/domain/geo/coordinates';
import { compareByScore } from '@/domain/scoring/rankForests';
import { findDistantCandidates } from '@/domain/search/distantForests';
import { findNearestForests } from '@/domain/search/nearestForests';
import {
  MAX_SEARCH_RESULTS,
  SEARCH_RADII_KM,
  type EncodedReply,
  type ScoredForestList,
  type SearchRequest,
  type SearchResponse,
} from '@/domain/search/types';
import type { Species } from '@/domain/species/types';
import type { ServerServices } from '@/functions/services';
import type { Caller } from '@/functions/shared/caller';
import { createCatalogCache } from '@/functions/species/catalogCache';
import { createWeatherCache } from '@/functions/weather/weatherCache';

import { createForestStore } from './forestStore';
import {
  buildScoredForestList,
  listCellKeys,
  rankMatches,
  roundToMeters,
} from './scoredForestList';

interface ForestSearch {
  searchNearest(request: SearchRequest, caller: Caller): Promise<EncodedReply<SearchResponse>>;
  searchDistant(request: SearchRequest, caller: Caller): Promise<EncodedReply<ScoredForestList>>;
}

const MAX_DISTANT_RESULTS = 8;

/** Holds the tile, weather and species caches. Create it once per function instance. */
export function createForestSearch(services: ServerServices): ForestSearch {
  const forestStore = createForestStore(services.firestore);
  const weatherCache = createWeatherCache(services);
  const catalogCache = createCatalogCache(services);

  async function getSearchableSpecies(speciesId: string): Promise<Species> {
    const catalog = await catalogCache.getCatalog();
    const species = catalog.species.find(({ id }) => id === speciesId);
    if (!species?.supportedForSearch) {
      throw new HttpsError(
        'invalid-argument',
        'speciesId must name a species that is supported for search',
        { field: 'speciesId' },
      );
    }
    return species;
  }

  return {
    async searchNearest(request, caller) {
      const [species, { matches, ...extent }] = await Promise.all([
        getSearchableSpecies(request.speciesId),
        forestStore.runQuery((dataset) => queryNearest(dataset, request)),
      ]);
      const weather = await weatherCache.getCells(listCellKeys(matches), caller);
      const input = { species, origin: request.origin, weather, timeMs: services.clock.getTime() };
      return { ...buildScoredForestList(matches, input), ...extent };
    },

    async searchDistant(request, caller) {
      const species = await getSearchableSpecies(request.speciesId);
      const candidates = await forestStore.runQuery((dataset) =>
        findDistantCandidates(dataset, species, request),
      );
      const weather = await weatherCache.getCells(listCellKeys(candidates), caller);
      const input = { species, origin: request.origin, weather, timeMs: services.clock.getTime() };
      // Area breaks ties, because distance would gather equal scores at the inner edge.
      const bestMatches = rankMatches(candidates, input)
        .sort(
          (first, second) =>
            compareByScore(first, second) || second.match.forest.areaHa - first.match.forest.areaHa,
        )
        .slice(0, MAX_DISTANT_RESULTS)
        .map(({ match }) => match);
      return buildScoredForestList(bestMatches, input);
    },
  };
}

async function queryNearest(dataset: ForestDataset, { origin, radiusKm }: SearchRequest) {
  // One extra match shows whether the cap truncated the list.
  const nearest = await findNearestForests(dataset, {
    origin,
    radiusKm,
    limit: MAX_SEARCH_RESULTS + 1,
  });
  const matches = nearest.slice(0, MAX_SEARCH_RESULTS);
  const isTruncated = nearest.length > matches.length;
  const coverage =
    matches.length > 0
      ? { covered: true, nearestCoverage: null }
      : await findCoverage(dataset, origin);
  return {
    matches,
    reachKm: isTruncated ? roundToMeters(matches[matches.length - 1].distanceKm) : null,
    ...coverage,
  };
}

/** `origin` is covered when a search with the largest radius finds a forest. */
async function findCoverage(
  dataset: ForestDataset,
  origin: Coordinates,
): Promise<Pick<SearchResponse, 'covered' | 'nearestCoverage'>> {
  const [nearest] = await findNearestForests(dataset, { origin, radiusKm: Infinity, limit: 1 });
  if (!nearest) return { covered: false, nearestCoverage: null };
  return {
    covered: nearest.distanceKm <= Math.max(...SEARCH_RADII_KM),
    nearestCoverage: {
      regionName: nearest.region.name,
      origin: nearest.forest.centroid,
      distanceKm: roundToMeters(nearest.distanceKm),
    },
  };
}
