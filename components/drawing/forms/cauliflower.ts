import { buildMeanders } from '../geometry/meanders';
import { buildLoop } from '../geometry/paths';
import { createDisc, sampleRow } from '../geometry/surfaces';
import { createGradient, darkenColor, mixColors, OUTLINE } from '../paint';
import type { FormRenderer, Point } from '../types';

// Ordered from the back to the front.
const LOBE_CENTERS: Point[] = [
  [-12, -52],
  [15, -48],
  [-26, -25],
  [27, -22],
  [0, -19],
];

export const drawCauliflower: FormRenderer = ({ colors }, random) =>
  LOBE_CENTERS.map((center) => {
    const lobe = createDisc(
      { center, radiusX: 24, radiusY: 22, lobeCount: 9, lobeDepth: 0.07 },
      random,
    );
    const frills = buildMeanders(lobe, 3.9, random);
    const fill = createGradient(
      'vertical',
      mixColors(colors.cap, colors.capCenter, 0.4),
      colors.capCenter,
    );
    return {
      shapes: [
        { path: buildLoop(sampleRow(lobe, 0.95, 61)), fill, ...OUTLINE },
        { path: frills, stroke: darkenColor(colors.capCenter, 0.35), strokeWidth: 3.1 },
        { path: frills, stroke: colors.cap, strokeWidth: 2.5 },
      ],
    };
  });
