import fc from 'fast-check';

import { FOREST_TYPES } from '@/domain/forests/types';
import { createConditions, createRequirements } from '@/test/support/weatherFactory';

import { computeScore, getBand } from '../score';

const PROPERTY_OPTIONS = { seed: 20261007, numRuns: 500 };

function scoreConditions(overrides, requirementOverrides = {}) {
  return computeScore(
    createRequirements(requirementOverrides),
    'coniferous',
    createConditions(overrides),
  );
}

describe('computeScore', () => {
  test.each([
    [0, 0],
    [8, 14],
    [20, 35],
    [25, 35],
  ])('%d mm of the required 20 mm scores %d', (rainMm, expected) => {
    expect(scoreConditions({ rainMm }).rainPts).toBe(expected);
  });

  test('a species that needs no rain gets full rain points', () => {
    expect(scoreConditions({ rainMm: 0 }, { minRainMm: 0 }).rainPts).toBe(35);
  });

  test.each([
    [10, 25],
    [16, 25],
    [9, 20],
    [18.4, 13],
    [-5, 0],
  ])('%d °C against 10-16 °C scores %d', (meanTempC, expected) => {
    expect(scoreConditions({ meanTempC }).tempPts).toBe(expected);
  });

  test.each([
    [80, 20],
    [77, 14],
    [40, 0],
  ])('humidity %d against a minimum of 80 scores %d', (meanHumidityPct, expected) => {
    expect(scoreConditions({ meanHumidityPct }).humidityPts).toBe(expected);
  });

  test.each([
    ['coniferous', ['coniferous'], 20],
    ['mixed', ['mixed'], 20],
    ['mixed', ['deciduous'], 10],
    ['deciduous', ['coniferous'], 0],
    ['deciduous', ['mixed'], 0],
    [null, ['coniferous'], 10],
  ])('forest type %s against %j scores %d', (forestType, forestTypes, expected) => {
    const score = computeScore(createRequirements({ forestTypes }), forestType, createConditions());
    expect(score.forestPts).toBe(expected);
  });

  test('every part is 0 out of season', () => {
    expect(scoreConditions({ inSeason: false })).toEqual({
      total: 0,
      rainPts: 0,
      tempPts: 0,
      humidityPts: 0,
      forestPts: 0,
      inSeason: false,
      band: 'poor',
    });
  });

  test('the total rounds the sum of the unrounded parts', () => {
    // 17.5 + 24.5 + 19.5 + 20 = 81.5; the rounded parts would add up to 83.
    expect(scoreConditions({ rainMm: 10, meanTempC: 9.9, meanHumidityPct: 79.75 }).total).toBe(82);
  });

  test('the band follows the rounded total', () => {
    // 7 + 22.5 + 20 + 20 = 69.5
    expect(scoreConditions({ rainMm: 4, meanTempC: 9.5 })).toMatchObject({
      total: 70,
      band: 'favourable',
    });
  });
});

test.each([
  [39, 'poor'],
  [40, 'fair'],
  [69, 'fair'],
  [70, 'favourable'],
])('getBand(%d) is %s', (total, expected) => {
  expect(getBand(total)).toBe(expected);
});

describe('computeScore properties', () => {
  const inputs = fc.record({
    minRainMm: fc.integer({ min: 1, max: 100 }),
    rainTenths: fc.integer({ min: 0, max: 1200 }),
    temperatureSumTenths: fc.integer({ min: 200, max: 1600 }),
    humiditySum: fc.integer({ min: 190, max: 300 }),
    forestType: fc.constantFrom(...FOREST_TYPES, null),
  });

  function scoreInput(input) {
    const conditions = createConditions({
      rainMm: input.rainTenths / 10,
      meanTempC: input.temperatureSumTenths / 70,
      meanHumidityPct: input.humiditySum / 3,
    });
    return computeScore(
      createRequirements({ minRainMm: input.minRainMm }),
      input.forestType,
      conditions,
    );
  }

  function listParts({ rainPts, tempPts, humidityPts, forestPts }) {
    return [rainPts, tempPts, humidityPts, forestPts];
  }

  /** The four parts as integer numerators over one denominator, free of floating-point error. */
  function computeExactParts({
    minRainMm,
    rainTenths,
    temperatureSumTenths,
    humiditySum,
    forestType,
  }) {
    const denominator = 42 * minRainMm;
    const temperatureDeficit = Math.max(0, 700 - temperatureSumTenths, temperatureSumTenths - 1120);
    const numerators = [
      147 * Math.min(rainTenths, 10 * minRainMm),
      3 * minRainMm * Math.max(0, 350 - temperatureDeficit),
      14 * minRainMm * Math.max(0, 60 - 2 * Math.max(0, 240 - humiditySum)),
      denominator * ({ coniferous: 20, deciduous: 0 }[forestType] ?? 10),
    ];
    return { numerators, denominator };
  }

  test('the total equals the total in exact arithmetic', () => {
    const property = fc.property(inputs, (input) => {
      const { numerators, denominator } = computeExactParts(input);
      const numerator = numerators.reduce((sum, value) => sum + value);
      return (
        scoreInput(input).total === Math.floor((2 * numerator + denominator) / (2 * denominator))
      );
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 10_000 });
  });

  test('each part is its exact value rounded up or down', () => {
    const property = fc.property(inputs, (input) => {
      const { numerators, denominator } = computeExactParts(input);
      listParts(scoreInput(input)).forEach((points, index) => {
        const exactPoints = numerators[index] / denominator;
        expect([Math.floor(exactPoints), Math.ceil(exactPoints)]).toContain(points);
      });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('the parts add up to the total', () => {
    const property = fc.property(inputs, (input) => {
      const score = scoreInput(input);
      expect(listParts(score).reduce((sum, value) => sum + value)).toBe(score.total);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('more rain never lowers the total', () => {
    const property = fc.property(inputs, fc.nat(500), (input, extraTenths) => {
      const wetterInput = { ...input, rainTenths: input.rainTenths + extraTenths };
      expect(scoreInput(wetterInput).total).toBeGreaterThanOrEqual(scoreInput(input).total);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
