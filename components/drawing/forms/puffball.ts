import type { DrawingTraits } from '@/domain/species/drawingTraits';

import { interpolatePoint } from '../geometry/points';
import { buildSurfaceOutline, sliceSurface } from '../geometry/surfaces';
import { createGradient, createLayer, darkenColor, OUTLINE, paintBody } from '../paint';
import { createDome } from '../parts/cap';
import { drawCapMarks } from '../parts/capMarks';
import type { FormRenderer, Random, Surface } from '../types';

const SPHERE = {
  radius: 39,
  profile: {
    radii: [0, 0.46, 0.82, 1, 0.96, 0.74, 0.36],
    heights: [1.7, 1.61, 1.33, 0.93, 0.53, 0.19, 0],
  },
};
const PEAR = {
  radius: 28,
  profile: {
    radii: [0, 0.55, 0.94, 0.96, 0.62, 0.47, 0.42],
    heights: [2.7, 2.55, 2.12, 1.58, 1.05, 0.52, 0],
  },
};

function createBody({ stemShape }: DrawingTraits, scale: number, random: Random): Surface {
  const { radius, profile } = stemShape === 'none' ? SPHERE : PEAR;
  return createDome({ profile, radius: radius * scale, marginY: 0, pitch: 0.15 }, random);
}

/** The second specimen is a section, because the interior separates puffballs from earthballs. */
export const drawPuffball: FormRenderer = (traits, random) => {
  const { cap, capCenter, underside: interiorColor } = traits.colors;
  const body = createBody(traits, 1, random);
  const marks = drawCapMarks(traits, sliceSurface(body, 0, 0.86), random);
  const section = createBody(traits, 0.54, random);
  const interior: Surface = (u, v) => interpolatePoint(section(0.5, 0.46), section(u, v), 0.86);
  return [
    createLayer(
      paintBody(buildSurfaceOutline(body), createGradient('vertical', capCenter, cap), marks),
      { x: -12, rotation: -3 },
    ),
    createLayer(
      [
        { path: buildSurfaceOutline(section), fill: cap, ...OUTLINE },
        {
          path: buildSurfaceOutline(interior),
          fill: interiorColor,
          stroke: darkenColor(cap, 0.25),
          strokeWidth: 0.3,
        },
      ],
      { x: 29, y: 5, rotation: 9 },
    ),
  ];
};
