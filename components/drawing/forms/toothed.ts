import { buildSpike } from '../geometry/paths';
import { translatePoint } from '../geometry/points';
import { scatterPoints } from '../geometry/surfaces';
import { darkenColor, lightenColor } from '../paint';
import { drawSpecimenGroup } from '../parts/specimenGroup';
import type { TextureRenderer } from '../parts/underside';
import type { FormRenderer } from '../types';

const drawTeeth: TextureRenderer = (surface, color, random) => ({
  path: scatterPoints(surface, 3.2, random)
    .map((point) => buildSpike(point, translatePoint(point, 0, random(3.4, 5.4)), 0.85))
    .join(''),
  fill: lightenColor(color, 0.3),
  stroke: darkenColor(color, 0.65),
  strokeWidth: 0.3,
});

export const drawToothed: FormRenderer = (traits, random) =>
  drawSpecimenGroup(traits, { waviness: 0.06, drawTexture: drawTeeth }, random);
