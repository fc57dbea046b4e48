import type { DrawingTraits } from '@/domain/species/drawingTraits';

import { buildCurve, buildLoop, buildSpot } from '../geometry/paths';
import { interpolatePoint } from '../geometry/points';
import { createDisc, sampleRow } from '../geometry/surfaces';
import { createGradient, createLayer, OUTLINE, type Placement } from '../paint';
import type { Layer, Point, Random, Shape, Surface } from '../types';
import { drawCapMarks } from './capMarks';
import { drawConicalUnderside, type TextureRenderer } from './underside';

interface ShelfStyle {
  /** Depth of the underside at the trunk as a fraction of the shelf radius. */
  thickness: number;
  /** Width of the margin that has the underside's colour. */
  marginWidth: number;
  drawTexture: TextureRenderer;
}

type ShelfPlacement = Placement & { radius: number };

// Ordered from the bottom, so that each shelf is painted over the one below it.
const PAIR: ShelfPlacement[] = [
  { x: -12, y: -27, radius: 21, rotation: -4, mirrored: true },
  { x: -18, y: -64, radius: 37, rotation: -5 },
];
const CLUSTER: ShelfPlacement[] = [
  { x: -5, y: -24, radius: 24, rotation: 2 },
  { x: -10, y: -48, radius: 23, rotation: -6, mirrored: true },
  { x: -7, y: -52, radius: 31, rotation: -3 },
  { x: -14, y: -78, radius: 26, rotation: -9 },
];

/** One shelf that is attached at the origin and extends to the right. */
function drawShelf(
  traits: DrawingTraits,
  radius: number,
  style: ShelfStyle,
  random: Random,
): Shape[] {
  const { cap, capCenter, underside, stemBase } = traits.colors;
  const disc = createDisc(
    {
      center: [0.85 * radius, 0],
      radiusX: radius,
      radiusY: 0.42 * radius,
      lobeCount: 6,
      lobeDepth: traits.clustered ? 0.08 : 0.04,
    },
    random,
  );
  const top: Surface = (u, v) => interpolatePoint([0, -0.04 * radius], disc(u, 1), v);
  const base: Point = [0, style.thickness * radius];
  const undersideShapes = drawConicalUnderside(
    traits,
    {
      getMarginPoint: (u) => disc((1 - u) / 2, 0.98),
      getStemPoint: (u) => [base[0] + 4 * u - 3, base[1] + 3 * u - 2],
      drawTexture: style.drawTexture,
    },
    random,
  );
  return [
    ...undersideShapes,
    ...(stemBase ? [{ path: buildSpot(base, 4, 5, random), fill: stemBase }] : []),
    {
      path: buildLoop(sampleRow(disc, 1, 49)),
      fill: createGradient('horizontal', capCenter, cap),
      ...OUTLINE,
    },
    ...drawCapMarks(traits, top, random),
    {
      path: buildCurve(sampleRow(disc, 0.94, 49)),
      stroke: underside,
      strokeWidth: style.marginWidth,
      opacity: 0.75,
    },
  ];
}

export function drawShelves(traits: DrawingTraits, style: ShelfStyle, random: Random): Layer[] {
  return (traits.clustered ? CLUSTER : PAIR).map((placement) =>
    createLayer(drawShelf(traits, placement.radius, style, random), placement),
  );
}
