import * as Location from 'expo-location';

import type { PositionFix } from '@/domain/field/positionFix';
import { SECOND_MS, systemClock, type Clock } from '@/domain/time/clock';

export type WatchStatus = 'watching' | 'denied' | 'approximate' | 'unavailable';

/** Reports degrees clockwise from true north, or null. Returns the unsubscribe function. */
export type WatchHeading = (onHeading: (headingDegrees: number | null) => void) => () => void;

interface PositionListeners {
  onFix: (fix: PositionFix) => void;
  onStatus: (status: WatchStatus) => void;
}

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 2 * SECOND_MS,
  // With a distance filter, standing still would look like a lost signal.
  distanceInterval: 0,
  // Android's dialog backgrounds the app, which would restart the watch and show it again.
  mayShowUserSettingsDialog: false,
};

const UNKNOWN_HEADING = -1;
/** Calibration levels are 0 to 3. Below 2, the compass can be off by more than 35 degrees. */
const MIN_COMPASS_CALIBRATION = 2;

/** Never rejects; watchPosition reports the outcome. */
export async function requestLocationPermission(): Promise<void> {
  await Location.requestForegroundPermissionsAsync().catch(() => undefined);
}

/** Shows no system dialog. Returns the unsubscribe function. */
export function watchPosition(clock: Clock, { onFix, onStatus }: PositionListeners): () => void {
  const reportUnavailable = () => onStatus('unavailable');

  async function startWatch() {
    const status = await getWatchStatus();
    onStatus(status);
    if (status !== 'watching') return;
    return Location.watchPositionAsync(
      WATCH_OPTIONS,
      (location) => {
        // Clears an earlier, transient error.
        onStatus('watching');
        onFix(convertToFix(location, clock));
      },
      reportUnavailable,
    );
  }

  return createUnsubscribe(startWatch().catch(reportUnavailable));
}

export const watchHeading: WatchHeading = (onHeading) => {
  const subscription = Location.watchHeadingAsync(({ trueHeading, accuracy }) => {
    const isReliable = trueHeading !== UNKNOWN_HEADING && accuracy >= MIN_COMPASS_CALIBRATION;
    onHeading(isReliable ? trueHeading : null);
  });
  return createUnsubscribe(subscription.catch(() => onHeading(null)));
};

async function getWatchStatus(): Promise<WatchStatus> {
  if (!(await Location.hasServicesEnabledAsync())) return 'unavailable';
  const { granted, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return 'denied';
  // An approximate location is enough for a search, but can be kilometers from the car.
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'watching';
}

/** The first location of a watch can be an old, cached one, so the fix keeps its age. */
function convertToFix({ coords, timestamp }: Location.LocationObject, clock: Clock): PositionFix {
  const ageMs = Math.max(0, systemClock.getTime() - timestamp);
  return {
    coordinates: { lat: coords.latitude, lon: coords.longitude },
    accuracyMeters: coords.accuracy,
    timeMs: clock.getTime() - ageMs,
  };
}

/** The returned function also stops a watch that is still starting. */
function createUnsubscribe(pending: Promise<Location.LocationSubscription | void>): () => void {
  return () => void pending.then((subscription) => subscription?.remove());
}
