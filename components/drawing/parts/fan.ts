import { buildLoop } from '../geometry/paths';
import { interpolateNumber, measureDistance, translatePoint } from '../geometry/points';
import { createWave } from '../geometry/random';
import { sampleRow } from '../geometry/surfaces';
import type { Point, Random, Surface } from '../types';

export interface FanOptions {
  attachment: Point;
  radius: number;
  /** Horizontal offset of the front margin as a fraction of `radius`. */
  skew: number;
}

/** A shelf that projects towards the viewer: `v` runs from its attachment to its margin. */
export function createFan(
  { attachment, radius, skew }: FanOptions,
  waviness: number,
  random: Random,
): Surface {
  const getWave = createWave(random, 5);
  const slope = random(-0.1, 0.1);
  return (u, v) => {
    const angle = Math.PI * interpolateNumber(-0.12, 1.12, u);
    // The radius decreases at both ends, which rounds the rear corners.
    const taper = 1 - 0.5 * (2 * u - 1) ** 16;
    const ripple = waviness * v * getWave(angle);
    const distance = radius * v * taper * (1 + ripple / 2);
    const x = distance * (skew * Math.sin(angle) - Math.cos(angle));
    return translatePoint(attachment, x, distance * (0.6 + ripple) * Math.sin(angle) + slope * x);
  };
}

/** The margin of `fan`, closed by a rounded hump above its attachment. */
export function buildFanOutline(fan: Surface): string {
  const attachment = fan(0.5, 0);
  const depth = measureDistance(attachment, fan(0.5, 1));
  const hump = [0.35, -0.35].map((offset) =>
    translatePoint(attachment, offset * depth, -0.36 * depth),
  );
  return buildLoop([...sampleRow(fan, 1, 41).slice(2, -2), ...hump]);
}

/** The lip of `fan` below its margin, where the underside is visible. */
export function createFanLip(fan: Surface, thickness: number): Surface {
  return (u, v) =>
    translatePoint(
      fan(0.1 + 0.8 * u, 0.99),
      0,
      v * thickness * Math.sqrt(Math.abs(Math.sin(Math.PI * u))),
    );
}
