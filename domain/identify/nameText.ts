import { normalizeName } from '@/domain/species/normalizeName';

const MARKUP_PATTERN = /<\/?(i|em|b|strong)>|https?/gi;

/** Open-nomenclature qualifiers, rank markers and hedges, which are not part of a name. */
const QUALIFIER_PATTERN =
  /^(cf|aff|nr|spp?|species|genus|sect|section|group|complex|agg|the|possibly|probably|likely)$/;

/** Latin gender endings, which sources confuse (xanthodermus, xanthoderma), and English plurals. */
const INFLECTION_PATTERN = /(us|um|is|es|as|ii|a|e|i|s)$/;

const GENUS_PATTERN = /^[a-z]{2,20}(a|[^o]us|um|[aeio]s|ps|on|x|ster|ber|[bm]e|phe|roe)$/;
const LATIN_EPITHET_PATTERN =
  /^([a-z]{2,14}-)?[a-z]{2,22}(a|[^o]us|um|[ei]s|i|ae|[ae]ns|[giny]as|phos|ps|x|on|[ijlmn]or|[bfgt]er|tur|[ail]le|are|ense|forme|stre|une)$/;
/** Accepted epithets that LATIN_EPITHET_PATTERN rejects, most of them vernacular words. */
const IRREGULAR_EPITHETS = [
  'indigo',
  'matsutake',
  'mokusin',
  'nameko',
  'nargan',
  'rude',
  'sajor-caju',
  'shimeji',
];

/** Prose, in the catalog's languages, that ends like a Latin word. */
const PROSE_PATTERN =
  /edibl|m+estib|mangi?[ae]b|essbar|speise|lecker|segur|sicur|deliciosa|jadaln|chanterelle|\b(bu[eo]n[ai]s?|fung(us|i))\b/;

export function splitNameWords(text: string): string[] {
  return normalizeName(text.replace(MARKUP_PATTERN, ' '))
    .split(/[^\p{L}]+/u)
    .filter((word) => word !== '' && !QUALIFIER_PATTERN.test(word));
}

/** Names that differ only in case, accents, spacing or their final inflection share a key. */
export function createNameKey(words: string[]): string {
  return words.join('').replace(INFLECTION_PATTERN, '');
}

export function isEpithet(word: string): boolean {
  return LATIN_EPITHET_PATTERN.test(word) || IRREGULAR_EPITHETS.includes(word);
}

/**
 * Returns the binomial or bare genus that `text` begins with, or null when its words do not have
 * Latin endings. Later words are discarded, so prose cannot follow the name onto the screen.
 */
export function parseScientificName(text: string): string | null {
  const [genus = '', ...laterWords] = splitNameWords(text);
  const hyphenatedEpithet = laterWords.slice(0, 2).join('-');
  const epithet = text.toLowerCase().includes(hyphenatedEpithet)
    ? hyphenatedEpithet
    : laterWords[0];
  const name = `${genus} ${epithet}`.trim();
  const hasLatinEndings = GENUS_PATTERN.test(genus) && (!epithet || isEpithet(epithet));
  if (!hasLatinEndings || PROSE_PATTERN.test(name)) return null;
  return name[0].toUpperCase() + name.slice(1);
}
