import type { Coordinates } from '@/domain/geo/coordinates';
import { MINUTE_MS } from '@/domain/time/clock';

const MAX_FIX_AGE_MS = MINUTE_MS;
export const MAX_GOOD_ACCURACY_METERS = 30;

export interface PositionFix {
  coordinates: Coordinates;
  /** Null when the device does not report it. */
  accuracyMeters: number | null;
  /** When the position was measured, in epoch milliseconds. */
  timeMs: number;
}

type FixQuality = 'good' | 'poor' | 'stale';

export function getFixQuality(fix: PositionFix, currentTimeMs: number): FixQuality {
  if (currentTimeMs - fix.timeMs > MAX_FIX_AGE_MS) return 'stale';
  const isAccurate = fix.accuracyMeters !== null && fix.accuracyMeters <= MAX_GOOD_ACCURACY_METERS;
  return isAccurate ? 'good' : 'poor';
}
