import { drawSpecimenGroup } from '../parts/specimenGroup';
import { drawGills } from '../parts/underside';
import type { FormRenderer } from '../types';

export const drawGilled: FormRenderer = (traits, random) =>
  drawSpecimenGroup(traits, { waviness: 0.025, drawTexture: drawGills }, random);
