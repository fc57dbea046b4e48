import computeEditDistance from 'leven';

import type { NameEntry, NameIndex } from './nameIndex';
import { createNameKey } from './nameText';

const MAX_NAME_WORDS = 7;
const MAX_MISSPELLED_NAME_WORDS = 2;
/** Shorter common names resemble ordinary prose: "pink crown" and "pink-brown". */
const MIN_KEY_LENGTH_FOR_ONE_EDIT = 10;
const MIN_KEY_LENGTH_FOR_TWO_EDITS = 16;

/** An indexed name found at `words.slice(startIndex, endIndex)`. */
export interface Mention extends NameEntry {
  startIndex: number;
  endIndex: number;
}

function getMaxEditDistance(indexedKey: string, { kind }: NameEntry): number {
  if (indexedKey.length >= MIN_KEY_LENGTH_FOR_TWO_EDITS) return 2;
  return kind === 'poisonousGenus' || indexedKey.length >= MIN_KEY_LENGTH_FOR_ONE_EDIT ? 1 : 0;
}

function sortLetters(text: string): string {
  return [...text].sort().join('');
}

/** Two transposed letters count as one edit. The first letter must match. */
function isWithinEditDistance(first: string, second: string, maxDistance: number): boolean {
  if (first[0] !== second[0] || Math.abs(first.length - second.length) > maxDistance) return false;
  const distance = computeEditDistance(first, second);
  const isTransposition = distance === 2 && sortLetters(first) === sortLetters(second);
  return (isTransposition ? 1 : distance) <= maxDistance;
}

/** Searches hazardous names only, so a misspelling is never corrected to a harmless species. */
function findSimilarHazardousEntry(index: NameIndex, key: string): NameEntry | undefined {
  for (const [indexedKey, entry] of index) {
    if (entry.taxon.hazard === null || entry.kind === 'abbreviation') continue;
    if (isWithinEditDistance(indexedKey, key, getMaxEditDistance(indexedKey, entry))) return entry;
  }
  return undefined;
}

/** Prefers the longest name, and an exact match to a misspelling of the same length. */
function findMentionAt(index: NameIndex, words: string[], startIndex: number): Mention | null {
  const maxWordCount = Math.min(MAX_NAME_WORDS, words.length - startIndex);
  for (let wordCount = maxWordCount; wordCount > 0; wordCount--) {
    const endIndex = startIndex + wordCount;
    const key = createNameKey(words.slice(startIndex, endIndex));
    const allowsMisspelling = wordCount <= MAX_MISSPELLED_NAME_WORDS;
    const entry = index.get(key) ?? (allowsMisspelling && findSimilarHazardousEntry(index, key));
    if (entry) return { ...entry, startIndex, endIndex };
  }
  return null;
}

/** Omits a name within a longer one, such as "Lepiota" in "Lepiota procera", the parasol. */
export function findMentions(index: NameIndex, words: string[]): Mention[] {
  const mentions: Mention[] = [];
  let lastEndIndex = 0;
  for (const startIndex of words.keys()) {
    const mention = findMentionAt(index, words, startIndex);
    if (!mention || mention.endIndex <= lastEndIndex) continue;
    mentions.push(mention);
    lastEndIndex = mention.endIndex;
  }
  return mentions;
}
