import type { Coordinates } from '@/domain/geo/coordinates';
import { rankForests } from '@/domain/scoring/rankForests';
import { getSearchDate } from '@/domain/scoring/week';
import {
  MAX_REPLY_BYTES,
  MIN_OUTLINE_BUDGET_BYTES,
  selectOutlines,
} from '@/domain/search/replyBudget';
import type { ForestMatch } from '@/domain/search/tileTraversal';
import type { EncodedReply, ScoredForest, ScoredForestList } from '@/domain/search/types';
import { encodeCellWeather } from '@/domain/search/weatherEncoding';
import type { Species } from '@/domain/species/types';
import { getCellKey } from '@/domain/weather/cell';
import type { WeatherCells } from '@/domain/weather/types';

interface ScoringInput {
  species: Species;
  origin: Coordinates;
  weather: WeatherCells;
  timeMs: number;
}

/** Reserved for the callable's envelope and the fields that SearchResponse adds to the list. */
const ENVELOPE_BYTES = 200;

export function listCellKeys(matches: ForestMatch[]): string[] {
  return [...new Set(matches.map((match) => getCellKey(match.forest.centroid)))];
}

export function roundToMeters(distanceKm: number): number {
  return Math.round(distanceKm * 1000) / 1000;
}

export function rankMatches(
  matches: ForestMatch[],
  { species, origin, weather, timeMs }: ScoringInput,
) {
  const forests = matches.map((match) => ({
    match,
    centroid: match.forest.centroid,
    forestType: match.forest.forestType,
    distanceKm: match.distanceKm,
  }));
  const date = getSearchDate(timeMs, origin, weather.cells);
  return rankForests(species, forests, weather.cells, date).map(({ forest, score }) => ({
    match: forest.match,
    score,
  }));
}

/** The outlines take whatever part of MAX_REPLY_BYTES the scores and the weather leave. */
export function buildScoredForestList(
  matches: ForestMatch[],
  input: ScoringInput,
): EncodedReply<ScoredForestList> {
  const computedAt = new Date(input.timeMs).toISOString();
  const ranking = rankMatches(matches, input);
  const cells = listCellKeys(matches).flatMap((cellKey) => input.weather.cells[cellKey] ?? []);
  const list: EncodedReply<ScoredForestList> = {
    forests: ranking.map(({ match, score }) =>
      createScoredForest(
        match,
        score && { ...score, forestId: match.forest.id, speciesId: input.species.id, computedAt },
      ),
    ),
    encodedWeatherCells: cells.map(encodeCellWeather),
    stale: input.weather.stale,
    computedAt,
    credits: [...new Set(matches.flatMap((match) => match.region.credits))],
  };

  const remainingBytes = MAX_REPLY_BYTES - ENVELOPE_BYTES - Buffer.byteLength(JSON.stringify(list));
  const outlines = selectOutlines(
    ranking.map(({ match }) => match.forest.outlines),
    Math.max(remainingBytes, MIN_OUTLINE_BUDGET_BYTES),
  );
  return {
    ...list,
    forests: list.forests.map((forest, index) => ({ ...forest, outline: outlines[index] })),
  };
}

function createScoredForest(
  { forest, distanceKm }: ForestMatch,
  score: ScoredForest['score'],
): ScoredForest {
  const { id, name, forestType, centroid, areaHa, access } = forest;
  return {
    id,
    name,
    forestType,
    centroid,
    areaHa,
    ...(access && { access }),
    distanceKm: roundToMeters(distanceKm),
    score,
    outline: [],
  };
}
