import { isDangerous } from './edibility';
import { mapSpeciesText } from './text';
import type { Species, SpeciesText } from './types';

/** Negated uses are refused too, because a reader who skims can miss the "not". */
const SAFETY_CLAIM_PATTERN =
  /\bsafe (to (eat|consume)|for (eating|consumption|beginners)|edible)|\bsafely (be )?(eat|consum)|\b(eaten|consumed) safely|\b(perfectly|completely|entirely) safe|\bfoolproof|\bunmistakable|unbedenklich|bedenkenlos|gefahrlos|sicher (essbar|zu essen)|unverwechselbar/i;
const RECIPE_TERM_PATTERN =
  /\brecipes?\b|\bsaut[eé]|\b(fry|simmer|bake|season) (it|them|in|with|for)\b|\brezept(e|en)?\b|\banbraten\b/i;

/** Returns one message, starting with the field's path, for each content rule that `text` breaks. */
export function findTextProblems(
  species: Pick<Species, 'edibility' | 'cautions'>,
  text: SpeciesText,
): string[] {
  const problems: string[] = [];
  if (text.toxicity === null && (isDangerous(species) || species.cautions.length > 0)) {
    problems.push('toxicity is required for a toxic or deadly species and for one with a caution');
  }
  mapSpeciesText(text, (value, path) => {
    const claim = SAFETY_CLAIM_PATTERN.exec(value);
    if (claim) problems.push(`${path} must not contain the safety claim "${claim[0]}"`);
    const recipeTerm = RECIPE_TERM_PATTERN.exec(value);
    if (recipeTerm) problems.push(`${path} must not contain the recipe term "${recipeTerm[0]}"`);
    return value;
  });
  return problems;
}
