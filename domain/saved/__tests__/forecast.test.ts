import { MAX_SAVED_FORESTS } from '@/domain/saved/savedForests';
import { yieldToEventLoop } from '@/domain/time/eventLoop';
import { createForecasts } from '@/test/support/forecastFactory';
import { createSavedForest, SATURDAY_WEATHER } from '@/test/support/savedForestFactory';

async function getSpeciesForecast(saved, options?) {
  const [forecast] = await createForecasts([saved], options);
  return forecast.speciesForecasts[0];
}

async function listForestIds(savedForests) {
  const forecasts = await createForecasts(savedForests);
  return forecasts.map(({ forest }) => forest.id);
}

test('finds the best day of the week', async () => {
  const { bestDay } = await getSpeciesForecast(createSavedForest({ weather: SATURDAY_WEATHER }));
  expect(bestDay).toMatchObject({ date: '2026-10-10', score: { total: 100 } });
});

test('sorts forests by their best score, with those without weather last', async () => {
  const savedForests = [
    createSavedForest({ id: 'no-weather', weather: null }),
    createSavedForest({ id: 'unmapped', forestType: null }),
    createSavedForest({ id: 'best' }),
  ];
  expect(await listForestIds(savedForests)).toEqual(['best', 'unmapped', 'no-weather']);
});

test('breaks a tie by the earlier best day', async () => {
  const savedForests = [
    createSavedForest({ id: 'saturday', weather: SATURDAY_WEATHER }),
    createSavedForest({ id: 'today' }),
  ];
  expect(await listForestIds(savedForests)).toEqual(['today', 'saturday']);
});

test("puts a forest's best species first", async () => {
  const saved = createSavedForest({ speciesIds: ['oak-bolete', 'boletus-edulis'] });
  const { species } = await getSpeciesForecast(saved);
  expect(species.id).toBe('boletus-edulis');
});

test("scores with the user's own forest type", async () => {
  const saved = createSavedForest({ id: 'a', forestType: null });
  const { bestDay } = await getSpeciesForecast(saved, { ownTypes: { a: 'coniferous' } });
  expect(bestDay.score.forestPts).toBe(20);
});

test("drops the days that have passed in the forest's time zone", async () => {
  const { days } = await getSpeciesForecast(createSavedForest(), {
    timestamp: '2026-10-11T22:30:00Z',
  });
  expect(days.map(({ date }) => date)).toEqual(['2026-10-12', '2026-10-13']);
});

test('keeps the scores of an expired week, without a best day', async () => {
  const { days, bestDay } = await getSpeciesForecast(createSavedForest(), {
    timestamp: '2026-10-25T10:00:00Z',
  });
  expect(days.map(({ score }) => score.total)).toEqual(Array(7).fill(100));
  expect(bestDay).toBeNull();
});

test('keeps a forest whose species has left the catalogue', async () => {
  const savedForests = [
    createSavedForest({ id: 'a', speciesIds: ['removed'] }),
    createSavedForest({ id: 'b' }),
  ];
  expect(await listForestIds(savedForests)).toEqual(['b', 'a']);
});

test('can be aborted between batches', async () => {
  const controller = new AbortController();
  const savedForests = Array(MAX_SAVED_FORESTS).fill(createSavedForest());
  const pendingForecasts = createForecasts(savedForests, { signal: controller.signal });
  await yieldToEventLoop();
  controller.abort();
  expect(await pendingForecasts).toBeNull();
});
