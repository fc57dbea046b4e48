import { drawShelves } from '../parts/shelves';
import { drawPores } from '../parts/underside';
import { drawTrunk } from '../scenery/wood';
import type { FormRenderer } from '../types';

const THIN_SHELF = { thickness: 0.5, marginWidth: 1.5, drawTexture: drawPores };
const THICK_SHELF = { thickness: 0.75, marginWidth: 0.4, drawTexture: drawPores };

export const drawBracket: FormRenderer = (traits, random) => [
  drawTrunk(random),
  ...drawShelves(traits, traits.clustered ? THIN_SHELF : THICK_SHELF, random),
];
