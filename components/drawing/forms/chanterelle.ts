import { buildCurve } from '../geometry/paths';
import { createArray, sampleRange } from '../geometry/points';
import { sampleColumn, sliceSurface } from '../geometry/surfaces';
import { darkenColor } from '../paint';
import { drawSpecimenGroup } from '../parts/specimenGroup';
import type { TextureRenderer } from '../parts/underside';
import type { FormRenderer } from '../types';

const RIDGE_COUNT = 10;

/** Blunt ridges that fork towards the margin, unlike true gills. */
const drawRidges: TextureRenderer = (surface, color, random) => {
  const path = createArray(RIDGE_COUNT, (index) => {
    const u = (index + 0.35) / RIDGE_COUNT;
    const forkV = random(0.3, 0.6);
    const ridge = sampleColumn(sliceSurface(surface, 0, random(0.8, 1)), u, 7);
    const fork = sampleRange(5, (fraction) =>
      surface(u + (0.5 * (1 - fraction ** 2)) / RIDGE_COUNT, forkV * fraction),
    );
    return buildCurve(ridge) + buildCurve(fork);
  }).join('');
  return { path, stroke: darkenColor(color, 0.35), strokeWidth: 0.6, opacity: 0.75 };
};

export const drawChanterelle: FormRenderer = (traits, random) =>
  drawSpecimenGroup(traits, { waviness: 0.075, drawTexture: drawRidges }, random);
