import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Banner, Button, Sheet } from '@/components/ui';
import type { MapMarker } from '@/context/mapTypes';
import type { LocationFailure } from '@/device/location';
import type { Coordinates } from '@/domain/geo/coordinates';
import { useFormatter } from '@/hooks/useFormatter';
import { usePinSelection } from '@/hooks/usePinSelection';
import { useTheme } from '@/hooks/useTheme';

import { MapCard } from './MapCard';

interface PinPickerProps {
  initialPin: Coordinates | null;
  /** Where the map opens when there is no `initialPin`. */
  initialCenter?: Coordinates | null;
  /** Radius of the area that the map shows around a known point. */
  radiusKm?: number;
  /** Explains why the picker opened instead of the current location being used. */
  locationFailure?: LocationFailure;
  confirmLabel?: string;
  onConfirm: (pin: Coordinates) => void;
}

export function PinPickerSheet({
  visible,
  onClose,
  ...pickerProps
}: PinPickerProps & { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation('map');
  return (
    <Sheet fullHeight visible={visible} title={t('pinTitle')} onClose={onClose}>
      <PinPicker {...pickerProps} />
    </Sheet>
  );
}

function PinPicker({
  initialPin,
  initialCenter,
  radiusKm = 25,
  locationFailure,
  confirmLabel,
  onConfirm,
}: PinPickerProps) {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const { formatCoordinates } = useFormatter();
  const selection = usePinSelection(initialPin, initialPin ?? initialCenter ?? null, radiusKm);
  const { pin } = selection;
  const failure = selection.locationFailure ?? locationFailure;
  const markers: MapMarker[] = pin
    ? [
        {
          id: 'pin',
          kind: 'pin',
          coordinates: pin,
          color: colors.danger,
          accessibilityLabel: t('pin'),
        },
      ]
    : [];

  return (
    <>
      {failure && <Banner message={t(`locationFailure.${failure}`)} />}
      <MapCard
        region={selection.region}
        markers={markers}
        accessibilityLabel={t('pinMap')}
        onMapPress={selection.selectPin}
        style={styles.map}
      />
      <AppText centered aria-live="polite">
        {pin ? t('pinAt', { coordinates: formatCoordinates(pin) }) : t('pinHint')}
      </AppText>
      <Button
        variant="secondary"
        icon="locate"
        label={t('useMyLocation')}
        loading={selection.isLocating}
        onPress={selection.moveToCurrentLocation}
      />
      <Button
        label={confirmLabel ?? t('usePin')}
        disabled={!pin}
        onPress={() => pin && onConfirm(pin)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { minHeight: 80 },
});
