import { buildCurve, buildLoop } from '../geometry/paths';
import { jitterPoint } from '../geometry/points';
import { createGradient, createLayer, paintBody } from '../paint';
import { drawTrunk } from '../scenery/wood';
import type { FormRenderer } from '../types';

const EARS = [
  { x: -19, y: -48, scale: 2.6, rotation: -10, mirrored: true },
  { x: 2, y: -18, scale: 2.2, rotation: 12 },
  { x: -2, y: -56, scale: 4, rotation: -6 },
];

// Control points of one ear that is attached at the origin, in units of its `scale`.
const MARGIN = { x: [0, -1, 2, 7, 11, 12, 9, 8, 4, 1], y: [0, -4, -8, -8.5, -6, -1, 2, 6, 7, 4] };
const HOLLOW = {
  x: [1, 0.5, 3, 7, 10, 10.5, 7.5, 7, 4, 2],
  y: [0, -3, -6.5, -7, -5, -1, 1.5, 5, 5.5, 3],
};
const VEINS = [
  { x: [1.5, 3, 6, 8.5], y: [-0.5, -4, -5.5, -3.5] },
  { x: [2, 4, 6, 8.5], y: [0, -1, -3, -1] },
  { x: [2, 4, 5.5, 5.5], y: [1, 0.5, 2, 4] },
];

export const drawEar: FormRenderer = ({ colors }, random) => [
  drawTrunk(-8, random),
  ...EARS.map(({ scale, ...placement }) => {
    const scalePoints = (curve: typeof MARGIN) =>
      curve.x.map((x, index) =>
        jitterPoint([x * scale, curve.y[index] * scale], 0.25 * scale, random),
      );
    const veins = VEINS.map(scalePoints).map(buildCurve).join('');
    const shapes = paintBody(
      buildLoop(scalePoints(MARGIN)),
      createGradient('vertical', colors.underside, colors.cap),
      [
        {
          path: buildLoop(scalePoints(HOLLOW)),
          fill: createGradient('vertical', colors.capCenter, colors.cap),
          stroke: colors.capCenter,
          strokeWidth: 0.4,
        },
        { path: veins, stroke: colors.capCenter, strokeWidth: 3, opacity: 0.35 },
        { path: veins, stroke: colors.underside, strokeWidth: 1.3, opacity: 0.6 },
      ],
    );
    return createLayer(shapes, placement);
  }),
];
