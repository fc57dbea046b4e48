/** A sum of sevenths and thirds that is exactly n.5 must round up despite floating-point error. */
const HALF_TOLERANCE = 1e-9;

/** Removes binary floating-point error, so that a sum of exactly 20 mm is not 19.999999999999996. */
function roundFloatError(value: number): number {
  return Math.round(value * 1e12) / 1e12;
}

export function computeSum(values: number[]): number {
  return roundFloatError(values.reduce((sum, value) => sum + value, 0));
}

export function computeMean(values: number[]): number {
  return roundFloatError(computeSum(values) / values.length);
}

/** Rounds `values` to integers that add up to their rounded sum. Ties go to the lower index. */
export function roundByLargestRemainder(values: number[]): number[] {
  const integers = values.map(Math.floor);
  const shortfall = Math.round(computeSum(values) + HALF_TOLERANCE) - computeSum(integers);
  const remainders = values
    .map((value, index) => ({ index, remainder: roundFloatError(value - integers[index]) }))
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const { index } of remainders.slice(0, shortfall)) integers[index] += 1;
  return integers;
}
