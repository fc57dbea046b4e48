import type { DrawingTraits } from '@/domain/species/drawingTraits';

import { createCells } from '../geometry/cells';
import { buildDots, buildPolygon, buildPolyline, buildSpike, buildSpot } from '../geometry/paths';
import { interpolateProfile, jitterPoint, sampleRange, translatePoint } from '../geometry/points';
import {
  buildSurfaceOutline,
  getCylinderDepth,
  scatterPoints,
  sliceSurface,
} from '../geometry/surfaces';
import { darkenColor, paintBody } from '../paint';
import type { Gradient, Point, Random, Shape, Surface } from '../types';
import { buildFibers } from './capMarks';

const EQUAL_PROFILE = [1, 0.96, 1, 1.08, 1.04];

/** Width multipliers from the apex to the base. */
const WIDTH_PROFILES: Record<DrawingTraits['stemShape'], number[]> = {
  none: EQUAL_PROFILE,
  equal: EQUAL_PROFILE,
  tapering: [1.15, 1.1, 1, 0.85, 0.58],
  club: [0.85, 0.85, 0.92, 1.08, 1.3, 1.42, 1.15],
  bulbous: [0.88, 0.88, 0.9, 0.94, 0.98, 1.02, 1.08, 1.3, 1.9, 1.5],
  barrel: [0.88, 0.98, 1.25, 1.5, 1.55, 1.1],
};

interface StemOptions {
  height: number;
  halfWidth: number;
}

/** `u` runs from left to right, `v` from the apex at (0, -height) to the ground. */
export function createStem(
  traits: DrawingTraits,
  { height, halfWidth }: StemOptions,
  random: Random,
): Surface {
  const bend = height * random(0.02, 0.055);
  return (u, v) => {
    const rowRadius = halfWidth * interpolateProfile(WIDTH_PROFILES[traits.stemShape], v);
    const rowPitch = Math.min(0.28, 3 * v - 0.3);
    return [
      bend * Math.sin(Math.PI * v) + rowRadius * (2 * u - 1),
      height * (v - 1) + rowPitch * rowRadius * getCylinderDepth(u),
    ];
  };
}

function buildBands(surface: Surface, random: Random): string {
  return sampleRange(13, (v) => {
    const startU = random(0.08, 0.4);
    return buildPolyline(
      sampleRange(5, (fraction) => jitterPoint(surface(startU + 0.52 * fraction, v), 0.7, random)),
    );
  }).join('');
}

function drawStemMarks(traits: DrawingTraits, stem: Surface, random: Random): Shape {
  const color = traits.colors.stemMarks ?? darkenColor(traits.colors.stem, 0.35);
  const belowRing = sliceSurface(stem, 0.36, 0.95);
  const scatterMarks = (surface: Surface, spacing: number, buildMark: (point: Point) => string) =>
    scatterPoints(surface, spacing, random).map(buildMark).join('');

  switch (traits.stemSurface) {
    case 'netted': {
      const cells = createCells(
        (u, v) => stem(u, 0.82 * v ** 1.3),
        { columnCount: 9, rowCount: 13, coverage: 1 },
        random,
      );
      return {
        path: cells.map(buildPolygon).join(''),
        stroke: color,
        strokeWidth: 0.42,
        opacity: 0.85,
      };
    }
    case 'scabrous':
      return {
        path: scatterMarks(stem, 3, (point) => buildSpot(point, 0.5, random(0.5, 1.2), random)),
        fill: color,
      };
    case 'dotted':
      return {
        path: buildDots(scatterPoints(stem, 1.9, random)),
        stroke: color,
        strokeWidth: 0.75,
        opacity: 0.6,
      };
    case 'banded':
      return {
        path: buildBands(belowRing, random),
        stroke: color,
        strokeWidth: 1.1,
        opacity: 0.85,
      };
    case 'scaly': {
      const path = scatterMarks(belowRing, 3.6, (point) =>
        buildSpike(point, translatePoint(point, 0, -1.3), 0.9),
      );
      return { path, stroke: color, strokeWidth: 0.5, opacity: 0.8 };
    }
    case 'pitted':
      return {
        path: scatterMarks(belowRing, 6.5, (point) => buildSpot(point, 1, 1.6, random)),
        fill: color,
        opacity: 0.8,
      };
    case 'fibrous':
      return {
        path: buildFibers(stem, 8, random),
        stroke: color,
        strokeWidth: 0.35,
        opacity: 0.65,
      };
    case 'smooth':
    case 'none':
      return { path: buildFibers(stem, 5, random), stroke: color, strokeWidth: 0.3, opacity: 0.25 };
  }
}

export function drawStem(traits: DrawingTraits, surface: Surface, random: Random): Shape[] {
  const { stem, stemBase = darkenColor(stem, 0.06) } = traits.colors;
  // The first stop is the shadow of the cap.
  const fill: Gradient = {
    direction: 'vertical',
    stops: [
      { offset: 0, color: darkenColor(stem, 0.22) },
      { offset: 0.2, color: stem },
      { offset: 0.4, color: stem },
      { offset: 0.88, color: stemBase },
    ],
  };
  return paintBody(buildSurfaceOutline(surface), fill, [drawStemMarks(traits, surface, random)]);
}
