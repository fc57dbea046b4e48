import type { DrawingTraits } from '@/domain/species/drawingTraits';

import { createLayer } from '../paint';
import { createDome, drawDome, type DomeProfile } from '../parts/cap';
import { createStem, drawStem } from '../parts/stem';
import type { FormRenderer, Random, Shape } from '../types';

interface Head {
  profile: DomeProfile;
  radius: number;
}

const TOTAL_HEIGHT = 88;
const OVOID_HEAD: Head = {
  radius: 22,
  profile: { radii: [0, 0.52, 0.82, 0.98, 0.95, 0.52], heights: [2.5, 2.3, 1.8, 1.15, 0.5, 0] },
};
const CONICAL_HEAD: Head = {
  radius: 19,
  profile: { radii: [0, 0.34, 0.62, 0.87, 1, 0.7], heights: [3.2, 2.85, 2.15, 1.4, 0.6, 0] },
};
const BELL_HEAD: Head = {
  radius: 16,
  profile: { radii: [0, 0.5, 0.8, 0.94, 1, 0.98], heights: [2, 1.88, 1.5, 1, 0.5, 0] },
};
const HEADS: Partial<Record<DrawingTraits['capShape'], Head>> = {
  conical: CONICAL_HEAD,
  bell: BELL_HEAD,
};

function drawSpecimen(traits: DrawingTraits, scale: number, random: Random): Shape[] {
  const { profile, radius } = HEADS[traits.capShape] ?? OVOID_HEAD;
  const stemHeight = scale * (TOTAL_HEIGHT - radius * profile.heights[0]);
  const stem = createStem(
    traits,
    { height: stemHeight + 2, halfWidth: 0.44 * radius * scale },
    random,
  );
  const head = createDome(
    { profile, radius: radius * scale, marginY: -stemHeight, pitch: 0.2 },
    random,
  );
  return [...drawStem(traits, stem, random), ...drawDome(traits, head, random)];
}

export const drawMorel: FormRenderer = (traits, random) => [
  createLayer(drawSpecimen(traits, 1, random), { x: -13, rotation: -5 }),
  createLayer(drawSpecimen(traits, 0.62, random), { x: 22, y: 3, rotation: 12 }),
];
