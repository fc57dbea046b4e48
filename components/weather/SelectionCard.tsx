import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SpeciesDrawing } from '@/components/drawing/SpeciesDrawing';
import { PinPickerSheet } from '@/components/map/PinPickerSheet';
import { SpeciesPickerSheet } from '@/components/species/SpeciesPickerSheet';
import { Card, Divider, Icon } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { Species } from '@/domain/species/types';
import { useSearchableSpecies } from '@/hooks/search/useSearchableSpecies';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/hooks/useTheme';
import { useLocationLabel } from '@/hooks/weather/useLocationLabel';

import { SelectionRow } from './SelectionRow';

interface SelectionCardProps {
  species: Species;
  location: Coordinates;
  onSpeciesChange: (speciesId: string) => void;
  onLocationChange: (location: Coordinates) => void;
}

export function SelectionCard({
  species,
  location,
  onSpeciesChange,
  onLocationChange,
}: SelectionCardProps) {
  const { t } = useTranslation('weather');
  const { colors } = useTheme();
  const locationLabel = useLocationLabel(location);
  const getSpeciesText = useSpeciesText();
  const isOnline = useIsOnline();
  const { options, getCaption } = useSearchableSpecies(location);
  const [openPicker, setOpenPicker] = useState<'species' | 'location' | null>(null);
  const closePicker = () => setOpenPicker(null);

  return (
    <>
      <Card style={styles.card}>
        <SelectionRow
          thumbnail={<SpeciesDrawing traits={species.drawing} width="100%" height="100%" />}
          label={t('species')}
          value={getSpeciesText(species).commonName}
          onPress={() => setOpenPicker('species')}
        />
        <Divider />
        <SelectionRow
          thumbnail={<Icon name="location" color={colors.primary} />}
          label={t('location')}
          value={locationLabel}
          disabled={!isOnline}
          onPress={() => setOpenPicker('location')}
        />
      </Card>
      <SpeciesPickerSheet
        visible={openPicker === 'species'}
        title={t('chooseSpecies')}
        species={options}
        selectedId={species.id}
        getCaption={getCaption}
        onSelect={({ id }) => onSpeciesChange(id)}
        onClose={closePicker}
      />
      <PinPickerSheet
        visible={openPicker === 'location'}
        initialPin={location}
        onConfirm={(pin) => {
          closePicker();
          onLocationChange(pin);
        }}
        onClose={closePicker}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.sm },
});
