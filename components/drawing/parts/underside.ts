import type { DrawingTraits } from '@/domain/species/drawingTraits';

import { buildCurve, buildDots, buildLoop } from '../geometry/paths';
import {
  interpolateNumber,
  interpolatePoint,
  sampleRange,
  translatePoint,
} from '../geometry/points';
import {
  buildSurfaceOutline,
  sampleColumn,
  sampleRow,
  scatterPoints,
  sliceSurface,
} from '../geometry/surfaces';
import { createGradient, darkenColor, OUTLINE } from '../paint';
import type { Gradient, Point, Random, Shape, Surface } from '../types';

/** Draws gills, pores, ridges or teeth. `v` runs from the cap margin to the stem. */
export type TextureRenderer = (surface: Surface, color: string, random: Random) => Shape;

export const drawGills: TextureRenderer = (surface, color) => {
  const gillCount = 23;
  const margin = sliceSurface(surface, 0, 0.42);
  const path = sampleRange(gillCount, (u) => {
    const shortGillU = Math.min(1, u + 0.5 / (gillCount - 1));
    return (
      buildCurve(sampleColumn(surface, u, 6)) + buildCurve(sampleColumn(margin, shortGillU, 3))
    );
  }).join('');
  return { path, stroke: darkenColor(color, 0.5), strokeWidth: 0.3, opacity: 0.75 };
};

export const drawPores: TextureRenderer = (surface, color, random) => ({
  path: buildDots(scatterPoints(surface, 2.2, random)),
  stroke: darkenColor(color, 0.45),
  strokeWidth: 0.65,
  opacity: 0.7,
});

interface UndersideOptions {
  /** The front margin of the cap, from left to right. */
  getMarginPoint: (u: number) => Point;
  /** The line at which the underside meets the stem, from left to right. */
  getStemPoint: (u: number) => Point;
  drawTexture: TextureRenderer;
}

/** The whole underside of a domed cap seen from below. It is painted behind the stem. */
export function drawEllipticUnderside(
  traits: DrawingTraits,
  options: UndersideOptions,
  random: Random,
): Shape[] {
  const { getMarginPoint, getStemPoint, drawTexture } = options;
  const color = traits.colors.underside;
  const left = getMarginPoint(0);
  const right = getMarginPoint(1);
  const depth = 0.145 * (right[0] - left[0]);
  // The range omits the top of the ellipse, which the cap hides.
  const surface: Surface = (u, v) => {
    const angle = Math.PI * interpolateNumber(-0.2, 1.2, u);
    const margin = translatePoint(
      interpolatePoint(left, right, (1 - Math.cos(angle)) / 2),
      0,
      depth * Math.sin(angle),
    );
    return interpolatePoint(margin, getStemPoint(0.5), v);
  };
  const fill = createGradient('vertical', darkenColor(color, 0.28), color, [0.1, 0.75]);
  return [
    { path: buildLoop(sampleRow(surface, 0)), fill, ...OUTLINE },
    drawTexture(surface, color, random),
  ];
}

/** The front of an underside that descends from the margin. It is painted over the stem. */
export function drawConicalUnderside(
  traits: DrawingTraits,
  options: UndersideOptions,
  random: Random,
): Shape[] {
  const { getMarginPoint, getStemPoint, drawTexture } = options;
  const color = traits.colors.underside;
  const surface: Surface = (u, v) => {
    const margin = getMarginPoint(u);
    const stem = getStemPoint(u);
    const easedV = 1 - (1 - v) ** 1.6;
    return [
      interpolateNumber(margin[0], stem[0], traits.decurrent ? easedV : v),
      interpolateNumber(margin[1], stem[1], traits.decurrent ? v : easedV),
    ];
  };
  // A decurrent underside fades into the stem instead of ending at an edge.
  const fadesIntoStem = traits.decurrent && traits.capShape !== 'fan';
  const fill: Gradient = {
    direction: 'vertical',
    stops: [
      { offset: 0.15, color: darkenColor(color, 0.16) },
      { offset: 0.75, color },
      { offset: 1, color, opacity: fadesIntoStem ? 0.3 : 1 },
    ],
  };
  const edges = [sampleColumn(surface, 0), sampleColumn(surface, 1)];
  if (!fadesIntoStem) edges.push(sampleRow(surface, 1, 7));
  return [
    { path: buildSurfaceOutline(surface), fill },
    { path: edges.map(buildCurve).join(''), ...OUTLINE },
    drawTexture(surface, color, random),
  ];
}
