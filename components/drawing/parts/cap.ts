import type { DrawingTraits } from '@/domain/species/drawingTraits';

import { buildCurve, buildLoop } from '../geometry/paths';
import { interpolateProfile, sampleRange } from '../geometry/points';
import { createWave } from '../geometry/random';
import { buildSurfaceOutline, getCylinderDepth, sampleRow } from '../geometry/surfaces';
import { createGradient, darkenColor, OUTLINE, paintBody } from '../paint';
import type { Random, Shape, Surface } from '../types';
import { drawCapMarks } from './capMarks';

/** Samples from the apex to the margin, as fractions of the cap radius. */
export interface DomeProfile {
  radii: number[];
  heights: number[];
}

export const DOME_PROFILES = {
  hemispherical: {
    radii: [0, 0.36, 0.67, 0.89, 1, 0.98],
    heights: [0.8, 0.76, 0.62, 0.41, 0.17, 0],
  },
  convex: { radii: [0, 0.29, 0.56, 0.79, 0.95, 1], heights: [0.62, 0.59, 0.5, 0.35, 0.16, 0] },
  flat: { radii: [0, 0.28, 0.55, 0.79, 0.95, 1], heights: [0.43, 0.42, 0.38, 0.29, 0.14, 0] },
  umbonate: {
    radii: [0, 0.15, 0.3, 0.53, 0.75, 0.92, 1],
    heights: [0.66, 0.62, 0.49, 0.4, 0.29, 0.14, 0],
  },
  conical: { radii: [0, 0.15, 0.35, 0.6, 0.85, 1], heights: [0.98, 0.92, 0.71, 0.49, 0.25, 0] },
  bell: { radii: [0, 0.34, 0.66, 0.84, 0.92, 1], heights: [1.6, 1.51, 1.2, 0.8, 0.38, 0] },
  ovoid: { radii: [0, 0.54, 0.84, 0.97, 1, 1], heights: [3.3, 3.08, 2.45, 1.65, 0.8, 0] },
} satisfies Record<string, DomeProfile>;

/** Cap shapes without a profile of their own are drawn with the flat one. */
export function getDomeProfile(capShape: DrawingTraits['capShape']): DomeProfile {
  const profiles: Partial<Record<DrawingTraits['capShape'], DomeProfile>> = DOME_PROFILES;
  return profiles[capShape] ?? DOME_PROFILES.flat;
}

interface DomeOptions {
  profile: DomeProfile;
  radius: number;
  marginY: number;
  /** Vertical offset of the front margin as a fraction of `radius`; negative shows the underside. */
  pitch: number;
}

/** The front half of a domed cap: `u` runs from left to right, `v` from the apex to the margin. */
export function createDome(
  { profile, radius, marginY, pitch }: DomeOptions,
  random: Random,
): Surface {
  const getWave = createWave(random, 2);
  const skew = random(-0.07, 0.07);
  return (u, v) => {
    const rowRadius = radius * interpolateProfile(profile.radii, v);
    const height = radius * interpolateProfile(profile.heights, v);
    // Rows near the apex always curve downwards, which keeps their marks inside the silhouette.
    const rowPitch = 0.3 * (1 - v) + pitch * v;
    const ripple = 0.04 * radius * v * v * getWave(Math.PI * u);
    return [
      rowRadius * (2 * u - 1) + skew * height,
      marginY - height + rowPitch * rowRadius * getCylinderDepth(u) + ripple,
    ];
  };
}

export function drawDome(traits: DrawingTraits, surface: Surface, random: Random): Shape[] {
  const { cap, capCenter } = traits.colors;
  // On a pitted cap, `capCenter` is the colour of the pits.
  const fill =
    traits.capSurface === 'pitted' ? cap : createGradient('vertical', capCenter, cap, [0.08, 0.78]);
  return paintBody(buildSurfaceOutline(surface), fill, drawCapMarks(traits, surface, random));
}

interface ConcaveCapOptions {
  radius: number;
  marginY: number;
  /** Amplitude of the margin's undulation as a fraction of `radius`. */
  waviness: number;
}

/** A concave cap seen from above: `u` in [0, 0.5] is the front margin from left to right. */
export function createConcaveCap(
  { radius, marginY, waviness }: ConcaveCapOptions,
  random: Random,
): Surface {
  const getWave = createWave(random, 5);
  return (u, v) => {
    const angle = 2 * Math.PI * u;
    const ripple = waviness * v * v * getWave(angle);
    const depression = 0.08 * (1 - v);
    return [
      -radius * (v + ripple / 2) * Math.cos(angle),
      marginY + radius * (0.33 * v * Math.sin(angle) + depression + ripple),
    ];
  };
}

export function drawConcaveCap(traits: DrawingTraits, surface: Surface, random: Random): Shape[] {
  const { cap, capCenter } = traits.colors;
  const isFunnel = traits.capShape === 'funnel';
  const fill = createGradient('radial', darkenColor(capCenter, isFunnel ? 0.25 : 0.08), cap);
  const depressionEdge = sampleRange(9, (fraction) =>
    surface(0.06 + 0.38 * fraction, isFunnel ? 0.45 : 0.28),
  );
  return paintBody(buildLoop(sampleRow(surface, 1, 49)), fill, [
    ...drawCapMarks(traits, surface, random),
    { path: buildCurve(depressionEdge), ...OUTLINE, opacity: 0.45 },
  ]);
}
