import { buildLoop, buildSpike } from '../geometry/paths';
import { createArray, translatePoint } from '../geometry/points';
import { createDisc, sampleRow, scatterPoints } from '../geometry/surfaces';
import { createGradient, darkenColor, paintBody } from '../paint';
import { drawTrunk } from '../scenery/wood';
import type { FormRenderer } from '../types';

const TIER_COUNT = 12;

export const drawBeard: FormRenderer = ({ colors }, random) => {
  const body = createDisc(
    { center: [6, -60], radiusX: 35, radiusY: 29, lobeCount: 4, lobeDepth: 0.07 },
    random,
  );
  // Sorted from the bottom, so that the spines of each tier overlap the tier below.
  const roots = scatterPoints(body, 3.7, random).sort((first, second) => second[1] - first[1]);
  const fill = createGradient('horizontal', colors.cap, colors.capCenter, [0.4, 1]);
  const tiers = createArray(TIER_COUNT, (index) => ({
    path: roots
      .slice((index * roots.length) / TIER_COUNT, ((index + 1) * roots.length) / TIER_COUNT)
      .map((root) =>
        buildSpike(
          root,
          translatePoint(
            root,
            0.05 * root[0] + random(-1, 1),
            (21 - 1.2 * index) * random(0.7, 1.15),
          ),
          1.3,
        ),
      )
      .join(''),
    fill,
    stroke: darkenColor(colors.capCenter, 0.5),
    strokeWidth: 0.3,
  }));
  return [
    drawTrunk(-12, random),
    { shapes: [...paintBody(buildLoop(sampleRow(body, 1)), fill), ...tiers] },
  ];
};
