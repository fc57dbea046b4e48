import { createJpeg } from '@/test/support/jpegFactory';
import { createSavedForest, SATURDAY_WEATHER } from '@/test/support/savedForestFactory';
import { createColumn } from '@/test/support/weatherFactory';

import { getButton, getField } from './support/controls';
import { expect, test } from './support/fixtures';
import { addFind, launchJournal, startFind } from './support/journalSteps';
import {
  getAlertButton,
  getAlertPanel,
  getSavedCards,
  launchWithSavedForests,
} from './support/savedSteps';

const SAVED_FORESTS = [createSavedForest({ weather: SATURDAY_WEATHER })];

async function openAlert(page, name) {
  await getAlertButton(page).click();
  await getAlertPanel(page).getByRole('button', { name }).click();
}

test('a forest alert opens the forest on its day, although the dataset lacks it', async ({
  app,
  page,
}) => {
  await launchWithSavedForests(app, '/saved', SAVED_FORESTS);
  await openAlert(page, 'Cep: Favourable on Saturday');

  await expect(page.getByTestId('forest-score')).toContainText('Sat 10 Oct');
});

test('a dismissed alert does not come back after a restart', async ({ app, page }) => {
  await launchWithSavedForests(app, '/saved', SAVED_FORESTS);
  await getAlertButton(page).click();
  await getButton(app, 'Dismiss: Spruce Hill').click();
  await expect(getAlertPanel(page)).toContainText('Nothing new');
  await app.restart('/saved');

  await expect(getSavedCards(page)).toBeVisible();
  await expect(getAlertButton(page)).toHaveAccessibleName('Alerts');
});

test('lowering the threshold in Settings reports a Fair forest', async ({ app, page }) => {
  const fairForest = createSavedForest({ weather: { humidityPct: createColumn(50) } });
  await launchWithSavedForests(app, '/settings', [fairForest]);
  await expect(page.getByRole('radio', { name: 'Favourable, 70+' })).toBeChecked();
  await expect(getAlertButton(page)).toHaveAccessibleName('Alerts');
  await page.getByRole('radio', { name: 'Fair, 40+' }).click();

  await expect(getAlertButton(page)).toHaveAccessibleName('Alerts, 1 new');
});

test('an unidentified find is offered for analysis once there is a signal', async ({
  app,
  page,
}) => {
  await launchJournal(app);
  await startFind(app, '', await createJpeg());
  await app.goOffline();
  await page.getByRole('checkbox', { name: 'Not identified yet' }).click();
  await getButton(app, 'Save').click();
  await expect(getAlertButton(page)).toHaveAccessibleName('Alerts');

  await app.goOnline();
  await openAlert(page, 'your unidentified find');

  await expect(getButton(app, 'Analyse')).toBeEnabled();
});

test('a find that keeps failing to sync opens from its alert', async ({ app, page }) => {
  await page.route('**/putPhoto', (route) => route.abort());
  await launchJournal(app);
  await addFind(app, 'Brown bolete', await createJpeg());
  await openAlert(page, "isn't backed up yet");

  await expect(getField(app, 'Species')).toHaveValue('Brown bolete');
});
