import { createCells } from '../geometry/cells';
import { buildPolygon, buildPolyline } from '../geometry/paths';
import { interpolateProfile, jitterPoint } from '../geometry/points';
import { buildSurfaceOutline } from '../geometry/surfaces';
import { createGradient, lightenColor, OUTLINE } from '../paint';
import { drawBirchTrunk } from '../scenery/wood';
import type { FormRenderer, Surface } from '../types';

const LEFT_EDGE = [-4, -16, -19, -23, -18, -14, -2];
const WIDTHS = [12, 42, 50, 66, 48, 42, 10];

export const drawCanker: FormRenderer = ({ colors }, random) => {
  const body: Surface = (u, v) => [
    interpolateProfile(LEFT_EDGE, v) + u * interpolateProfile(WIDTHS, v),
    64 * v - 84,
  ];
  const crust = createCells(body, { columnCount: 6, rowCount: 8, coverage: 0.95 }, random).map(
    (cell) => cell.map((point) => jitterPoint(point, 1.9, random)),
  );
  const highlights = crust.map((cell) => buildPolyline([cell[4], cell[5], cell[0]]));
  return [
    drawBirchTrunk(-12, random),
    {
      shapes: [
        {
          path: buildSurfaceOutline(body),
          fill: createGradient('horizontal', colors.underside, colors.capCenter, [0.3, 1]),
          ...OUTLINE,
        },
        {
          path: crust.map(buildPolygon).join(''),
          fill: createGradient('vertical', colors.cap, colors.capCenter),
          ...OUTLINE,
        },
        {
          path: highlights.join(''),
          stroke: lightenColor(colors.cap, 0.3),
          strokeWidth: 0.5,
          opacity: 0.7,
        },
      ],
    },
  ];
};
