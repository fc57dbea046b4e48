import { normalizeName } from './normalizeName';
import type { Species } from './types';

const UMLAUT_DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

/** Match quality, best first. */
const RANK = { exact: 0, prefix: 1, wordPrefixes: 2, substring: 3, none: Infinity };

interface SearchTerm {
  words: string[];
  /** The words without separators, so that "deathcap" equals "death cap". */
  joinedWords: string;
}

interface IndexedName extends SearchTerm {
  name: string;
}

interface SpeciesMatch {
  species: Species;
  /** The name that matched best; null for an empty query. */
  matchedName: string | null;
}

/** Each species is normalized once, whichever list it is searched in. */
const indexedNamesBySpecies = new WeakMap<Species, IndexedName[]>();

/** Finds species by any of their names, best match first. Ties keep the order of `allSpecies`. */
export function searchSpecies(allSpecies: Species[], query: string): SpeciesMatch[] {
  const term = createSearchTerm(query);
  if (term.joinedWords === '') return allSpecies.map((species) => ({ species, matchedName: null }));

  const matchesByRank: SpeciesMatch[][] = [];
  for (const species of allSpecies) {
    let best = { rank: RANK.none, name: '' };
    for (const indexedName of getIndexedNames(species)) {
      const rank = rankMatch(indexedName, term);
      if (rank < best.rank) best = { rank, name: indexedName.name };
    }
    if (best.rank === RANK.none) continue;
    matchesByRank[best.rank] ??= [];
    matchesByRank[best.rank].push({ species, matchedName: best.name });
  }
  return matchesByRank.flat();
}

function createSearchTerm(text: string): SearchTerm {
  const words = normalizeName(text).split(' ');
  return { words, joinedWords: words.join('') };
}

function rankMatch(name: SearchTerm, query: SearchTerm): number {
  if (name.joinedWords === query.joinedWords) return RANK.exact;
  if (name.joinedWords.startsWith(query.joinedWords)) return RANK.prefix;
  if (query.words.every((prefix) => name.words.some((word) => word.startsWith(prefix)))) {
    return RANK.wordPrefixes;
  }
  return name.joinedWords.includes(query.joinedWords) ? RANK.substring : RANK.none;
}

function getIndexedNames(species: Species): IndexedName[] {
  let indexedNames = indexedNamesBySpecies.get(species);
  if (!indexedNames) {
    indexedNames = listNames(species).flatMap((name) =>
      listSpellings(name).map((spelling) => ({ name, ...createSearchTerm(spelling) })),
    );
    indexedNamesBySpecies.set(species, indexedNames);
  }
  return indexedNames;
}

function listNames({ latinName, commonName, commonNames, translations, synonyms }: Species) {
  const translatedNames = Object.values(translations).map((text) => text.commonName);
  const otherNames = [...Object.values(commonNames).flat(), ...synonyms];
  return [...new Set([commonName, latinName, ...translatedNames, ...otherNames])];
}

/** Without a German keyboard, "Röhrling" is typed as "Roehrling". */
function listSpellings(name: string): string[] {
  const lowerCaseName = name.toLowerCase();
  const digraphSpelling = lowerCaseName.replace(/[äöü]/g, (umlaut) => UMLAUT_DIGRAPHS[umlaut]);
  return [...new Set([lowerCaseName, digraphSpelling])];
}
