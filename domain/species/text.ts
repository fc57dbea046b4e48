import { normalizeName } from './normalizeName';
import type { Species, SpeciesText } from './types';

/** Returns the texts in `language` (such as "de" or "de-AT"), or in English when it has none. */
export function getSpeciesText(species: Species, language: string): SpeciesText {
  return species.translations[language.split('-')[0]] ?? species;
}

/** Applies `transform` to every prose field of `text`. `path` is the field's dotted path. */
export function mapSpeciesText(
  text: SpeciesText,
  transform: (value: string, path: string) => string,
): SpeciesText {
  function mapGroup<T extends Record<string, string>>(groupName: string, group: T): T {
    const entries = Object.entries(group).map(([key, value]) => [
      key,
      transform(value, `${groupName}.${key}`),
    ]);
    return Object.fromEntries(entries);
  }

  return {
    commonName: text.commonName,
    description: transform(text.description, 'description'),
    features: mapGroup('features', text.features),
    habitat: transform(text.habitat, 'habitat'),
    toxicity: text.toxicity && mapGroup('toxicity', text.toxicity),
    lookAlikeDifferences: mapGroup('lookAlikes', text.lookAlikeDifferences),
  };
}

/** Compares normalized names, because Intl.Collator is too slow on Hermes for a long list. */
export function sortByCommonName(allSpecies: Species[], language: string): Species[] {
  return allSpecies
    .map((species) => ({
      species,
      sortKey: normalizeName(getSpeciesText(species, language).commonName),
    }))
    .sort(
      (first, second) =>
        Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey),
    )
    .map(({ species }) => species);
}
