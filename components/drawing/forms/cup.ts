import type { DrawingTraits } from '@/domain/species/drawingTraits';

import { buildLoop, buildPolygon } from '../geometry/paths';
import { createArray } from '../geometry/points';
import { createDisc, sampleRow } from '../geometry/surfaces';
import { createGradient, createLayer, darkenColor, INK, paintBody } from '../paint';
import type { FormRenderer, Random, Shape } from '../types';

const RAY_COUNT = 7;

/** A hollow sphere split into rays. `aperture` is the opening as a fraction of `radius`. */
function drawSpecimen(
  { colors }: DrawingTraits,
  radius: number,
  aperture: number,
  random: Random,
): Shape[] {
  const lobes = { lobeCount: 3, lobeDepth: 0.04 };
  const body = createDisc(
    { center: [0, -0.75 * radius], radiusX: radius, radiusY: 0.82 * radius, ...lobes },
    random,
  );
  const opening = createDisc(
    {
      center: [0, -1.15 * radius],
      radiusX: aperture * radius,
      radiusY: 0.7 * aperture * radius,
      ...lobes,
    },
    random,
  );
  const rays = buildPolygon(
    createArray(2 * RAY_COUNT, (index) =>
      opening(
        (index + random(-0.2, 0.2)) / (2 * RAY_COUNT),
        index % 2 === 0 ? random(0.95, 1.1) : 0.64,
      ),
    ),
  );
  return [
    ...paintBody(
      buildLoop(sampleRow(body, 1)),
      createGradient('vertical', colors.underside, darkenColor(colors.underside, 0.15)),
    ),
    { path: rays, stroke: INK, strokeWidth: 2.8 },
    {
      path: rays,
      fill: createGradient('radial', colors.capCenter, colors.cap),
      stroke: colors.underside,
      strokeWidth: 1.7,
    },
    {
      path: buildLoop(sampleRow(opening, 0.52)),
      fill: createGradient('vertical', colors.capCenter, darkenColor(colors.capCenter, 0.5)),
      opacity: 0.7,
    },
  ];
}

export const drawCup: FormRenderer = (traits, random) => [
  createLayer(drawSpecimen(traits, 35, 1.12, random), { x: -9, rotation: -6 }),
  createLayer(drawSpecimen(traits, 17, 0.62, random), { x: 32, y: 4, rotation: 14 }),
];
