import { buildCurve, buildLoop, buildSpot } from '../geometry/paths';
import { createArray, interpolateProfile, jitterPoint } from '../geometry/points';
import {
  buildSurfaceOutline,
  createDisc,
  getCylinderDepth,
  sampleColumn,
  sampleRow,
  scatterPoints,
  sliceSurface,
} from '../geometry/surfaces';
import { createLayer, INK, OUTLINE, paintBody } from '../paint';
import type { Layer, Random, Shape, Surface } from '../types';

const BARK = '#9A8468';
const BIRCH_BARK = '#F4F0E6';
const HEARTWOOD = '#DEC59A';
const TRUNK_HALF_WIDTHS = [17, 17.5, 17, 18, 18, 18.5, 20, 28];

/** Extends above the view box, so that the frame crops the trunk. */
const getTrunkPoint: Surface = (u, v) => [
  3 * v - 2 + (2 * u - 1) * interpolateProfile(TRUNK_HALF_WIDTHS, v),
  150 * (v - 1) + 4 * getCylinderDepth(u),
];

const getLogPoint: Surface = (u, v) => [
  -46 + 92 * v - 4 * getCylinderDepth(u),
  -9 + 17 * u - 2 * v + 0.6 * Math.sin(11 * v),
];

function drawBark(surface: Surface, furrowCount: number, random: Random): Shape[] {
  const furrows = createArray(furrowCount, (index) => {
    const length = random(0.1, 0.24);
    const startV = Math.min(random(0, 0.95), 0.98 - length);
    const furrow = sampleColumn(
      sliceSurface(surface, startV, startV + length),
      (index + 1) / (furrowCount + 1),
      6,
    );
    return buildCurve(furrow.map((point) => jitterPoint(point, 0.7, random)));
  });
  return paintBody(buildSurfaceOutline(surface), BARK, [
    { path: furrows.join(''), ...OUTLINE, opacity: 0.45 },
  ]);
}

export function drawTrunk(x: number, random: Random): Layer {
  return createLayer(drawBark(getTrunkPoint, 56, random), { x });
}

export function drawBirchTrunk(x: number, random: Random): Layer {
  const lenticels = scatterPoints(getTrunkPoint, 11, random).map((point) =>
    buildSpot(point, random(1.5, 4.5), random(0.3, 0.9), random),
  );
  const shapes = paintBody(buildSurfaceOutline(getTrunkPoint), BIRCH_BARK, [
    { path: lenticels.join(''), fill: INK, opacity: 0.75 },
  ]);
  return createLayer(shapes, { x });
}

export function drawLog(random: Random): Layer {
  const cutEnd = createDisc(
    { center: [46, -3], radiusX: 5, radiusY: 8.8, lobeCount: 3, lobeDepth: 0.04 },
    random,
  );
  const growthRings = [1, 0.62, 0.28].map((v) => buildLoop(sampleRow(cutEnd, v, 13))).join('');
  return {
    shapes: [
      ...drawBark(getLogPoint, 22, random),
      { path: growthRings, fill: HEARTWOOD, stroke: INK, strokeWidth: 0.4 },
    ],
  };
}
