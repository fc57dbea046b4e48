import { buildCurve, buildOutline } from '../geometry/paths';
import { advancePoint, interpolatePoint, sampleRange, translatePoint } from '../geometry/points';
import { createDisc, sampleRow } from '../geometry/surfaces';
import { createGradient, darkenColor, OUTLINE } from '../paint';
import { buildFibers } from '../parts/capMarks';
import type { FormRenderer, Point, Random, Surface } from '../types';

const BASE: Point = [0, 2];

// Ordered from the back of the rosette to its front.
const TIERS = [
  { distance: 66, spread: 0.22, frondCount: 2 },
  { distance: 58, spread: 0.6, frondCount: 3 },
  { distance: 49, spread: 0.34, frondCount: 2 },
  { distance: 50, spread: 0.95, frondCount: 2 },
  { distance: 36, spread: 0.9, frondCount: 3 },
  { distance: 43, spread: 1.2, frondCount: 2 },
  { distance: 23, spread: 0.7, frondCount: 2 },
];

function createFrond(center: Point, random: Random): Surface {
  const disc = createDisc(
    { center, radiusX: random(13.5, 15.5), radiusY: 8, lobeCount: 5, lobeDepth: 0.13 },
    random,
  );
  const attachment = translatePoint(center, -0.22 * center[0], -4);
  return (u, v) => interpolatePoint(attachment, disc(u, 1), v);
}

/** The pale stalk that joins `frond` to the common base. */
function buildStalk(frond: Surface): string {
  const left = frond(0.48, 1);
  const right = frond(0.02, 1);
  const neck = translatePoint(
    interpolatePoint(interpolatePoint(left, right, 0.5), BASE, 0.25),
    0,
    7,
  );
  return buildOutline(
    [left, translatePoint(neck, -8, 0), translatePoint(BASE, -8, 0)],
    [translatePoint(BASE, 8, 0), translatePoint(neck, 8, 0), right],
  );
}

export const drawRosette: FormRenderer = ({ colors, capSurface }, random) => {
  const markColor = colors.capMarks ?? darkenColor(colors.capCenter, 0.3);
  const buildMarks = (frond: Surface) =>
    capSurface === 'zoned'
      ? [0.4, 0.6, 0.8].map((v) => buildCurve(sampleRow(frond, v))).join('')
      : buildFibers(frond, 20, random);
  return TIERS.map(({ distance, spread, frondCount }) => {
    const fronds = sampleRange(frondCount, (fraction) =>
      createFrond(
        advancePoint(BASE, 0.92 * spread * (2 * fraction - 1), distance + random(-2.5, 2.5)),
        random,
      ),
    );
    const buildMargins = (v: number) =>
      fronds.map((frond) => buildCurve(sampleRow(frond, v, 33))).join('');
    return {
      shapes: [
        { path: fronds.map(buildStalk).join(''), fill: colors.underside, ...OUTLINE },
        {
          path: buildMargins(1),
          fill: createGradient('vertical', colors.capCenter, colors.cap),
          ...OUTLINE,
        },
        {
          path: fronds.map(buildMarks).join(''),
          stroke: markColor,
          strokeWidth: 0.5,
          opacity: 0.5,
        },
        { path: buildMargins(0.93), stroke: colors.underside, strokeWidth: 0.7, opacity: 0.8 },
      ],
    };
  });
};
