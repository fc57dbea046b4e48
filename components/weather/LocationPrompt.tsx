import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PinPickerSheet } from '@/components/map/PinPickerSheet';
import { Button, EmptyState } from '@/components/ui';
import { requestCurrentLocation } from '@/device/location';
import type { Coordinates } from '@/domain/geo/coordinates';
import { useIsOnline } from '@/hooks/useIsOnline';

export function LocationPrompt({ onSelect }: { onSelect: (location: Coordinates) => void }) {
  const { t } = useTranslation(['weather', 'map']);
  const isOnline = useIsOnline();
  const [isPinPickerOpen, setIsPinPickerOpen] = useState(false);
  const locationRequest = useMutation({ mutationFn: () => requestCurrentLocation('approximate') });
  const locationStatus = locationRequest.data?.status;

  function selectCurrentLocation(): void {
    // A `mutate` callback does not run after unmount, so a late position cannot replace a pin.
    locationRequest.mutate(undefined, {
      onSuccess: (result) =>
        result.status === 'success' ? onSelect(result.coordinates) : setIsPinPickerOpen(true),
    });
  }

  return (
    <>
      <EmptyState
        icon="rainy-outline"
        title={t('noLocation.title')}
        message={t('noLocation.message')}
      >
        <Button
          icon="locate"
          label={t('map:useMyLocation')}
          disabled={!isOnline}
          loading={locationRequest.isPending}
          onPress={selectCurrentLocation}
        />
        <Button
          variant="secondary"
          icon="location-outline"
          label={t('map:pinTitle')}
          disabled={!isOnline}
          onPress={() => setIsPinPickerOpen(true)}
        />
      </EmptyState>
      <PinPickerSheet
        visible={isPinPickerOpen}
        initialPin={null}
        locationFailure={locationStatus === 'success' ? undefined : locationStatus}
        onConfirm={onSelect}
        onClose={() => setIsPinPickerOpen(false)}
      />
    </>
  );
}
