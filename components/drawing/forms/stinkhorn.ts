import { buildLoop, buildSpot } from '../geometry/paths';
import { createDisc, sampleRow } from '../geometry/surfaces';
import { createLayer, OUTLINE, paintBody } from '../paint';
import { createDome, drawDome } from '../parts/cap';
import { createStem, drawStem } from '../parts/stem';
import { drawVolva } from '../parts/veil';
import type { FormRenderer } from '../types';

const HEAD_PROFILE = {
  radii: [0.2, 0.5, 0.76, 0.94, 1, 0.95],
  heights: [2.2, 1.95, 1.5, 1, 0.5, 0],
};

export const drawStinkhorn: FormRenderer = (traits, random) => {
  const { colors } = traits;
  const stem = createStem(traits, { height: 66, halfWidth: 7 }, random);
  const head = createDome({ profile: HEAD_PROFILE, radius: 12, marginY: -64, pitch: 0.2 }, random);
  const apicalDisc = {
    path: buildSpot(head(0.5, 0), 3.4, 1.5, random),
    fill: colors.stem,
    ...OUTLINE,
  };
  const mature = [
    ...drawStem(traits, stem, random),
    ...drawVolva(traits, stem, random),
    ...drawDome(traits, head, random),
    apicalDisc,
  ];
  const egg = createDisc(
    { center: [0, -13], radiusX: 13, radiusY: 15, lobeCount: 2, lobeDepth: 0.04 },
    random,
  );
  return [
    createLayer(mature, { x: -10, rotation: -6 }),
    createLayer(paintBody(buildLoop(sampleRow(egg, 1)), colors.volva ?? colors.stem), {
      x: 23,
      y: 2,
      rotation: 8,
    }),
  ];
};
