import { SAMPLE_ORIGIN } from '@/dev/forests/sampleArea';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/clock';
import { convertToSnapshot } from '@/domain/weather/snapshot';
import { startWeatherBackend } from '@/test/support/weatherBackend';
import { createCellWeather, createColumn } from '@/test/support/weatherFactory';
import { sendJson } from '@/test/support/weatherUpstream';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { denyLocation } from './support/geolocation';

const WEATHER_CALL = '**/getWeather';
const LOCAL_WEATHER_PATH = `/local-weather?lat=${SAMPLE_ORIGIN.lat}&lon=${SAMPLE_ORIGIN.lon}&speciesId=boletus-edulis`;

function getForecastDays(page) {
  return page.getByRole('list', { name: '7-day forecast' }).getByRole('listitem');
}

function getPastDays(page) {
  return page.getByRole('list', { name: 'Rain, past 14 days' }).getByRole('listitem');
}

async function stubWeather(page, overrides) {
  const result = convertToSnapshot(createCellWeather(overrides));
  await page.route(WEATHER_CALL, (route) => route.fulfill({ json: { result } }));
}

async function failWeatherCall(route) {
  await route.fulfill({ status: 503, json: { error: { status: 'UNAVAILABLE' } } });
}

async function launchAndCacheWeather(app) {
  await app.page.clock.install();
  await app.launch(LOCAL_WEATHER_PATH);
  await app.waitForStoredText('queryCache', 'fetchedAt');
}

test('a guest sees the weather at their location', async ({ app, page }) => {
  await app.launch();
  await app.openMenuItem('Weather');
  await getButton(app, 'Use my location').click();

  await expect(page.getByRole('group', { name: 'Now' })).toContainText(
    /\d\s°C.*Humidity\d+%.*Precipitation.*\d\smm/,
  );
  await expect(page.getByRole('img', { name: 'Bar chart of daily rain (mm)' })).toBeVisible();
  await expect(getForecastDays(page)).toHaveCount(7);
});

test('denied location falls back to a pin', async ({ app, page }) => {
  await denyLocation(page);
  await app.launch('/weather');
  await getButton(app, 'Use my location').click();
  await page.getByLabel('Map for placing a pin').click();
  await getButton(app, 'Use this pin').click();

  await expect(getForecastDays(page)).toHaveCount(7);
});

test("a day is marked against each of the species' ranges", async ({ app, page }) => {
  await stubWeather(page, {
    precipMm: createColumn(10),
    tempC: createColumn(13, { 1: 30 }),
    humidityPct: createColumn(90, { 1: 40 }),
  });
  await app.launch(LOCAL_WEATHER_PATH);

  await expect(getForecastDays(page).nth(0)).toContainText(/Enough.*In range.*Enough/);
  await expect(getForecastDays(page).nth(1)).toContainText(/Enough.*Too warm.*Too low/);
});

test('changing the species changes the marks', async ({ app, page }) => {
  await stubWeather(page, { tempC: createColumn(4) });
  await app.launch(LOCAL_WEATHER_PATH);
  await expect(getForecastDays(page).first()).toContainText('Too cold');

  await getButton(app, /^Species:/).click();
  await page
    .getByRole('dialog')
    .getByLabel(/^Search/)
    .fill('Flammulina velutipes');
  await page.getByRole('radio', { name: /Flammulina velutipes/ }).click();

  await expect(getForecastDays(page).first()).toContainText('In range');
});

test('changing the location requests the centre of its cell', async ({ app, page }) => {
  await app.launch('/local-weather?lat=60&lon=25');
  await getButton(app, /^Place:/).click();
  await getButton(app, 'Use my location').click();
  await expect(app.getText('49.7700, 11.3300')).toBeVisible();

  const request = page.waitForRequest(WEATHER_CALL);
  await getButton(app, 'Use this pin').click();

  expect((await request).postDataJSON().data).toEqual({ lat: 49.8, lon: 11.3 });
});

test('imperial units show 1.6 mm as 0.06 in', async ({ app, page }) => {
  await stubWeather(page, { precipMm: createColumn(5, { [-1]: 1.6 }) });
  await app.launch(LOCAL_WEATHER_PATH, { settings: { units: 'imperial' } });
  await getButton(app, 'Show each day').click();

  await expect(getPastDays(page)).toHaveCount(14);
  await expect(getPastDays(page).first()).toContainText('0.06 in');
});

test('acceptance check 12: a weather service timeout shows the cached snapshot, its time and Retry', async ({
  app,
  page,
}) => {
  const backend = await startWeatherBackend();
  try {
    await backend.callFunction('getWeather', SAMPLE_ORIGIN);
    backend.advanceClock(2 * HOUR_MS);
    backend.upstream.sendResponse = () => {};
    backend.services.settings.WEATHER_TIMEOUT_MS = '50';
    await page.route(WEATHER_CALL, async (route) => {
      const result = await backend.callFunction('getWeather', route.request().postDataJSON().data);
      await route.fulfill({ json: { result } });
    });

    await app.launch(LOCAL_WEATHER_PATH);
    await expect(app.getText(/^Updated .*12:00$/)).toBeVisible();
    await expect(getForecastDays(page)).toHaveCount(7);

    backend.upstream.sendResponse = sendJson;
    delete backend.services.settings.WEATHER_TIMEOUT_MS;
    await getButton(app, 'Retry').click();
    await expect(app.getText(/^Updated .*14:00$/)).toBeVisible();
    await expect(getButton(app, 'Retry')).toBeHidden();
  } finally {
    await backend.upstream.stopServer();
  }
});

test('a slow call stops after 30 s with the cached weather and Retry', async ({ app, page }) => {
  await launchAndCacheWeather(app);
  await page.clock.fastForward(20 * MINUTE_MS);
  await page.route(WEATHER_CALL, () => {});
  const request = page.waitForRequest(WEATHER_CALL);
  await app.restart(LOCAL_WEATHER_PATH);
  await request;
  await expect(page.getByRole('progressbar', { name: 'Fetching the weather' })).toBeVisible();

  await page.clock.fastForward(30 * SECOND_MS);

  await expect(getButton(app, 'Retry')).toBeEnabled();
  await expect(getForecastDays(page)).toHaveCount(7);
});

test('week-old weather survives a failed refresh and an offline restart', async ({ app, page }) => {
  await launchAndCacheWeather(app);
  await page.clock.fastForward(8 * DAY_MS);
  await page.route(WEATHER_CALL, failWeatherCall);
  await app.restart(LOCAL_WEATHER_PATH);
  await expect(getButton(app, 'Retry')).toBeVisible();

  await app.goOffline();
  await app.restart(LOCAL_WEATHER_PATH);

  await expect(page.getByRole('group', { name: 'Last known' })).toContainText(
    /Updated \d+ \w+, \d\d:\d\d/,
  );
  await expect(getForecastDays(page)).toHaveCount(7);
});

test('the screen disables its actions offline and recovers on reconnection', async ({
  app,
  page,
}) => {
  await page.route(WEATHER_CALL, (route) => route.abort(), { times: 1 });
  await app.launch(LOCAL_WEATHER_PATH);
  await expect(getButton(app, 'Retry')).toBeVisible();
  await app.goOffline();
  await expect(app.getText("You're offline")).toBeVisible();
  await expect(getButton(app, /^Place:/)).toBeDisabled();

  await app.goOnline();

  await expect(getButton(app, /^Place:/)).toBeEnabled();
  await expect(getForecastDays(page)).toHaveCount(7);
});
