import type { Firestore } from 'firebase-admin/firestore';

import { hashIntegers } from '@/dev/noise';
import { computeDistanceKm } from '@/domain/geo/coordinates';
import { importForests } from '@/scripts/forests/importForests';

import { createWoodFeature, generateWoods, type GeneratedWood } from './generateWoods';
import { SAMPLE_CLEARING, SAMPLE_ORIGIN, SAMPLE_REGION_NAME } from './sampleArea';

const CLEARING_RADIUS_KM = 6;
const NAMED_FRACTION = 0.6;
const PRIVATE_WOOD_INTERVAL = 23;
// The lengths are coprime, so consecutive seeds go through every combination.
const NAME_PREFIXES =
  'Badger Brook Fern Fox Hart Heather Lark Mill Moss Owl Quarry Raven Ridge Spring Stone Thorn Wren'.split(
    ' ',
  );
const NAME_SUFFIXES = 'Wood Forest Copse Grove Hollow Chase Thicket'.split(' ');

export async function seedSampleForests(firestore: Firestore): Promise<void> {
  const features = [
    ...generateWoods({ center: SAMPLE_ORIGIN, woodCount: 900, squareKmPerWood: 11 }),
  ]
    .filter((wood) => computeDistanceKm(wood.center, SAMPLE_CLEARING) > CLEARING_RADIUS_KM)
    .map(addSampleAttributes)
    .map(createWoodFeature);
  await importForests(firestore, features, {
    regionName: SAMPLE_REGION_NAME,
    credit: 'Generated sample woods, not real forests',
  });
}

function addSampleAttributes(wood: GeneratedWood): GeneratedWood {
  const prefix = NAME_PREFIXES[wood.seed % NAME_PREFIXES.length];
  const suffix = NAME_SUFFIXES[wood.seed % NAME_SUFFIXES.length];
  return {
    ...wood,
    name: hashIntegers(wood.seed) < NAMED_FRACTION ? `Sample ${prefix} ${suffix}` : null,
    access: wood.seed % PRIVATE_WOOD_INTERVAL === 0 ? 'private' : undefined,
  };
}
