import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeciesPickerSheet } from '@/components/species/SpeciesPickerSheet';
import { Chip, Column, IconButton, Row, TextField } from '@/components/ui';
import { MAX_SPECIES_TEXT_LENGTH } from '@/domain/journal/limits';
import { searchSpecies } from '@/domain/species/searchSpecies';
import { sortByCommonName } from '@/domain/species/text';
import type { Species } from '@/domain/species/types';
import { useEntryField } from '@/hooks/journal/useEntryField';
import { openSpeciesDetail } from '@/hooks/species/openSpeciesDetail';
import { useCatalog } from '@/hooks/species/useCatalog';
import { useSpecies } from '@/hooks/species/useSpecies';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';
import { useTheme } from '@/hooks/useTheme';

const MAX_SUGGESTION_COUNT = 3;

export function SpeciesField() {
  const { t, i18n } = useTranslation('entry');
  const { colors } = useTheme();
  const catalog = useCatalog();
  const getText = useSpeciesText();
  const { value, setValue, registerInput, error } = useEntryField(
    'species',
    MAX_SPECIES_TEXT_LENGTH,
  );
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const sortedSpecies = useMemo(
    () => sortByCommonName(catalog.species, i18n.language),
    [catalog.species, i18n.language],
  );
  const selectedSpecies = useSpecies(value.id);
  const isBlank = value.text.trim() === '';
  const suggestions =
    isBlank || selectedSpecies
      ? []
      : searchSpecies(sortedSpecies, value.text).slice(0, MAX_SUGGESTION_COUNT);

  function selectSpecies(species: Species): void {
    setValue({ id: species.id, text: getText(species).commonName, isUnidentified: false });
  }

  return (
    <Column gap="sm">
      <TextField
        ref={registerInput}
        label={t('fields.species')}
        placeholder={t('species.placeholder')}
        value={value.text}
        onChangeText={(text) => setValue({ id: null, text, isUnidentified: false })}
        error={error}
        autoCorrect={false}
        trailing={
          <IconButton
            icon="list"
            color={colors.primary}
            label={t('species.pick')}
            onPress={() => setIsPickerVisible(true)}
          />
        }
      />
      <Row wrap>
        {isBlank && (
          <Chip
            icon={value.isUnidentified ? 'checkmark-circle' : 'help-circle-outline'}
            label={t('species.unidentified')}
            selected={value.isUnidentified}
            onPress={() => setValue({ id: null, text: '', isUnidentified: !value.isUnidentified })}
          />
        )}
        {selectedSpecies && (
          <Chip
            icon="information-circle-outline"
            label={selectedSpecies.latinName}
            onPress={() => openSpeciesDetail(selectedSpecies.id)}
          />
        )}
        {suggestions.map(({ species }) => (
          <Chip
            key={species.id}
            icon="mushroom"
            label={getText(species).commonName}
            onPress={() => selectSpecies(species)}
          />
        ))}
      </Row>
      <SpeciesPickerSheet
        visible={isPickerVisible}
        title={t('species.pick')}
        species={sortedSpecies}
        selectedId={value.id}
        onSelect={selectSpecies}
        onClose={() => setIsPickerVisible(false)}
      />
    </Column>
  );
}
