import { useCallback } from 'react';

import { convertLengthsToInches } from '@/domain/species/imperialLengths';
import { getSpeciesText, mapSpeciesText } from '@/domain/species/text';
import type { Species, SpeciesText } from '@/domain/species/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useSettingsStore } from '@/stores/settingsStore';

/** Returns a function that gives a species' texts in the user's language and units. */
export function useSpeciesText(): (species: Species) => SpeciesText {
  const language = useSettingsStore((settings) => settings.language);
  const formatter = useFormatter();

  return useCallback(
    (species) => {
      const text = getSpeciesText(species, language);
      if (formatter.units === 'metric') return text;
      return mapSpeciesText(text, (value) => convertLengthsToInches(value, formatter));
    },
    [language, formatter],
  );
}
