import { drawSpecimenGroup } from '../parts/specimenGroup';
import { drawPores } from '../parts/underside';
import type { FormRenderer } from '../types';

export const drawBolete: FormRenderer = (traits, random) =>
  drawSpecimenGroup(traits, { waviness: 0.02, drawTexture: drawPores }, random);
