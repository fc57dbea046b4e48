import type { DrawingTraits } from '@/domain/species/drawingTraits';

import {
  buildCurve,
  buildLoop,
  buildOutline,
  buildPolyline,
  buildSpike,
  buildSpot,
} from '../geometry/paths';
import {
  advancePoint,
  createArray,
  interpolatePoint,
  sampleRange,
  translatePoint,
} from '../geometry/points';
import { createDisc, sampleRow } from '../geometry/surfaces';
import { darkenColor } from '../paint';
import type { Gradient, Layer, Point, Random, Shape } from '../types';

type Substrate = DrawingTraits['substrate'];

const FOLIAGE = '#7F9455';
const LIGHT_FOLIAGE = '#A5B268';
const GROUND_COLORS: Record<Substrate, string> = {
  leaves: '#96703E',
  moss: '#6E7C3E',
  grass: '#7C9048',
  soil: '#7A5C3E',
  wood: '#77743F',
};

function buildLeaf(base: Point, heading: number, length: number, halfWidth: number): string {
  const tip = advancePoint(base, heading, length);
  const widest = interpolatePoint(base, tip, 0.4);
  const getControl = (side: number) =>
    advancePoint(widest, heading + Math.PI / 2, 2 * side * halfWidth);
  return buildOutline([base, getControl(-1), tip], [tip, getControl(1), base]);
}

/** `curvature` is the total change of heading in radians. */
function buildFern(base: Point, length: number, curvature: number): string {
  const getRachisPoint = (fraction: number) =>
    advancePoint(base, (curvature * fraction) / 2, length * fraction);
  const pinnae = sampleRange(13, (fraction) => {
    const position = 0.2 + 0.8 * fraction;
    const pinnaLength = length * (0.22 - 0.18 * fraction);
    return [-1.15, 1.15]
      .map((angle) =>
        buildLeaf(
          getRachisPoint(position),
          curvature * position + angle,
          pinnaLength,
          0.13 * pinnaLength,
        ),
      )
      .join('');
  });
  const rachis = sampleRange(7, getRachisPoint);
  return (
    pinnae.join('') +
    buildOutline(rachis, rachis.map((point) => translatePoint(point, 0.7, 0)).reverse())
  );
}

function buildTuft(base: Point, height: number, bladeCount: number, random: Random): string {
  return sampleRange(bladeCount, (fraction) => {
    const root = translatePoint(base, 6 * (fraction - 0.5), random(-0.6, 0.6));
    const tip = advancePoint(
      root,
      1.3 * (fraction - 0.5) + random(-0.2, 0.2),
      height * random(0.55, 1.1),
    );
    return buildSpike(root, tip, 0.5);
  }).join('');
}

function createWash(color: string, opacity: number): Gradient {
  return {
    direction: 'radial',
    stops: [
      { offset: 0.25, color, opacity },
      { offset: 1, color, opacity: 0 },
    ],
  };
}

/** The plants stand outside the view box, so only a wide frame shows them. */
export function drawBackground(substrate: Substrate, random: Random): Layer {
  const ground = createDisc(
    { center: [0, 3], radiusX: 125, radiusY: 13, lobeCount: 3, lobeDepth: 0 },
    random,
  );
  const plants = [-1, 1].flatMap((side) =>
    substrate === 'grass'
      ? [
          buildTuft([side * random(70, 76), 3], 44, 7, random),
          buildTuft([side * 94, 3], 28, 6, random),
        ]
      : [
          buildFern([side * 70, 3], random(58, 76), side * random(0.4, 0.8)),
          buildFern([side * 76, 3], random(34, 42), side * 1.7),
        ],
  );
  return {
    shapes: [
      { path: plants.join(''), fill: FOLIAGE, opacity: 0.36 },
      { path: buildLoop(sampleRow(ground, 1)), fill: createWash(GROUND_COLORS[substrate], 0.62) },
    ],
  };
}

function paintLitter(paths: string[], color: string): Shape {
  return { path: paths.join(''), fill: color, stroke: darkenColor(color, 0.5), strokeWidth: 0.25 };
}

function buildFallenLeaf(base: Point, random: Random): string {
  const heading = Math.sign(random(-1, 1)) * random(1.15, 1.75);
  const length = random(10, 14);
  const midrib = [-2.5, 0, 0.85 * length].map((distance) => advancePoint(base, heading, distance));
  return buildLeaf(base, heading, length, 2.6) + buildCurve(midrib);
}

/** Litter stays low, so that it does not hide a volva or a bulb. */
export function drawForeground(substrate: Substrate, random: Random): Layer {
  const scatterLitter = (count: number, buildItem: (point: Point) => string) =>
    createArray(count, (index) =>
      buildItem([-62 + (124 * (index + random(0.15, 0.85))) / count, random(4, 9)]),
    );
  const scatterTufts = (count: number, height: number) =>
    scatterLitter(count, (point) => buildTuft(point, height, 6, random));
  const scatterLeaves = (count: number) =>
    scatterLitter(count, (point) => buildFallenLeaf(point, random));

  switch (substrate) {
    case 'leaves':
      return {
        shapes: [
          paintLitter(scatterTufts(3, 6), FOLIAGE),
          paintLitter(scatterLeaves(4), '#B4783E'),
          paintLitter(scatterLeaves(3), '#D2A656'),
        ],
      };
    case 'moss': {
      const needles = scatterLitter(14, (point) =>
        buildPolyline([point, advancePoint(point, random(1.1, 2), 7)]),
      );
      return {
        shapes: [
          paintLitter(needles, '#B4783E'),
          paintLitter(scatterTufts(9, 5.5), FOLIAGE),
          paintLitter(scatterTufts(8, 4), LIGHT_FOLIAGE),
        ],
      };
    }
    case 'grass':
      return {
        shapes: [
          paintLitter(scatterTufts(5, 16), FOLIAGE),
          paintLitter(scatterTufts(6, 10), LIGHT_FOLIAGE),
        ],
      };
    case 'soil': {
      const pebbles = scatterLitter(15, (point) =>
        buildSpot(point, random(0.8, 2.8), random(0.7, 1.4), random),
      );
      return {
        shapes: [paintLitter(pebbles, '#B39B78'), paintLitter(scatterTufts(2, 7), FOLIAGE)],
      };
    }
    case 'wood':
      return { shapes: [paintLitter(scatterTufts(8, 5.5), FOLIAGE)] };
  }
}
