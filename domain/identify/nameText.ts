import { normalizeName } from '@/domain/species/normalizeName';

/** Open-nomenclature qualifiers and rank markers, which are not part of a name. */
const QUALIFIER_PATTERN = /^(cf|aff|nr|spp?|species|genus|sect|section|group|complex|agg|the)$/;

/** Latin gender endings, which sources confuse (xanthodermus, xanthoderma), and English plurals. */
const INFLECTION_PATTERN = /(us|um|is|es|as|ii|a|e|i|s)$/;

const GENUS_PATTERN = /^[a-z]{2,20}(a|[^o]us|um|[aeio]s|ps|on|x|ster|ber|[bm]e|phe)$/;
const EPITHET_PATTERN =
  /^([a-z]{2,14}-)?[a-z]{2,22}(a|[^o]us|um|is|i|ae|[ae]ns|es|ps|x|on|[ijln]or|[bfgt]er|[ai]le|are|ense|forme|stre|une)$/;

/** Prose, in the catalog's languages, that ends like a Latin word. */
const PROSE_PATTERN =
  /edibl|m+estib|essbar|speise|lecker|segur|sicur|delici[o]sa|jadaln|\bfung(us|i)\b/;

export function splitNameWords(text: string): string[] {
  return normalizeName(text)
    .split(/[^\p{L}]+/u)
    .filter((word) => word !== '' && !QUALIFIER_PATTERN.test(word));
}

/** Names that differ only in case, accents, spacing or their final inflection share a key. */
export function createNameKey(words: string[]): string {
  return words.join('').replace(INFLECTION_PATTERN, '');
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
  const hasLatinEndings = GENUS_PATTERN.test(genus) && (!epithet || EPITHET_PATTERN.test(epithet));
  if (!hasLatinEndings || PROSE_PATTERN.test(name)) return null;
  return name[0].toUpperCase() + name.slice(1);
}
