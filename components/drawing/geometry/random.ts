import type { Random } from '../types';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A Lehmer generator, so that a `seed` produces the same drawing on every device. */
export function createRandom(seed: string): Random {
  let state = 1;
  for (const character of seed) {
    state = 1 + ((state * 131 + character.charCodeAt(0)) % (MODULUS - 1));
  }
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (max - min) * (state / MODULUS);
  };
}

/** Returns an irregular function of an angle, with period 2π and range [-1, 1]. */
export function createWave(random: Random, frequency: number): (angle: number) => number {
  const firstPhase = random(0, 2 * Math.PI);
  const secondPhase = random(0, 2 * Math.PI);
  return (angle) =>
    0.65 * Math.sin(frequency * angle + firstPhase) +
    0.35 * Math.sin((2 * frequency - 1) * angle + secondPhase);
}
