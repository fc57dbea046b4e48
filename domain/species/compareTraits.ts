import type { Species } from './types';

/**
 * Only traits that are stable in the field are compared. Variants that weather or age can turn into
 * each other are merged, so that they are never presented as a way to tell two species apart.
 */
const TRAIT_READERS = {
  underside: ({ underside }: Species) => `underside.${underside}` as const,
  ring: ({ drawing }: Species) => (drawing.ring === 'none' ? 'ring.absent' : 'ring.present'),
  volva: ({ drawing }: Species) => `volva.${drawing.volva}` as const,
  stemSurface: ({ drawing: { stemSurface } }: Species) =>
    `stemSurface.${stemSurface === 'fibrous' ? 'smooth' : stemSurface}` as const,
};

type Trait = keyof typeof TRAIT_READERS;
type TraitValue = ReturnType<(typeof TRAIT_READERS)[Trait]>;

interface TraitComparison {
  trait: Trait;
  firstValue: TraitValue;
  secondValue: TraitValue;
}

function isComparable(trait: Trait, { drawing }: Species): boolean {
  // Outside the boletes the stem pattern varies: a death cap's bands can be absent.
  if (trait === 'stemSurface') return drawing.form === 'bolete';
  // A ring zone wears away, and the veil of a ringless webcap can leave a similar mark.
  if (trait === 'ring') return drawing.ring !== 'zone';
  return true;
}

export function findDifferingTraits(first: Species, second: Species): TraitComparison[] {
  return (Object.keys(TRAIT_READERS) as Trait[])
    .filter((trait) => isComparable(trait, first) && isComparable(trait, second))
    .map<TraitComparison>((trait) => ({
      trait,
      firstValue: TRAIT_READERS[trait](first),
      secondValue: TRAIT_READERS[trait](second),
    }))
    .filter(({ firstValue, secondValue }) => firstValue !== secondValue);
}
