import type { DrawingTraits } from '@/domain/species/drawingTraits';

import { drawBeard } from './forms/beard';
import { drawBolete } from './forms/bolete';
import { drawBracket } from './forms/bracket';
import { drawBrain } from './forms/brain';
import { drawCanker } from './forms/canker';
import { drawCauliflower } from './forms/cauliflower';
import { drawChanterelle } from './forms/chanterelle';
import { drawCoral } from './forms/coral';
import { drawCup } from './forms/cup';
import { drawEar } from './forms/ear';
import { drawGilled } from './forms/gilled';
import { drawMorel } from './forms/morel';
import { drawOyster } from './forms/oyster';
import { drawPuffball } from './forms/puffball';
import { drawRosette } from './forms/rosette';
import { drawStinkhorn } from './forms/stinkhorn';
import { drawToothed } from './forms/toothed';
import { drawTruffle } from './forms/truffle';
import { drawTrumpet } from './forms/trumpet';
import { createRandom } from './geometry/random';
import { drawBackground, drawForeground } from './scenery/ground';
import type { FormRenderer, Layer } from './types';

const FORM_RENDERERS: Record<DrawingTraits['form'], FormRenderer> = {
  gilled: drawGilled,
  bolete: drawBolete,
  chanterelle: drawChanterelle,
  trumpet: drawTrumpet,
  toothed: drawToothed,
  oyster: drawOyster,
  bracket: drawBracket,
  rosette: drawRosette,
  cauliflower: drawCauliflower,
  coral: drawCoral,
  beard: drawBeard,
  morel: drawMorel,
  brain: drawBrain,
  stinkhorn: drawStinkhorn,
  cup: drawCup,
  ear: drawEar,
  puffball: drawPuffball,
  truffle: drawTruffle,
  canker: drawCanker,
};

/** Returns the layers in paint order. Equal `traits` give equal layers. */
export function buildScene(traits: DrawingTraits): Layer[] {
  const { form, substrate, colors } = traits;
  const random = createRandom(colors.cap + colors.capCenter + colors.stem);
  return [
    drawBackground(substrate, random),
    ...FORM_RENDERERS[form](traits, random),
    drawForeground(substrate, random),
  ];
}
