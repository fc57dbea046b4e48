import { buildCurve, buildLoop } from '../geometry/paths';
import { interpolatePoint, jitterPoint, sampleRange } from '../geometry/points';
import { createDisc, sampleColumn, sampleRow, sliceSurface } from '../geometry/surfaces';
import { createGradient, createLayer, OUTLINE } from '../paint';
import { drawTrunk } from '../scenery/wood';
import type { FormRenderer, Surface } from '../types';

const EARS = [
  { x: -18, y: -48, radius: 17, rotation: -15, mirrored: true },
  { x: -2, y: -22, radius: 15, rotation: 10 },
  { x: -5, y: -56, radius: 26, rotation: -20 },
];

export const drawEar: FormRenderer = ({ colors }, random) => [
  drawTrunk(random),
  ...EARS.map(({ radius, ...placement }) => {
    const disc = createDisc(
      {
        center: [0.85 * radius, 0],
        radiusX: radius,
        radiusY: 0.95 * radius,
        lobeCount: 3,
        lobeDepth: 0.17,
      },
      random,
    );
    const ear: Surface = (u, v) => interpolatePoint([0.3 * radius, 0.15 * radius], disc(u, 1), v);
    const interior = sliceSurface(ear, 0.12, 0.74);
    const veins = sampleRange(6, (fraction) =>
      buildCurve(
        sampleColumn(interior, 0.55 * fraction - 0.3, 6).map((point) =>
          jitterPoint(point, radius / 14, random),
        ),
      ),
    ).join('');
    return createLayer(
      [
        {
          path: buildLoop(sampleRow(ear, 1)),
          fill: createGradient('vertical', colors.underside, colors.cap),
          ...OUTLINE,
        },
        {
          path: buildLoop(sampleRow(ear, 0.86)),
          fill: createGradient('vertical', colors.capCenter, colors.cap),
          stroke: colors.capCenter,
          strokeWidth: 0.7,
        },
        { path: veins, stroke: colors.capCenter, strokeWidth: 2.2, opacity: 0.55 },
        { path: veins, stroke: colors.underside, strokeWidth: 0.8, opacity: 0.7 },
      ],
      placement,
    );
  }),
];
