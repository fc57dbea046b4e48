import type { DrawingTraits } from '@/domain/species/drawingTraits';

import { buildMeanders } from '../geometry/meanders';
import { buildLoop } from '../geometry/paths';
import { interpolateNumber, interpolateProfile } from '../geometry/points';
import { buildSurfaceOutline, createDisc, sampleRow } from '../geometry/surfaces';
import {
  createGradient,
  createLayer,
  darkenColor,
  lightenColor,
  OUTLINE,
  paintBody,
} from '../paint';
import { buildFibers } from '../parts/capMarks';
import { createStem, drawStem } from '../parts/stem';
import type { FormRenderer, Random, Shape, Surface } from '../types';

const SADDLE_TOP = [-78, -88, -79, -70, -77, -85, -75];
const SADDLE_BOTTOM = [-44, -37, -39, -34, -38, -36, -45];
const SADDLE_HALF_WIDTHS = [26, 27, 23, 27, 25];

function drawFoldedCap({ colors }: DrawingTraits, scale: number, random: Random): Shape[] {
  const cap = createDisc(
    {
      center: [0, -45 * scale],
      radiusX: 33 * scale,
      radiusY: 27 * scale,
      lobeCount: 4,
      lobeDepth: 0.11,
    },
    random,
  );
  const folds = buildMeanders(cap, 5.4, random);
  return [
    { path: buildLoop(sampleRow(cap, 0.97)), fill: darkenColor(colors.cap, 0.35), ...OUTLINE },
    { path: folds, stroke: colors.capCenter, strokeWidth: 5.8 },
    { path: folds, stroke: colors.cap, strokeWidth: 4.3 },
    { path: folds, stroke: lightenColor(colors.cap, 0.35), strokeWidth: 1.1, opacity: 0.5 },
  ];
}

function drawSaddleCap({ colors }: DrawingTraits, scale: number, random: Random): Shape[] {
  const cap: Surface = (u, v) => [
    scale * (2 * u - 1) * interpolateProfile(SADDLE_HALF_WIDTHS, v),
    scale *
      interpolateNumber(interpolateProfile(SADDLE_TOP, u), interpolateProfile(SADDLE_BOTTOM, u), v),
  ];
  return paintBody(
    buildSurfaceOutline(cap),
    createGradient('radial', colors.capCenter, colors.cap),
    [
      {
        path: buildMeanders(cap, 9, random),
        stroke: colors.capCenter,
        strokeWidth: 2.4,
        opacity: 0.3,
      },
      { path: buildFibers(cap, 3, random), ...OUTLINE, opacity: 0.6 },
    ],
  );
}

function drawSpecimen(traits: DrawingTraits, scale: number, random: Random): Shape[] {
  const isSaddle = traits.capShape === 'saddle';
  const stem = createStem(
    traits,
    { height: 44 * scale, halfWidth: (isSaddle ? 7.5 : 11) * scale },
    random,
  );
  const drawCap = isSaddle ? drawSaddleCap : drawFoldedCap;
  return [...drawStem(traits, stem, random), ...drawCap(traits, scale, random)];
}

export const drawBrain: FormRenderer = (traits, random) => [
  createLayer(drawSpecimen(traits, 1, random), { x: -13, rotation: -4 }),
  createLayer(drawSpecimen(traits, 0.5, random), { x: 29, y: 4, rotation: 10 }),
];
