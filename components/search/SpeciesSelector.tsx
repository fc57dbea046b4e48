import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeciesPickerSheet } from '@/components/species/SpeciesPickerSheet';
import { SpeciesThumbnail } from '@/components/species/SpeciesThumbnail';
import { SelectionRow } from '@/components/ui';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { Species } from '@/domain/species/types';
import { useSearchableSpecies } from '@/hooks/search/useSearchableSpecies';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';

interface SpeciesSelectorProps {
  label: string;
  species: Species;
  /** Determines which species are in season. */
  location: Coordinates | null;
  thumbnailSize: number;
  onChange: (speciesId: string) => void;
}

export function SpeciesSelector({
  label,
  species,
  location,
  thumbnailSize,
  onChange,
}: SpeciesSelectorProps) {
  const { t } = useTranslation('search');
  const { commonName } = useSpeciesText()(species);
  const { options, getCaption } = useSearchableSpecies(location);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectionRow
        leading={<SpeciesThumbnail species={species} size={thumbnailSize} />}
        label={label}
        value={commonName}
        caption={getCaption(species)}
        onPress={() => setIsPickerOpen(true)}
      />
      <SpeciesPickerSheet
        visible={isPickerOpen}
        title={t('home.chooseSpecies')}
        species={options}
        selectedId={species.id}
        getCaption={getCaption}
        onSelect={({ id }) => onChange(id)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
