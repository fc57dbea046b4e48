import type { DrawingTraits } from '@/domain/species/drawingTraits';

import { buildMeanders } from '../geometry/meanders';
import { buildLoop, buildPolygon, buildSpot } from '../geometry/paths';
import { advancePoint } from '../geometry/points';
import { createDisc, sampleRow, scatterPoints, sliceSurface } from '../geometry/surfaces';
import { createGradient, darkenColor, lightenColor, OUTLINE, paintBody } from '../paint';
import type { FormRenderer, Random, Shape, Surface } from '../types';

function drawRind({ capSurface, colors }: DrawingTraits, body: Surface, random: Random): Shape[] {
  if (capSurface !== 'warty') {
    const blotches = scatterPoints(body, 9, random).map((point) =>
      buildSpot(point, random(0.6, 3.4), random(0.6, 2), random),
    );
    return [{ path: blotches.join(''), fill: darkenColor(colors.capCenter, 0.2), opacity: 0.3 }];
  }
  const apexes = scatterPoints(body, 5.6, random);
  const buildFacets = (headings: number[]) =>
    apexes
      .map((apex) =>
        buildPolygon([
          apex,
          ...headings.map((heading) => advancePoint(apex, heading, random(2.2, 3.2))),
        ]),
      )
      .join('');
  return [
    { path: buildFacets([-2, -0.8, 0.4]), fill: lightenColor(colors.cap, 0.2) },
    { path: buildFacets([1.4, 2.6, 3.8]), fill: '#000000', opacity: 0.5 },
  ];
}

export const drawTruffle: FormRenderer = (traits, random) => {
  const { cap, capCenter, underside: interiorColor } = traits.colors;
  const body = createDisc(
    { center: [-15, -32], radiusX: 36, radiusY: 33, lobeCount: 3, lobeDepth: 0.09 },
    random,
  );
  const section = createDisc(
    { center: [27, -17], radiusX: 24, radiusY: 22, lobeCount: 4, lobeDepth: 0.05 },
    random,
  );
  const veins = buildMeanders(sliceSurface(section, 0, 0.88), 3.2, random);
  return [
    {
      shapes: [
        ...paintBody(
          buildLoop(sampleRow(body, 1)),
          createGradient('vertical', cap, capCenter),
          drawRind(traits, body, random),
        ),
        { path: buildLoop(sampleRow(section, 1)), fill: capCenter, ...OUTLINE },
        {
          path: buildLoop(sampleRow(section, 0.91)),
          fill: interiorColor,
          stroke: lightenColor(interiorColor, 0.3),
          strokeWidth: 0.4,
        },
        { path: veins, stroke: lightenColor(interiorColor, 0.8), strokeWidth: 0.6 },
      ],
    },
  ];
};
