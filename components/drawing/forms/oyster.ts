import { translatePoint } from '../geometry/points';
import { createLayer } from '../paint';
import { createDome, DOME_PROFILES, drawDome } from '../parts/cap';
import { drawConicalUnderside, drawGills } from '../parts/underside';
import { drawTrunk } from '../scenery/wood';
import type { FormRenderer, Point } from '../types';

// Ordered from the top, so that each cap overlaps the gills of the one above it.
const CAPS = [
  { x: 12, y: -78, radius: 28, rotation: 5 },
  { x: -29, y: -57, radius: 22, rotation: 10, mirrored: true },
  { x: 20, y: -47, radius: 32, rotation: 9 },
  { x: -20, y: -25, radius: 18, rotation: 7, mirrored: true },
];

export const drawOyster: FormRenderer = (traits, random) => [
  drawTrunk(-6, random),
  ...CAPS.map(({ radius, ...placement }) => {
    const cap = createDome(
      { profile: DOME_PROFILES.flat, radius, marginY: 0, pitch: 0.08 },
      random,
    );
    const attachment: Point = [-0.6 * radius, 0.8 * radius];
    const underside = {
      getMarginPoint: (u: number) => cap(u, 1),
      getStemPoint: (u: number) =>
        translatePoint(attachment, 0.24 * radius * (u - 0.5), 0.1 * radius * Math.sin(2.2 * u)),
      drawTexture: drawGills,
    };
    return createLayer(
      [...drawConicalUnderside(traits, underside, random), ...drawDome(traits, cap, random)],
      placement,
    );
  }),
];
