import type { DrawingTraits } from '@/domain/species/drawingTraits';

import { buildCurve, buildOutline, buildSpot } from '../geometry/paths';
import { interpolatePoint, jitterPoint, measureDistance, translatePoint } from '../geometry/points';
import { createWave } from '../geometry/random';
import { buildSurfaceOutline, sampleRow } from '../geometry/surfaces';
import { createGradient, darkenColor, INK, lightenColor, OUTLINE } from '../paint';
import type { Point, Random, Shape, Surface } from '../types';
import { buildFibers } from './capMarks';

const VOLVA_COLOR = '#FAF6EA';

interface CollarOptions {
  /** Attachment position along the stem. */
  stemV: number;
  length: number;
  flare: number;
}

function createCollar(
  stem: Surface,
  { stemV, length, flare }: CollarOptions,
  random: Random,
): Surface {
  const getWave = createWave(random, 3);
  return (u, v) =>
    translatePoint(
      stem(u, stemV),
      (2 * u - 1) * (0.3 + flare * v ** 1.6),
      v * length * (1 + 0.14 * getWave(Math.PI * u)),
    );
}

function paintVeil(path: string, color: string): Shape {
  const fill = createGradient('horizontal', color, darkenColor(color, 0.18), [0.45, 1]);
  return { path, fill, ...OUTLINE };
}

export function drawRing(traits: DrawingTraits, stem: Surface, random: Random): Shape[] {
  const color = lightenColor(traits.colors.stem, 0.3);
  switch (traits.ring) {
    case 'skirt': {
      const skirt = createCollar(stem, { stemV: 0.22, length: 9, flare: 3.4 }, random);
      return [
        paintVeil(buildSurfaceOutline(skirt), color),
        { path: buildFibers(skirt, 6, random), stroke: INK, strokeWidth: 0.25, opacity: 0.4 },
      ];
    }
    case 'band': {
      const band = createCollar(stem, { stemV: 0.3, length: 3.4, flare: 2.4 }, random);
      return [paintVeil(buildSurfaceOutline(band), color)];
    }
    case 'zone': {
      const path = buildCurve(
        sampleRow(stem, 0.32, 9)
          .slice(1, -1)
          .map((point) => jitterPoint(point, 0.5, random)),
      );
      return [
        { path, stroke: traits.colors.stemMarks ?? darkenColor(color, 0.35), strokeWidth: 1.5 },
      ];
    }
    case 'none':
      return [];
  }
}

/** A torn, two-lobed sac around the stem base. */
function buildSac(stem: Surface, random: Random): string {
  const base = interpolatePoint(stem(0, 1), stem(1, 1), 0.5);
  const halfWidth = measureDistance(stem(0, 0.9), stem(1, 0.9)) / 2 + 3.2;
  const height = 0.2 * measureDistance(stem(0.5, 0), base) + 5;
  const getPoint = (x: number, y: number): Point =>
    jitterPoint(translatePoint(base, 0.8 + x * halfWidth, -y * height), 0.4, random);
  const leftTip = getPoint(-0.88, 1.12);
  const notch = getPoint(0.25, 0.62);
  const rightTip = getPoint(0.95, 0.86);
  return buildOutline(
    [
      leftTip,
      getPoint(-0.88, 0.75),
      getPoint(-1.2, 0.3),
      getPoint(-0.7, -0.22),
      getPoint(0.7, -0.22),
      getPoint(1.2, 0.3),
      getPoint(0.92, 0.7),
      rightTip,
    ],
    [rightTip, getPoint(0.55, 1.02), notch],
    [notch, getPoint(0, 0.95), getPoint(-0.35, 0.92), getPoint(-0.6, 1.18), leftTip],
  );
}

export function drawVolva(traits: DrawingTraits, stem: Surface, random: Random): Shape[] {
  const color = traits.colors.volva ?? VOLVA_COLOR;
  switch (traits.volva) {
    case 'sac':
      return [paintVeil(buildSac(stem, random), color)];
    case 'rim': {
      const rim = createCollar(stem, { stemV: 0.88, length: -3, flare: 0.4 }, random);
      return [paintVeil(buildSurfaceOutline(rim), color)];
    }
    case 'belts': {
      const path = [0.8, 0.86, 0.92]
        .flatMap((v) => sampleRow(stem, v, 6))
        .map((point) => buildSpot(point, 1.4, 0.95, random))
        .join('');
      return [{ path, fill: color, stroke: INK, strokeWidth: 0.3 }];
    }
    case 'none':
      return [];
  }
}
