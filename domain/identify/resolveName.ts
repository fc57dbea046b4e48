import { findWorstHazard } from './hazard';
import { getGenus, type NameEntry, type NameIndex } from './nameIndex';
import { createNameKey, parseScientificName, splitNameWords } from './nameText';
import type { Taxon } from './types';

const MAX_NAME_WORDS = 7;
/** Separates the names in text such as "Cep (Boletus edulis)". */
const SEGMENT_SEPARATOR = /[()[\],;:/|]| [-–—=] /;

export interface ResolvedName {
  /** The taxon to display; null when the text matches nothing and is not a scientific name. */
  taxon: Taxon | null;
  /** Other hazardous taxa that the text mentions. */
  mentionedTaxa: Taxon[];
}

interface Mention extends NameEntry {
  startIndex: number;
  endIndex: number;
}

function findMentions(index: NameIndex, words: string[]): Mention[] {
  const mentions: Mention[] = [];
  for (let startIndex = 0; startIndex < words.length; startIndex++) {
    const maxEndIndex = Math.min(words.length, startIndex + MAX_NAME_WORDS);
    for (let endIndex = startIndex + 1; endIndex <= maxEndIndex; endIndex++) {
      const entry = index.get(createNameKey(words.slice(startIndex, endIndex)));
      if (entry && entry.kind !== 'genus') mentions.push({ ...entry, startIndex, endIndex });
    }
  }
  return mentions;
}

function containsMention(outer: Mention, inner: Mention): boolean {
  return (
    outer !== inner && outer.startIndex <= inner.startIndex && outer.endIndex >= inner.endIndex
  );
}

function findHazardousTaxa(index: NameIndex, words: string[]): Taxon[] {
  const mentions = findMentions(index, words);
  // "Lepiota" inside "Lepiota procera", a synonym of the parasol, is not a mention of the genus.
  const longestMentions = mentions.filter(
    (inner) => !mentions.some((outer) => containsMention(outer, inner)),
  );
  // Text such as "Agaricus campestris or xanthodermus" gives the genus only once.
  const laterEpithetEntries = words
    .slice(2)
    .flatMap((word) => index.get(createNameKey([words[0], word])) ?? [])
    .filter((entry) => entry.kind === 'scientific');
  return [...longestMentions, ...laterEpithetEntries]
    .map((entry) => entry.taxon)
    .filter((taxon) => taxon.hazard !== null);
}

/** Matches the start of `text`, so an author citation or a variety can follow. */
function findScientificTaxon(index: NameIndex, text: string): Taxon | null {
  const words = splitNameWords(text);
  // A hyphenated epithet is two words.
  for (const wordCount of [3, 2]) {
    const entry = index.get(createNameKey(words.slice(0, wordCount)));
    if (entry?.kind === 'scientific') return entry.taxon;
  }
  const firstWordEntry = index.get(createNameKey(words.slice(0, 1)));
  const isKnownGenus = firstWordEntry && firstWordEntry.kind !== 'common';
  const name = parseScientificName(text);
  if (isKnownGenus && (name === null || words.length === 1)) return firstWordEntry.taxon;
  return name === null ? null : { speciesId: null, name, hazard: null };
}

/** A common name must be the whole text, because a "woolly chanterelle" is not a chanterelle. */
function findNamedTaxon(index: NameIndex, text: string): Taxon | undefined {
  const entry = index.get(createNameKey(splitNameWords(text)));
  if (entry) return entry.taxon;
  return text
    .split(SEGMENT_SEPARATOR)
    .flatMap((segment) => findScientificTaxon(index, segment) ?? [])[0];
}

export function resolveName(index: NameIndex, text: string): ResolvedName {
  const hazardousTaxa = findHazardousTaxa(index, splitNameWords(text));
  const taxon: Taxon | undefined = findNamedTaxon(index, text) ?? hazardousTaxa[0];
  if (!taxon) return { taxon: null, mentionedTaxa: [] };

  const genus = getGenus(taxon.name);
  const genusHazard = hazardousTaxa.find(({ name }) => name === genus)?.hazard ?? null;
  return {
    taxon: { ...taxon, hazard: findWorstHazard([taxon.hazard, genusHazard]) },
    mentionedTaxa: hazardousTaxa.filter(({ name }) => name !== taxon.name && name !== genus),
  };
}
