import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PinPickerSheet } from '@/components/map/PinPickerSheet';
import { AppText, Banner, Button, Card, Row } from '@/components/ui';
import type { Coordinates } from '@/domain/geo/coordinates';
import { suggestForests } from '@/domain/journalForm/suggestForests';
import { useEntryLocation } from '@/hooks/journal/useEntryLocation';
import { useKnownForests } from '@/hooks/search/useKnownForests';
import { useLastSearch } from '@/stores/searchStore';

import { ForestField } from './ForestField';
import { LocationPreview } from './LocationPreview';

const PIN_ADJUSTMENT_RADIUS_KM = 1;

export function LocationCard({ shouldLocate }: { shouldLocate: boolean }) {
  const { t } = useTranslation(['entry', 'map']);
  const { location, setLocation, isLocating, accuracyMeters, failure, moveToCurrentLocation } =
    useEntryLocation(shouldLocate);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const lastSearch = useLastSearch();
  const knownForests = useKnownForests();
  const suggestions = useMemo(
    () => (location ? suggestForests(knownForests, location) : []),
    [knownForests, location],
  );

  function confirmPin(pin: Coordinates): void {
    setLocation({ lat: pin.lat, lon: pin.lon });
    setIsPickerVisible(false);
  }

  return (
    <Card>
      <AppText variant="section">{t('fields.location')}</AppText>
      {location ? (
        <LocationPreview
          location={location}
          accuracyMeters={accuracyMeters}
          forests={suggestions.map(({ forest }) => forest)}
          onRemove={() => setLocation(null)}
        />
      ) : (
        <AppText variant="caption" aria-live="polite">
          {t(isLocating ? 'location.locating' : 'location.none')}
        </AppText>
      )}
      {failure && <Banner message={t(`map:locationFailure.${failure}`)} />}
      <Row wrap>
        <Button
          variant="secondary"
          icon="locate"
          label={t('location.useCurrent')}
          loading={isLocating}
          onPress={moveToCurrentLocation}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon="location"
          label={t(location ? 'location.movePin' : 'location.dropPin')}
          onPress={() => setIsPickerVisible(true)}
          style={styles.button}
        />
      </Row>
      <ForestField location={location} suggestions={suggestions} />
      <PinPickerSheet
        visible={isPickerVisible}
        initialPin={location}
        initialCenter={lastSearch.origin}
        radiusKm={location ? PIN_ADJUSTMENT_RADIUS_KM : undefined}
        onConfirm={confirmPin}
        onClose={() => setIsPickerVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
