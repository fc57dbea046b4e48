import { offsetCoordinates } from '@/dev/forests/generateWoods';
import { MINUTE_MS } from '@/domain/time/clock';
import { createCarMark, createSavedForest, FOREST_CENTER } from '@/test/support/savedForestFactory';

import { expect, test } from './support/fixtures';
import { getButton } from './support/journalSteps';
import { createAccountRows, getCarCard, launchWithSavedForests } from './support/savedSteps';
import { denyLocation, setLocation } from './support/searchSteps';

function launchFieldView(app) {
  return launchWithSavedForests(app, '/field/spruce-hill', [createSavedForest()]);
}

async function markCarAndWalkEast(app) {
  await setLocation(app.page, FOREST_CENTER);
  await launchFieldView(app);
  await getButton(app, 'Mark my car').click();
  await expect(getCarCard(app.page)).toBeVisible();
  await setLocation(app.page, offsetCoordinates(FOREST_CENTER, 0.3, 0));
  await expect(getCarCard(app.page)).toContainText('300 m west');
}

test('the car mark survives a restart', async ({ app, page }) => {
  await markCarAndWalkEast(app);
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

test('the way back works without the forest on the phone', async ({ app, page }) => {
  await setLocation(page, offsetCoordinates(FOREST_CENTER, 0, -1.5));
  await app.launch('/field/spruce-hill', {
    storage: createAccountRows({ carMark: createCarMark() }),
  });

  await expect(getCarCard(page)).toContainText('1.5 km north');
});

test('a poor fix is said to be poor', async ({ app, context }) => {
  await context.setGeolocation({
    latitude: FOREST_CENTER.lat,
    longitude: FOREST_CENTER.lon,
    accuracy: 120,
  });
  await launchFieldView(app);

  await expect(app.getText('You could be 120 m from the point shown')).toBeVisible();
});

test('a stale fix is said to be out of date', async ({ app, page }) => {
  await page.clock.install();
  await markCarAndWalkEast(app);
  await page.clock.fastForward(2 * MINUTE_MS);

  await expect(app.getText('This position is out of date')).toBeVisible();
});

test('denied location still shows the outline', async ({ app, page }) => {
  await denyLocation(page);
  await launchFieldView(app);

  await expect(app.getText("Afterrain isn't allowed to use your location")).toBeVisible();
  await expect(page.getByTestId('forest-outline')).toBeVisible();
});
