import { findMentions, type Mention } from './mentions';
import { getGenus, type NameIndex } from './nameIndex';
import { createNameKey, isEpithet, parseScientificName, splitNameWords } from './nameText';
import type { Taxon } from './types';

/** Separates the names in text such as "Cep (Boletus edulis)". */
const NAME_SEPARATOR = /[()[\],;:/|]| [-–—=] /;
/** JSON syntax, and the article in "a pure white", which would match the synonym "A. purus". */
const PROSE_SEPARATOR = /["{}]| a /;
const RELATED_SPECIES_PATTERN = /\b(cf|aff|nr|group|complex|agg|s\. ?l|sensu lato)\b/i;
const OTHER_SPECIES_PATTERN = /look[- ]?alike|-like\b|\bmimic/i;

interface ResolvedName {
  /** The taxon to display; null when the text matches nothing and is not a scientific name. */
  taxon: Taxon | null;
  /** Every hazardous taxon that the text mentions. */
  hazardousTaxa: Taxon[];
}

/** True for "Russula" in "a red Russula"; false in "Russula vesca", and for "bolete". */
function isBareGenus({ taxon, startIndex, endIndex }: Mention, words: string[]): boolean {
  return words[startIndex] === taxon.name.toLowerCase() && !isEpithet(words[endIndex] ?? '');
}

/** Text such as "Agaricus campestris or xanthodermus" gives the genus only once. */
function findTaxaOfLaterEpithets(index: NameIndex, words: string[], mentions: Mention[]): Taxon[] {
  return [0, ...mentions.map(({ startIndex }) => startIndex)]
    .flatMap((genusIndex) =>
      words.slice(genusIndex + 2).map((epithet) => createNameKey([words[genusIndex], epithet])),
    )
    .flatMap((key) => index.get(key) ?? [])
    .filter(({ kind }) => kind === 'scientific' || kind === 'abbreviation')
    .map(({ taxon }) => taxon);
}

/** Matches the start of `text`, so an author citation or a variety can follow. */
function findScientificTaxon(index: NameIndex, text: string): Taxon | null {
  const words = splitNameWords(text);
  // A hyphenated epithet is two words.
  for (const wordCount of [3, 2]) {
    const entry = index.get(createNameKey(words.slice(0, wordCount)));
    if (entry?.kind === 'scientific' || entry?.kind === 'abbreviation') return entry.taxon;
  }
  const firstWordEntry = index.get(createNameKey(words.slice(0, 1)));
  const isKnownGenus = firstWordEntry && firstWordEntry.kind !== 'common';
  const name = parseScientificName(text);
  if (isKnownGenus && (name === null || words.length === 1)) return firstWordEntry.taxon;
  return name === null ? null : { speciesId: null, name, hazard: null };
}

/** A common name must be the whole text, because a "woolly chanterelle" is not a chanterelle. */
function findNamedTaxon(index: NameIndex, text: string): Taxon | undefined {
  if (OTHER_SPECIES_PATTERN.test(text)) return undefined;
  const entry = index.get(createNameKey(splitNameWords(text)));
  if (entry) return entry.taxon;
  return text.split(NAME_SEPARATOR).flatMap((name) => findScientificTaxon(index, name) ?? [])[0];
}

function isInPoisonousGenus(index: NameIndex, taxon: Taxon): boolean {
  return index.get(createNameKey(splitNameWords(getGenus(taxon.name))))?.kind === 'poisonousGenus';
}

/** Resolves the text that the model gave as one candidate's name. */
export function resolveName(index: NameIndex, text: string): ResolvedName {
  const words = splitNameWords(text);
  const mentions = findMentions(index, words);
  const namedTaxon = findNamedTaxon(index, text);
  const namedGenus = namedTaxon && getGenus(namedTaxon.name);
  const hazardousTaxa = mentions
    .filter(
      (mention) =>
        mention.kind !== 'genus' ||
        (mention.taxon.name !== namedGenus && isBareGenus(mention, words)),
    )
    .map(({ taxon }) => taxon)
    .concat(findTaxaOfLaterEpithets(index, words, mentions))
    .filter(({ hazard }) => hazard !== null);
  if (!namedTaxon) return { taxon: hazardousTaxa[0] ?? null, hazardousTaxa };

  // "Amanita cf. caesarea" can be another Amanita.
  const isSuspected =
    hazardousTaxa.length > 0 ||
    (RELATED_SPECIES_PATTERN.test(text) && isInPoisonousGenus(index, namedTaxon));
  const hazard = namedTaxon.hazard ?? (isSuspected ? 'suspected' : null);
  return { taxon: { ...namedTaxon, hazard }, hazardousTaxa };
}

/** Searches free text. A genus that is only partly poisonous, such as Boletus, does not count. */
export function findHazardousTaxa(index: NameIndex, text: string): Taxon[] {
  return text
    .split(PROSE_SEPARATOR)
    .flatMap((segment) => findMentions(index, splitNameWords(segment)))
    .filter(({ kind, taxon }) => kind !== 'genus' && taxon.hazard !== null)
    .map(({ taxon }) => taxon);
}
