import { drawShelves } from '../parts/shelves';
import { drawGills } from '../parts/underside';
import { drawTrunk } from '../scenery/wood';
import type { FormRenderer } from '../types';

export const drawOyster: FormRenderer = (traits, random) => [
  drawTrunk(random),
  ...drawShelves(traits, { thickness: 0.95, marginWidth: 0.4, drawTexture: drawGills }, random),
];
