import { createForecasts } from '@/test/support/forecastFactory';
import { createSavedForest, SATURDAY_WEATHER } from '@/test/support/savedForestFactory';

function getSpeciesForecast(saved, options?) {
  return createForecasts([saved], options)[0].speciesForecasts[0];
}

function listForestIds(savedForests) {
  return createForecasts(savedForests).map(({ forest }) => forest.id);
}

test('finds the best day of the week', () => {
  const { bestDay } = getSpeciesForecast(createSavedForest({ weather: SATURDAY_WEATHER }));
  expect(bestDay).toMatchObject({ date: '2026-10-10', score: { total: 100 } });
});

test('sorts forests by their best score, with those without weather last', () => {
  const savedForests = [
    createSavedForest({ id: 'no-weather', weather: null }),
    createSavedForest({ id: 'unmapped', forestType: null }),
    createSavedForest({ id: 'best' }),
  ];
  expect(listForestIds(savedForests)).toEqual(['best', 'unmapped', 'no-weather']);
});

test('breaks a tie by the earlier best day', () => {
  const savedForests = [
    createSavedForest({ id: 'saturday', weather: SATURDAY_WEATHER }),
    createSavedForest({ id: 'today' }),
  ];
  expect(listForestIds(savedForests)).toEqual(['today', 'saturday']);
});

test("puts a forest's best species first", () => {
  const saved = createSavedForest({ speciesIds: ['oak-bolete', 'boletus-edulis'] });
  expect(getSpeciesForecast(saved).species.id).toBe('boletus-edulis');
});

test("scores with the user's own forest type", () => {
  const saved = createSavedForest({ id: 'a', forestType: null });
  const { bestDay } = getSpeciesForecast(saved, { ownTypes: { a: 'coniferous' } });
  expect(bestDay.score.forestPts).toBe(20);
});

test("drops the days that have passed in the forest's time zone", () => {
  const { days } = getSpeciesForecast(createSavedForest(), { timestamp: '2026-10-11T22:30:00Z' });
  expect(days.map(({ date }) => date)).toEqual(['2026-10-12', '2026-10-13']);
});

test('keeps the scores of an expired week, without a best day', () => {
  const { days, bestDay } = getSpeciesForecast(createSavedForest(), {
    timestamp: '2026-10-25T10:00:00Z',
  });
  expect(days.map(({ score }) => score.total)).toEqual(Array(7).fill(100));
  expect(bestDay).toBeNull();
});

test('keeps a forest whose species has left the catalogue', () => {
  const savedForests = [
    createSavedForest({ id: 'a', speciesIds: ['removed'] }),
    createSavedForest({ id: 'b' }),
  ];
  expect(listForestIds(savedForests)).toEqual(['b', 'a']);
});
