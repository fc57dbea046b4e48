import { normalizeName } from '@/domain/species/normalizeName';
import { searchSpecies } from '@/domain/species/searchSpecies';
import type { Species } from '@/domain/species/types';

import type { FormSpecies } from './formValues';

/** Sets the id of a typed name when it is the full name of exactly one species. */
export function linkTypedSpecies(species: FormSpecies, allSpecies: Species[]): FormSpecies {
  if (species.id) return species;
  const typedName = normalizeName(species.text);
  const matches = searchSpecies(allSpecies, species.text).filter(
    ({ matchedName }) => matchedName !== null && normalizeName(matchedName) === typedName,
  );
  return matches.length === 1 ? { ...species, id: matches[0].species.id } : species;
}
