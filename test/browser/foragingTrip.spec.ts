import { offsetCoordinates } from '@/dev/forests/generateWoods';
import { createSignedInClient } from '@/test/support/emulatorClient';
import { createJpeg } from '@/test/support/jpegFactory';
import { SATURDAY_WEATHER } from '@/test/support/savedForestFactory';
import { seedSearchArea } from '@/test/support/searchArea';

import { addPhotos, getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { setLocation } from './support/geolocation';
import { getAlertButton, getAlertPanel, getCarCard, getSavedCards } from './support/savedSteps';
import { findForests, getForestRows, openListTab } from './support/searchSteps';
import { listServerEntries, listUploadPaths } from './support/serverRecords';

const HOME = { lat: 55, lon: 26 };
const CAR = offsetCoordinates(HOME, -0.2, 0.8);
const FIND = offsetCoordinates(CAR, 0.3, 0.4);

test('a trip from the search on Wednesday to the synced find', async ({ app, page }) => {
  test.slow();
  const user = await createSignedInClient();
  await seedSearchArea(HOME, {
    forests: [{ name: 'Spruce Hill', forestType: 'coniferous', areaHa: 80 }],
    weather: SATURDAY_WEATHER,
  });

  await test.step('search on Wednesday', async () => {
    await setLocation(page, HOME);
    await app.launch('/?speciesId=boletus-edulis', { user });
    await findForests(page);
    await openListTab(page);
    await getForestRows(page).click();
    await expect(page.getByTestId('forest-score')).toContainText(/Fair.*Wed 7 Oct/);
  });

  await test.step('save the forest', async () => {
    await page.getByRole('checkbox', { name: 'Save forest' }).click();
    await expect(page.getByRole('checkbox', { name: 'Saved' })).toBeChecked();
  });

  await test.step('see Saturday in the bell', async () => {
    await app.goBack();
    await app.goBack();
    await expect(getAlertButton(page)).toHaveAccessibleName('Alerts, 1 new');
    await getAlertButton(page).click();
    await expect(getAlertPanel(page)).toContainText(/Spruce Hill.*Cep: Favourable on Saturday/);
  });

  await test.step('restart offline', async () => {
    await app.goOffline();
    await app.restart();
    await app.openMenuItem('Saved forests');
    await expect(app.getText('These are the last scores saved on your phone.')).toBeVisible();
    await expect(getSavedCards(page)).toContainText(/Best day: Saturday.*Updated \d\d:\d\d/);
  });

  await test.step('open the forest', async () => {
    await getSavedCards(page)
      .getByRole('button', { name: /^Spruce Hill/ })
      .click();
    await setLocation(page, CAR);
    await getButton(app, 'In the forest').click();
    await expect(page.getByTestId('forest-outline')).toBeVisible();
    await expect(page.getByTestId('position-marker')).toBeVisible();
    await expect(page.getByTestId('scale-bar')).toContainText('00 m');
    await expect(app.getText('Position accurate to 10 m')).toBeVisible();
  });

  await test.step('mark the car', async () => {
    await getButton(app, 'Mark my car').click();
    await expect(getCarCard(page)).toContainText('Within 14 m');
    await expect(page.getByTestId('car-marker')).toBeVisible();
  });

  await test.step('move', async () => {
    await setLocation(page, FIND);
    await expect(getCarCard(page)).toContainText('500 m southwest');
  });

  await test.step('log a find with a photo', async () => {
    await getButton(app, 'Add a find here').click();
    await expect(page.getByRole('textbox', { name: 'Forest' })).toHaveValue('Spruce Hill');
    await addPhotos(app, [await createJpeg()]);
    await expect(getButton(app, 'Photo 1')).toBeVisible();
    await page.getByRole('textbox', { name: 'Species' }).fill('Cep');
    await getButton(app, 'Save').click();
    await expect(page.getByTestId('find-marker')).toBeVisible();
  });

  await test.step('read the way back', async () => {
    await setLocation(page, offsetCoordinates(CAR, 0, 0.2));
    await expect(getCarCard(page)).toContainText('200 m south');
  });

  await test.step('reconnect and see the find synced', async () => {
    await app.goBack();
    await app.goBack();
    await app.openMenuItem('Journal');
    await expect(app.getText('On this phone only')).toBeVisible();
    await app.goOnline();
    await expect(app.getText('Synced', { exact: true })).toBeVisible();

    expect(await listServerEntries(user)).toMatchObject([
      {
        speciesText: 'Cep',
        forestName: 'Spruce Hill',
        foundAt: expect.stringContaining('2026-10-07'),
        lat: expect.closeTo(FIND.lat, 4),
        lon: expect.closeTo(FIND.lon, 4),
      },
    ]);
    expect(await listUploadPaths(user, 'journal')).toHaveLength(1);
  });
});
