import { darkenColor } from '../paint';
import { buildFibers } from '../parts/capMarks';
import { drawSpecimenGroup } from '../parts/specimenGroup';
import type { TextureRenderer } from '../parts/underside';
import type { FormRenderer } from '../types';

const drawVeins: TextureRenderer = (surface, color, random) => ({
  path: buildFibers(surface, 9, random),
  stroke: darkenColor(color, 0.4),
  strokeWidth: 0.5,
  opacity: 0.35,
});

export const drawTrumpet: FormRenderer = (traits, random) =>
  drawSpecimenGroup(traits, { waviness: 0.1, drawTexture: drawVeins }, random);
