import { computeBearingDegrees, computeDistanceKm } from '@/domain/geo/coordinates';

import { MAX_GOOD_ACCURACY_METERS, type PositionFix } from './positionFix';

export interface CarMark extends PositionFix {
  /** The forest whose view was open when the car was marked. */
  forestId: string;
}

export interface CarOffset {
  distanceKm: number;
  /** The combined error of the two fixes. */
  uncertaintyKm: number;
  /** Null when `distanceKm` is within `uncertaintyKm`, where a bearing would be noise. */
  bearingDegrees: number | null;
}

export function computeCarOffset(fix: PositionFix, carMark: PositionFix): CarOffset {
  const distanceKm = computeDistanceKm(fix.coordinates, carMark.coordinates);
  const uncertaintyKm = Math.hypot(getAccuracyKm(fix), getAccuracyKm(carMark));
  const bearingDegrees =
    distanceKm > uncertaintyKm ? computeBearingDegrees(fix.coordinates, carMark.coordinates) : null;
  return { distanceKm, uncertaintyKm, bearingDegrees };
}

function getAccuracyKm({ accuracyMeters }: PositionFix): number {
  return (accuracyMeters ?? MAX_GOOD_ACCURACY_METERS) / 1000;
}
