import { useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { requestCurrentLocation, type LocationFailure } from '@/device/location';
import type { Coordinates } from '@/domain/geo/coordinates';

export function usePinSelection(
  initialPin: Coordinates | null,
  initialCenter: Coordinates | null,
  radiusKm: number,
) {
  const { defaultMapRegion } = useServices();
  const [pin, setPin] = useState(initialPin);
  const [region, setRegion] = useState(
    initialCenter ? { center: initialCenter, radiusKm } : defaultMapRegion,
  );
  const [locationFailure, setLocationFailure] = useState<LocationFailure>();
  const [isLocating, setIsLocating] = useState(false);
  const selectionCountRef = useRef(0);

  function selectPin(coordinates: Coordinates): void {
    selectionCountRef.current += 1;
    setIsLocating(false);
    setPin(coordinates);
  }

  async function moveToCurrentLocation(): Promise<void> {
    const selectionCount = selectionCountRef.current;
    setIsLocating(true);
    const result = await requestCurrentLocation('precise');
    // A late position must not move a pin that was placed in the meantime.
    if (selectionCount !== selectionCountRef.current) return;
    setIsLocating(false);
    if (result.status !== 'success') return setLocationFailure(result.status);
    setLocationFailure(undefined);
    setPin(result.coordinates);
    setRegion({ center: result.coordinates, radiusKm });
  }

  return { pin, region, locationFailure, isLocating, selectPin, moveToCurrentLocation };
}
