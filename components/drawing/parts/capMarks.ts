import type { DrawingTraits } from '@/domain/species/drawingTraits';

import { createCells } from '../geometry/cells';
import {
  buildCurve,
  buildLoop,
  buildOutline,
  buildPolygon,
  buildSpike,
  buildSpot,
} from '../geometry/paths';
import {
  createArray,
  jitterPoint,
  measureDistance,
  sampleRange,
  translatePoint,
} from '../geometry/points';
import { sampleColumn, sampleRow, scatterPoints, sliceSurface } from '../geometry/surfaces';
import { darkenColor, lightenColor } from '../paint';
import type { Random, Shape, Surface } from '../types';

interface MarkContext {
  /** `v` runs from the centre of the cap to its margin. */
  surface: Surface;
  color: string;
  colors: DrawingTraits['colors'];
  random: Random;
}

/** Streaks of random length along `v`. */
export function buildFibers(surface: Surface, count: number, random: Random): string {
  return createArray(count, (index) => {
    const span = sliceSurface(surface, random(0.05, 0.45), random(0.6, 0.99));
    return buildCurve(sampleColumn(span, (index + random(0.2, 0.8)) / count, 6));
  }).join('');
}

function drawSheen({ surface, color, random }: MarkContext): Shape[] {
  return [
    { path: buildFibers(surface, 18, random), stroke: color, strokeWidth: 1.2, opacity: 0.05 },
  ];
}

function drawSlime({ surface }: MarkContext): Shape[] {
  const buildHighlight = (u: number, width: number, span: Surface) =>
    buildOutline(
      sampleColumn(span, u, 7),
      sampleRange(7, (v) => span(u + width * Math.sin(Math.PI * v), 1 - v)),
    );
  const path =
    buildHighlight(0.13, 0.07, sliceSurface(surface, 0.3, 0.8)) +
    buildHighlight(0.26, 0.035, sliceSurface(surface, 0.42, 0.66));
  return [{ path, fill: '#FFFFFF', opacity: 0.55 }];
}

function drawSpots(
  { surface, color, random }: MarkContext,
  spacing: number,
  radius: number,
): Shape[] {
  const path = scatterPoints(sliceSurface(surface, 0.1, 0.97), spacing, random)
    .map((point) => buildSpot(point, radius * random(0.6, 1.2), radius * random(0.5, 0.75), random))
    .join('');
  return [{ path, fill: color, stroke: darkenColor(color, 0.45), strokeWidth: 0.25 }];
}

function drawScales(
  { surface, color, colors, random }: MarkContext,
  spacing: number,
  length: number,
): Shape[] {
  const path = scatterPoints(sliceSurface(surface, 0.24, 0.94), spacing, random)
    .map((point) => {
      const tip = translatePoint(point, random(-0.8, 0.8), length * random(0.6, 1.1));
      return buildSpike(point, tip, spacing * random(0.18, 0.36));
    })
    .join('');
  return [
    {
      path,
      fill: color,
      stroke: darkenColor(colors.capCenter, 0.2),
      strokeWidth: 0.25,
      opacity: 0.9,
    },
  ];
}

function drawFibers({ surface, color, random }: MarkContext): Shape[] {
  return [
    { path: buildFibers(surface, 40, random), stroke: color, strokeWidth: 0.35, opacity: 0.55 },
  ];
}

function drawGrooves({ surface, color, random }: MarkContext): Shape[] {
  const path = sampleRange(32, (u) =>
    buildCurve(sampleColumn(sliceSurface(surface, random(0.66, 0.78), 1), u, 4)),
  ).join('');
  return [{ path, stroke: color, strokeWidth: 0.35, opacity: 0.6 }];
}

function drawZones({ surface, color, random }: MarkContext): Shape[] {
  const path = [0.24, 0.44, 0.63, 0.81]
    .map((v) =>
      buildOutline(sampleRow(surface, v), sampleRow(surface, v + random(0.05, 0.12)).reverse()),
    )
    .join('');
  return [{ path, fill: color, opacity: 0.68 }];
}

function drawWool(context: MarkContext): Shape[] {
  const { surface, colors, random } = context;
  const path = [...sampleRow(surface, 0.86, 44), ...sampleRow(surface, 0.99, 70)]
    .map((point) => buildSpike(point, translatePoint(point, random(-2, 2), random(2, 4.5)), 0.5))
    .join('');
  return [
    ...drawZones(context),
    { path, fill: lightenColor(colors.cap, 0.65), stroke: colors.capCenter, strokeWidth: 0.2 },
  ];
}

function drawCracks({ surface, color, random }: MarkContext): Shape[] {
  const cells = createCells(surface, { columnCount: 12, rowCount: 8, coverage: 0.74 }, random);
  return [{ path: cells.map(buildPolygon).join(''), fill: color, opacity: 0.8 }];
}

function drawPits({ surface, colors, random }: MarkContext): Shape[] {
  const columnCount = Math.ceil(measureDistance(surface(0, 0.7), surface(1, 0.7)) / 12) + 2;
  const cells = createCells(
    sliceSurface(surface, 0.08, 1),
    { columnCount, rowCount: 7, coverage: 0.84 },
    random,
  );
  const shadows = cells.map((cell) => buildLoop([cell[4], cell[5], cell[0], cell[1]]));
  return [
    {
      path: cells.map(buildLoop).join(''),
      fill: colors.capCenter,
      stroke: darkenColor(colors.capCenter, 0.5),
      strokeWidth: 0.3,
    },
    { path: shadows.join(''), fill: darkenColor(colors.capCenter, 0.6), opacity: 0.55 },
  ];
}

function drawWrinkles({ surface, color, random }: MarkContext): Shape[] {
  const span = sliceSurface(surface, 0.18, 0.96);
  const path = sampleRange(9, (u) =>
    buildCurve(
      sampleColumn(span, 0.1 + 0.8 * u, 11).map((point) => jitterPoint(point, 1.9, random)),
    ),
  ).join('');
  return [{ path, stroke: color, strokeWidth: 1.1, opacity: 0.7 }];
}

const MARK_RENDERERS: Record<DrawingTraits['capSurface'], (context: MarkContext) => Shape[]> = {
  smooth: drawSheen,
  slimy: drawSlime,
  warty: (context) => drawSpots(context, 6, 1.6),
  patchy: (context) => drawSpots(context, 8, 3.1),
  scaly: (context) => drawScales(context, 4.4, 1.8),
  shaggy: (context) => drawScales(context, 6.4, 3.8),
  fibrous: drawFibers,
  grooved: drawGrooves,
  zoned: drawZones,
  woolly: drawWool,
  cracked: drawCracks,
  pitted: drawPits,
  wrinkled: drawWrinkles,
};

export function drawCapMarks(traits: DrawingTraits, surface: Surface, random: Random): Shape[] {
  const { colors } = traits;
  const color = colors.capMarks ?? darkenColor(colors.capCenter, 0.35);
  return MARK_RENDERERS[traits.capSurface]({ surface, color, colors, random });
}
