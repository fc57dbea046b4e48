import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PinPickerSheet } from '@/components/map/PinPickerSheet';
import { SpeciesSelector } from '@/components/search/SpeciesSelector';
import { Card, Divider, Icon, SelectionRow } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { Species } from '@/domain/species/types';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/hooks/useTheme';
import { useLocationLabel } from '@/hooks/weather/useLocationLabel';

const THUMBNAIL_SIZE = 48;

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
  const isOnline = useIsOnline();
  const [isPinPickerOpen, setIsPinPickerOpen] = useState(false);

  function confirmPin(pin: Coordinates): void {
    setIsPinPickerOpen(false);
    onLocationChange(pin);
  }

  return (
    <Card style={styles.card}>
      <SpeciesSelector
        label={t('species')}
        species={species}
        location={location}
        thumbnailSize={THUMBNAIL_SIZE}
        onChange={onSpeciesChange}
      />
      <Divider />
      <SelectionRow
        leading={
          <View style={[styles.iconFrame, { backgroundColor: colors.tone.info.background }]}>
            <Icon name="location" color={colors.primary} />
          </View>
        }
        label={t('location')}
        value={locationLabel}
        disabled={!isOnline}
        onPress={() => setIsPinPickerOpen(true)}
      />
      <PinPickerSheet
        visible={isPinPickerOpen}
        initialPin={location}
        onConfirm={confirmPin}
        onClose={() => setIsPinPickerOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.sm },
  iconFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.button,
  },
});
