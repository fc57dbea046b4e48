import fc from 'fast-check';

import { createDismissals } from '@/domain/alerts/dismissals';
import { findExtendedEndDates, listForestAlerts } from '@/domain/alerts/forestAlerts';
import { createForecasts } from '@/test/support/forecastFactory';
import { createSavedForest, SATURDAY_WEATHER } from '@/test/support/savedForestFactory';

const THRESHOLD = 70;

/** One forest and species with the given totals, starting on `startDay` of October 2026. */
function createWeek(totals, startDay = 10) {
  const days = totals.map((total, index) => ({
    date: `2026-10-${startDay + index}`,
    score: { total },
  }));
  return [
    {
      forest: { id: 'hill' },
      today: days[0].date,
      speciesForecasts: [{ species: { id: 'cep' }, days }],
    },
  ];
}

function dismissAlerts(forecasts) {
  return createDismissals(listForestAlerts(forecasts, THRESHOLD, {})).endDates;
}

function listAlertDates(forecasts, endDates = {}) {
  return listForestAlerts(forecasts, THRESHOLD, endDates).map(({ day }) => day.date);
}

test('names the species and the best day', async () => {
  const forecasts = await createForecasts([createSavedForest({ weather: SATURDAY_WEATHER })]);
  expect(listForestAlerts(forecasts, THRESHOLD, {})).toMatchObject([
    { species: { id: 'boletus-edulis' }, day: { date: '2026-10-10' } },
  ]);
});

test.each([
  [69, 0],
  [70, 1],
])('a total of %i gives %i alerts', (total, expectedCount) => {
  expect(listAlertDates(createWeek([total]))).toHaveLength(expectedCount);
});

test('an expired week gives no alert', async () => {
  const forecasts = await createForecasts([createSavedForest()], {
    timestamp: '2026-10-25T10:00:00Z',
  });
  expect(listAlertDates(forecasts)).toEqual([]);
});

test('a forest without weather gives no alert', async () => {
  expect(listAlertDates(await createForecasts([createSavedForest({ weather: null })]))).toEqual([]);
});

test('dismissing one species leaves the alert of another', async () => {
  const forecasts = await createForecasts([
    createSavedForest({ speciesIds: ['boletus-edulis', 'oak-bolete'] }),
  ]);
  const [cepAlert] = listForestAlerts(forecasts, THRESHOLD, {});
  const alerts = listForestAlerts(forecasts, THRESHOLD, createDismissals([cepAlert]).endDates);
  expect(alerts.map(({ species }) => species.id)).toEqual(['oak-bolete']);
});

test('a dismissal covers any week that was on screen', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(100), { minLength: 7, maxLength: 7 }), (totals) => {
      const week = createWeek(totals);
      expect(listAlertDates(week, dismissAlerts(week))).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('a dismissed alert stays away when the forecast moves it by a day', () => {
  const endDates = dismissAlerts(createWeek([50, 80, 50]));
  expect(listAlertDates(createWeek([50, 50, 80]), endDates)).toEqual([]);
});

test('a dismissed alert stays away while the good days continue past its week', () => {
  const goodTotals = Array(7).fill(80);
  const firstEndDates = dismissAlerts(createWeek(goodTotals, 10));
  const extendedEndDates = findExtendedEndDates(
    createWeek(goodTotals, 15),
    THRESHOLD,
    firstEndDates,
  );
  expect(listAlertDates(createWeek(goodTotals, 20), extendedEndDates)).toEqual([]);
});

test('good days after a gap are a new event', () => {
  const endDates = dismissAlerts(createWeek([90, 50, 50]));
  expect(listAlertDates(createWeek([90, 50, 80]), endDates)).toEqual(['2026-10-12']);
});

test('an end date that is already extended is not reported again', () => {
  const week = createWeek([80, 80, 80]);
  const extendedEndDates = findExtendedEndDates(week, THRESHOLD, dismissAlerts(createWeek([80])));
  expect(findExtendedEndDates(week, THRESHOLD, extendedEndDates)).toEqual({});
});
