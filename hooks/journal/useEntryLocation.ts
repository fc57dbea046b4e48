import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { requestCurrentLocation } from '@/device/location';
import type { Coordinates } from '@/domain/geo/coordinates';

import { useEntryField } from './useEntryField';

export function useEntryLocation(shouldLocate: boolean) {
  const { value: location, setValue } = useEntryField('location');
  const {
    mutate,
    reset,
    isPending,
    data: result,
  } = useMutation({
    mutationFn: () => requestCurrentLocation('precise'),
    gcTime: 0,
  });

  function requestLocation(isAutomatic: boolean): void {
    mutate(undefined, {
      onSuccess(position) {
        if (position.status === 'success') setValue({ ...position.coordinates, isAutomatic });
      },
    });
  }

  function setLocation(coordinates: Coordinates | null): void {
    // Detaches the pending request's onSuccess, so that a late position cannot move this pin.
    reset();
    setValue(coordinates);
  }

  const requestInitialLocation = useEffectEvent(() => requestLocation(true));
  useEffect(() => {
    if (shouldLocate) requestInitialLocation();
  }, [shouldLocate]);

  return {
    location,
    setLocation,
    isLocating: isPending,
    accuracyMeters: result?.status === 'success' ? result.accuracyMeters : null,
    failure: result?.status === 'success' ? undefined : result?.status,
    moveToCurrentLocation: () => requestLocation(false),
  };
}
