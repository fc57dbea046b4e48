import type { DrawingTraits } from '@/domain/species/drawingTraits';

import { buildCurve, buildLoop, buildOutline } from '../geometry/paths';
import { createArray, sampleRange } from '../geometry/points';
import { createGradient, createLayer, darkenColor, INK, paintBody } from '../paint';
import type { FormRenderer, Point, Random, Shape } from '../types';

const BOWL: Point[] = [
  [0.9, -0.95],
  [1.05, -0.55],
  [0.7, 0],
  [0, 0.1],
  [-0.7, 0],
  [-1.05, -0.55],
  [-0.9, -0.95],
];

/** Doubles every point, which makes a spline pass through each with a corner. */
function sharpenCorners(points: Point[]): Point[] {
  return points.flatMap((point) => [point, point]);
}

/** A hollow sphere whose top has split into a crown of rays. */
function drawSpecimen({ colors }: DrawingTraits, radius: number, random: Random): Shape[] {
  const rearRays = sharpenCorners(
    createArray(11, (index): Point => {
      const angle = (Math.PI * index) / 10;
      const extent = index % 2 === 0 ? 0 : random(0.28, 0.42);
      return [
        -radius * (0.9 + extent) * Math.cos(angle),
        -radius * (0.95 + 0.42 * Math.sin(angle) + extent),
      ];
    }),
  );
  const frontRays = sharpenCorners(
    sampleRange(9, (fraction): Point => {
      const notchDepth = 0.3 * Math.abs(Math.sin(4 * Math.PI * fraction)) * random(0.7, 1.1);
      return [
        0.9 * radius * (2 * fraction - 1),
        radius * (0.08 * Math.sin(Math.PI * fraction) + notchDepth - 0.95),
      ];
    }),
  );
  const interior = buildLoop([
    ...rearRays,
    [0.9 * radius, -0.3 * radius],
    [-0.9 * radius, -0.3 * radius],
  ]);
  const exterior = buildOutline(
    frontRays,
    BOWL.map(([x, y]) => [x * radius, y * radius]),
  );
  return [
    {
      path: interior,
      fill: createGradient('vertical', colors.cap, darkenColor(colors.capCenter, 0.3), [0.2, 0.85]),
    },
    { path: buildCurve(rearRays), stroke: INK, strokeWidth: 2 },
    { path: buildCurve(rearRays), stroke: colors.underside, strokeWidth: 1.2 },
    ...paintBody(
      exterior,
      createGradient('vertical', colors.underside, darkenColor(colors.underside, 0.15)),
    ),
  ];
}

export const drawCup: FormRenderer = (traits, random) => [
  createLayer(drawSpecimen(traits, 36, random), { x: -7, rotation: -4 }),
  createLayer(drawSpecimen(traits, 16, random), { x: 31, y: 4, rotation: 10 }),
];
