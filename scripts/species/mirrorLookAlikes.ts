import { compareByDanger } from '@/domain/species/edibility';
import { getSpeciesText } from '@/domain/species/text';
import type { Species } from '@/domain/species/types';

/**
 * Adds each declared pair to both of its species, most dangerous look-alike first.
 * A pair whose other species is not in `allSpecies` is dropped.
 */
export function mirrorLookAlikes(allSpecies: Species[]): Species[] {
  return allSpecies.map((species) => {
    const lookAlikes = allSpecies.filter((other) => isPair(species, other)).sort(compareByDanger);
    const translations = Object.entries(species.translations).map(([language, text]) => [
      language,
      { ...text, lookAlikeDifferences: collectDifferences(species, lookAlikes, language) },
    ]);
    return {
      ...species,
      lookAlikeIds: lookAlikes.map(({ id }) => id),
      lookAlikeDifferences: collectDifferences(species, lookAlikes, 'en'),
      translations: Object.fromEntries(translations),
    };
  });
}

function isPair(first: Species, second: Species): boolean {
  if (first === second) return false;
  return first.lookAlikeIds.includes(second.id) || second.lookAlikeIds.includes(first.id);
}

function collectDifferences(species: Species, lookAlikes: Species[], language: string) {
  const ownDifferences = getSpeciesText(species, language).lookAlikeDifferences;
  return Object.fromEntries(
    lookAlikes.map((other) => [
      other.id,
      ownDifferences[other.id] ?? getSpeciesText(other, language).lookAlikeDifferences[species.id],
    ]),
  );
}
