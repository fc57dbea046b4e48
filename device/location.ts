import * as Location from 'expo-location';

import type { Coordinates } from '@/domain/geo/coordinates';
import { SECOND_MS } from '@/domain/time/clock';
import { applyTimeout, TimeoutError } from '@/domain/time/timeout';

export type LocationFailure = 'denied' | 'unavailable' | 'timeout';
type LocationResult =
  | { status: 'success'; coordinates: Coordinates; accuracyMeters: number | null }
  | { status: LocationFailure };

const PRECISION_OPTIONS = {
  approximate: { accuracy: Location.Accuracy.Balanced, timeoutMs: 10 * SECOND_MS },
  // A first GPS fix under trees and without a network takes longer.
  precise: { accuracy: Location.Accuracy.High, timeoutMs: 45 * SECOND_MS },
};

/** Requests foreground permission if needed, then one position. Never rejects. */
export async function requestCurrentLocation(
  precision: keyof typeof PRECISION_OPTIONS,
): Promise<LocationResult> {
  const { accuracy, timeoutMs } = PRECISION_OPTIONS[precision];
  try {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };

    const { coords } = await applyTimeout(
      Location.getCurrentPositionAsync({ accuracy }),
      timeoutMs,
    );
    return {
      status: 'success',
      coordinates: { lat: coords.latitude, lon: coords.longitude },
      accuracyMeters: coords.accuracy,
    };
  } catch (error) {
    return { status: error instanceof TimeoutError ? 'timeout' : 'unavailable' };
  }
}
