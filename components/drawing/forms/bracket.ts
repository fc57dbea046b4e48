import { buildCurve } from '../geometry/paths';
import { buildSurfaceOutline, sampleRow } from '../geometry/surfaces';
import { createGradient, OUTLINE, paintBody } from '../paint';
import { drawCapMarks } from '../parts/capMarks';
import { buildFanOutline, createFan, createFanLip, type FanOptions } from '../parts/fan';
import { drawPores } from '../parts/underside';
import { drawTrunk } from '../scenery/wood';
import type { FormRenderer } from '../types';

interface Arrangement {
  thickness: number;
  waviness: number;
  /** Width of the growing margin, which has the colour of the underside. */
  marginWidth: number;
  /** Ordered from the bottom, so that each shelf is painted over the one below it. */
  shelves: FanOptions[];
}

const PAIR: Arrangement = {
  thickness: 7,
  waviness: 0.045,
  marginWidth: 0.4,
  shelves: [
    { attachment: [-12, -31], radius: 26, skew: -0.15 },
    { attachment: [3, -73], radius: 44, skew: 0.12 },
  ],
};

const CLUSTER: Arrangement = {
  thickness: 3,
  waviness: 0.07,
  marginWidth: 2.2,
  shelves: [
    { attachment: [-9, -27], radius: 29, skew: -0.15 },
    { attachment: [13, -47], radius: 35, skew: 0.2 },
    { attachment: [-10, -64], radius: 38, skew: -0.2 },
    { attachment: [8, -80], radius: 29, skew: 0.15 },
  ],
};

export const drawBracket: FormRenderer = (traits, random) => {
  const { cap, capCenter, underside } = traits.colors;
  const { thickness, waviness, marginWidth, shelves } = traits.clustered ? CLUSTER : PAIR;
  const shapes = shelves.flatMap((shelf) => {
    const fan = createFan(shelf, waviness, random);
    const lip = createFanLip(fan, thickness);
    return [
      { path: buildSurfaceOutline(lip), fill: underside, ...OUTLINE },
      drawPores(lip, underside, random),
      ...paintBody(buildFanOutline(fan), createGradient('vertical', capCenter, cap), [
        ...drawCapMarks(traits, fan, random),
        {
          path: buildCurve(sampleRow(fan, 0.96, 41).slice(3, -3)),
          stroke: underside,
          strokeWidth: marginWidth,
        },
      ]),
    ];
  });
  return [drawTrunk(0, random), { shapes }];
};
