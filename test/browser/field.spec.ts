import { offsetCoordinates } from '@/dev/forests/generateWoods';
import { MINUTE_MS } from '@/domain/time/clock';
import { createSavedForest, FOREST_CENTER } from '@/test/support/savedForestFactory';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { setLocation } from './support/geolocation';
import { getCarCard, launchWithSavedForests } from './support/savedSteps';

function launchFieldView(app, savedForests = [createSavedForest()]) {
  return launchWithSavedForests(app, '/field/spruce-hill', savedForests);
}

async function markCarAndWalkEast(app, savedForests?) {
  await setLocation(app.page, FOREST_CENTER);
  await launchFieldView(app, savedForests);
  await getButton(app, 'Mark my car').click();
  await expect(getCarCard(app.page)).toBeVisible();
  await setLocation(app.page, offsetCoordinates(FOREST_CENTER, 0.3, 0));
  await expect(getCarCard(app.page)).toContainText('300 m west');
}

test('the car mark survives a restart, even in an unsaved forest', async ({ app, page }) => {
  await markCarAndWalkEast(app, []);
  await app.restart('/saved');
  await app.getText('Back to your car').click();

  await expect(getCarCard(page)).toContainText('300 m west');
});

test('a second tap does not move the car mark unasked', async ({ app, page }) => {
  await markCarAndWalkEast(app);
  await getButton(app, 'Mark my car').click();
  await getButton(app, 'Cancel').click();

  await expect(getCarCard(page)).toContainText('300 m west');
});

test('only weather cells and the catalogue version leave the phone', async ({
  app,
  page,
  baseURL,
}) => {
  const requests = [];
  page.on('request', (request) => {
    if (!request.url().startsWith(baseURL)) requests.push(request);
  });
  await markCarAndWalkEast(app);

  const sentData = Object.assign({}, ...requests.map((request) => request.postDataJSON().data));
  expect(sentData).toEqual({ cellKeys: ['540_240'], version: expect.any(Number) });
});

test('an unreliable fix is labelled: first poor, then out of date', async ({
  app,
  page,
  context,
}) => {
  await page.clock.install();
  await context.setGeolocation({
    latitude: FOREST_CENTER.lat,
    longitude: FOREST_CENTER.lon,
    accuracy: 120,
  });
  await launchFieldView(app);
  await expect(app.getText('You could be 120 m from the point shown')).toBeVisible();

  await page.clock.fastForward(2 * MINUTE_MS);
  await expect(app.getText('This position is out of date')).toBeVisible();
});
