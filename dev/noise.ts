/** Deterministic pseudo-random value in [0, 1) for a list of integers. */
export function hashIntegers(...integers: number[]): number {
  let hash = 0x9e3779b9;
  for (const integer of integers) {
    hash = Math.imul(hash ^ integer, 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    hash ^= hash >>> 16;
  }
  return (hash >>> 0) / 2 ** 32;
}

/** Smooth three-dimensional value noise in [0, 1), with one lattice point per unit. */
export function sampleNoise(seed: number, x: number, y: number, z: number): number {
  return interpolateLattice(x, (xIndex) =>
    interpolateLattice(y, (yIndex) =>
      interpolateLattice(z, (zIndex) => hashIntegers(seed, xIndex, yIndex, zIndex)),
    ),
  );
}

function interpolateLattice(position: number, getValue: (index: number) => number): number {
  const index = Math.floor(position);
  const fraction = position - index;
  const weight = fraction * fraction * (3 - 2 * fraction);
  return getValue(index) * (1 - weight) + getValue(index + 1) * weight;
}
