import type { DrawingTraits } from '@/domain/species/drawingTraits';

import type { Random, Shape } from '../types';
import {
  createConcaveCap,
  createDome,
  DOME_PROFILES,
  drawConcaveCap,
  drawDome,
  getDomeProfile,
} from './cap';
import { createStem, drawStem } from './stem';
import { drawConicalUnderside, drawEllipticUnderside, type TextureRenderer } from './underside';
import { drawRing, drawVolva } from './veil';

export interface SpecimenOptions {
  capRadius: number;
  stemHeight: number;
  stemHalfWidth: number;
  /** Undulation of a concave cap's margin as a fraction of `capRadius`. */
  waviness: number;
  drawTexture: TextureRenderer;
}

/** Depth of a concave cap's underside as a fraction of the cap radius. */
function getUndersideDepth({ form, capShape, decurrent }: DrawingTraits): number {
  if (!decurrent) return 0.6;
  if (form === 'trumpet') return 1.7;
  return capShape === 'funnel' || form === 'chanterelle' ? 1.05 : 0.82;
}

function hasConcaveCap({ capShape }: DrawingTraits): boolean {
  return capShape === 'depressed' || capShape === 'funnel';
}

function drawStemWithVeil(traits: DrawingTraits, options: SpecimenOptions, random: Random) {
  const surface = createStem(
    traits,
    { height: options.stemHeight, halfWidth: options.stemHalfWidth },
    random,
  );
  const shapes = [drawStem, drawRing, drawVolva].flatMap((drawPart) =>
    drawPart(traits, surface, random),
  );
  return { surface, shapes };
}

function drawConcaveSpecimen(
  traits: DrawingTraits,
  options: SpecimenOptions,
  random: Random,
): Shape[] {
  const { capRadius, stemHeight, waviness, drawTexture } = options;
  const stem = drawStemWithVeil(traits, options, random);
  const cap = createConcaveCap({ radius: capRadius, marginY: -stemHeight, waviness }, random);
  const attachmentV = Math.min(0.7, (getUndersideDepth(traits) * capRadius) / stemHeight);
  const underside = drawConicalUnderside(
    traits,
    {
      getMarginPoint: (u) => cap(u / 2, 0.9),
      getStemPoint: (u) => stem.surface(u, attachmentV),
      drawTexture,
    },
    random,
  );
  return [...stem.shapes, ...underside, ...drawConcaveCap(traits, cap, random)];
}

function drawDomedSpecimen(
  traits: DrawingTraits,
  options: SpecimenOptions,
  random: Random,
): Shape[] {
  const { capRadius, stemHeight, drawTexture } = options;
  const stem = drawStemWithVeil(traits, options, random);
  const profile = getDomeProfile(traits.capShape);
  const cap = createDome(
    { profile, radius: capRadius, marginY: -stemHeight, pitch: traits.decurrent ? 0.06 : -0.06 },
    random,
  );
  const attachmentV = traits.decurrent ? (0.5 * capRadius) / stemHeight : 0;
  const underside = {
    getMarginPoint: (u: number) => cap(u, 1),
    getStemPoint: (u: number) => stem.surface(u, attachmentV),
    drawTexture,
  };
  const belowCap = traits.decurrent
    ? [...stem.shapes, ...drawConicalUnderside(traits, underside, random)]
    : [...drawEllipticUnderside(traits, underside, random), ...stem.shapes];
  return [...belowCap, ...drawDome(traits, cap, random)];
}

export function drawMatureSpecimen(
  traits: DrawingTraits,
  options: SpecimenOptions,
  random: Random,
): Shape[] {
  const drawSpecimen = hasConcaveCap(traits) ? drawConcaveSpecimen : drawDomedSpecimen;
  return drawSpecimen(traits, options, random);
}

/** A young specimen seen from above. Its cap has not expanded, so no ring has formed. */
export function drawYoungSpecimen(
  traits: DrawingTraits,
  options: SpecimenOptions,
  random: Random,
): Shape[] {
  if (hasConcaveCap(traits)) return drawConcaveSpecimen(traits, options, random);
  const stem = drawStemWithVeil({ ...traits, ring: 'none' }, options, random);
  const matureProfile = getDomeProfile(traits.capShape);
  const { radii, heights } =
    matureProfile.heights[0] > 0.9 ? matureProfile : DOME_PROFILES.hemispherical;
  const profile = { radii, heights: heights.map((height) => 1.15 * height) };
  const cap = createDome(
    { profile, radius: options.capRadius, marginY: -options.stemHeight, pitch: 0.24 },
    random,
  );
  return [...stem.shapes, ...drawDome(traits, cap, random)];
}
