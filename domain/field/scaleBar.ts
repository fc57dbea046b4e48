import { FEET_PER_MILE, KM_PER_MILE } from '@/domain/units/conversionFactors';
import type { UnitSystem } from '@/domain/units/unitFormatter';

const METERS_PER_MILE = KM_PER_MILE * 1000;
const METERS_PER_FOOT = METERS_PER_MILE / FEET_PER_MILE;

/** Ascending. Each is a round number in the unit that formatDistance prints it in. */
const SCALE_LENGTHS_METERS: Record<UnitSystem, number[]> = {
  metric: [5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10_000, 20_000, 50_000, 100_000],
  imperial: [
    ...[20, 50, 100, 200, 500, 1000].map((feet) => feet * METERS_PER_FOOT),
    ...[0.5, 1, 2, 5, 10, 20, 50].map((miles) => miles * METERS_PER_MILE),
  ],
};

/** The longest round length of at most `maxMeters`, or the shortest one there is. */
export function chooseScaleMeters(maxMeters: number, units: UnitSystem): number {
  const lengths = SCALE_LENGTHS_METERS[units];
  return Math.max(lengths[0], ...lengths.filter((meters) => meters <= maxMeters));
}
