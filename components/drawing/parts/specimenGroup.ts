import type { DrawingTraits } from '@/domain/species/drawingTraits';

import { createLayer } from '../paint';
import { drawLog } from '../scenery/wood';
import type { Layer, Random } from '../types';
import { getDomeProfile } from './cap';
import { drawMatureSpecimen, drawYoungSpecimen, type SpecimenOptions } from './specimen';

type GroupStyle = Pick<SpecimenOptions, 'waviness' | 'drawTexture'>;

const MAX_CAP_HEIGHT = { ovoid: 48, other: 34 };

const PROPORTIONS: Record<DrawingTraits['stemLength'], { capRadius: number; height: number }> = {
  none: { capRadius: 37, height: 62 },
  short: { capRadius: 37, height: 74 },
  medium: { capRadius: 35, height: 84 },
  long: { capRadius: 29, height: 90 },
};

const STEM_HALF_WIDTHS: Record<DrawingTraits['stemWidth'], number> = {
  none: 2.4,
  thin: 2.4,
  slender: 4.4,
  medium: 6.8,
  stout: 10,
};

function measureSpecimen(traits: DrawingTraits, style: GroupStyle): SpecimenOptions {
  const proportions = PROPORTIONS[traits.stemLength];
  const capAspect = getDomeProfile(traits.capShape).heights[0];
  const maxCapHeight = traits.capShape === 'ovoid' ? MAX_CAP_HEIGHT.ovoid : MAX_CAP_HEIGHT.other;
  const capRadius = Math.min(proportions.capRadius, maxCapHeight / capAspect);
  const stemHeight = proportions.height - capAspect * capRadius;
  return { ...style, capRadius, stemHeight, stemHalfWidth: STEM_HALF_WIDTHS[traits.stemWidth] };
}

function scaleSpecimen(
  options: SpecimenOptions,
  capScale: number,
  stemScale: number,
): SpecimenOptions {
  return {
    ...options,
    capRadius: options.capRadius * capScale,
    stemHeight: options.stemHeight * stemScale,
    // A stem reaches its full width earlier than the cap does.
    stemHalfWidth: options.stemHalfWidth * Math.sqrt(capScale),
  };
}

function drawPair(traits: DrawingTraits, specimen: SpecimenOptions, random: Random): Layer[] {
  const mirrored = random(0, 1) < 0.4;
  const side = mirrored ? -1 : 1;
  const young = scaleSpecimen(
    specimen,
    traits.capShape === 'ovoid' ? 0.62 : random(0.44, 0.52),
    random(0.42, 0.52),
  );
  return [
    createLayer(drawMatureSpecimen(traits, specimen, random), {
      x: -8 * side,
      rotation: random(-7, -1),
      mirrored,
    }),
    createLayer(drawYoungSpecimen(traits, young, random), {
      x: 27 * side,
      y: 3,
      rotation: random(7, 15),
      mirrored,
    }),
  ];
}

function drawCluster(traits: DrawingTraits, specimen: SpecimenOptions, random: Random): Layer[] {
  return [
    createLayer(drawMatureSpecimen(traits, scaleSpecimen(specimen, 0.86, 0.98), random), {
      x: -2,
      y: -4,
      rotation: -7,
    }),
    createLayer(drawMatureSpecimen(traits, scaleSpecimen(specimen, 0.68, 0.74), random), {
      x: 5,
      y: -3,
      rotation: -27,
      mirrored: true,
    }),
    createLayer(drawYoungSpecimen(traits, scaleSpecimen(specimen, 0.5, 0.56), random), {
      x: -8,
      y: -2,
      rotation: -32,
    }),
  ];
}

/** Specimens with a cap and a central stem: a cluster, or a mature one beside a young one. */
export function drawSpecimenGroup(
  traits: DrawingTraits,
  style: GroupStyle,
  random: Random,
): Layer[] {
  const drawGroup = traits.clustered ? drawCluster : drawPair;
  const specimens = drawGroup(traits, measureSpecimen(traits, style), random);
  return traits.substrate === 'wood' ? [drawLog(random), ...specimens] : specimens;
}
