import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { createSignedInClient } from '@/test/support/emulatorClient';
import { createScenarioPhoto, getModelRequestCount } from '@/test/support/vision';

import { addPhotos, getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { launchWithPhoto } from './support/identifySteps';
import { listServerEntries, listUploadPaths } from './support/serverRecords';

const EATING_WARNING = 'Never eat a wild mushroom';
const RED_WARNING = 'This could be poisonous';

test('acceptance check 7: two photos give three candidates and both warnings', async ({
  app,
  page,
}) => {
  await launchWithPhoto(app, 'deathCap');
  await addPhotos(app, [await createScenarioPhoto('deathCap')], 'Camera');
  await expect(page.getByRole('tab', { name: 'Underside, photo added' })).toBeVisible();
  await getButton(app, 'Analyse').click();

  await expect(page.getByRole('listitem')).toContainText([
    /Death cap.*Deadly.*own guess: 55%/,
    /Russula virescens/,
    /Russula heterophylla.*Unknown: treat it as poisonous/,
  ]);
  await expect(app.getText(/edible|safe/i)).toHaveCount(0);
  await expect(page.getByRole('alert').getByText(RED_WARNING)).toBeInViewport();
  await expect(app.getText(EATING_WARNING)).toBeInViewport();
  await getButton(app, 'Ask an expert').scrollIntoViewIfNeeded();
  await expect(app.getText(EATING_WARNING)).toBeInViewport();
});

test('a camera-size photo reaches the model at 1600 px and without its location', async ({
  app,
  page,
}) => {
  const photo = await sharp(await createScenarioPhoto('cep', { width: 3200, height: 2400 }))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '49/1 30/1 0/1' } })
    .toBuffer();
  await app.launch('/identify', { user: await createSignedInClient() });
  await addPhotos(app, [photo]);
  const uploadRequest = page.waitForRequest('**/putPhoto');
  await getButton(app, 'Analyse').click();
  await expect(app.getText('Possible matches')).toBeVisible();

  const uploadedBytes = Buffer.from((await uploadRequest).postDataJSON().data.jpegBase64, 'base64');
  const { width, height, exif } = await sharp(uploadedBytes).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
  expect(await getModelRequestCount(uploadedBytes)).toBe(1);
});

test('a result links to Species detail, Compare and Suspected poisoning', async ({ app, page }) => {
  await launchWithPhoto(app, 'parasolWithHiddenLepiota');
  await getButton(app, 'Analyse').click();
  await page.getByRole('link', { name: /Macrolepiota procera/ }).click();
  await expect(page).toHaveURL(/species\/macrolepiota-procera/);
  await app.goBack();
  await page
    .getByRole('button', { name: /^Compare with/ })
    .first()
    .click();
  await expect(page).toHaveURL(/compare\?firstId=macrolepiota-procera&secondId=/);
  await app.goBack();
  await page.getByRole('alert').getByRole('button', { name: 'Suspected poisoning' }).click();
  await expect(page).toHaveURL(/poisoning/);
});

test('"No confident match" can carry the red warning', async ({ app }) => {
  await launchWithPhoto(app, 'noConfidentMatch');
  await getButton(app, 'Analyse').click();
  await expect(app.getText('No confident match')).toBeVisible();
  await expect(app.page.getByRole('alert')).toContainText('(Galerina marginata): deadly');
});

test('a photo without a fungus is reported as such', async ({ app }) => {
  await launchWithPhoto(app, 'noFungus');
  await getButton(app, 'Analyse').click();
  await expect(app.getText('No mushroom seen')).toBeVisible();
});

test('a failure keeps the photos and Retry succeeds', async ({ app }) => {
  await launchWithPhoto(app, 'failsOnce');
  await getButton(app, 'Analyse').click();
  await expect(app.getText('The analysis failed')).toBeVisible();
  await getButton(app, 'Retry').click();
  await expect(app.getText('Boletus edulis', { exact: true })).toBeVisible();
});

test('an analysis without a reply times out after 30 seconds', async ({ app, page }) => {
  await page.clock.install();
  await launchWithPhoto(app, 'cep');
  await page.route('**/us-central1/identify', () => {});
  await getButton(app, 'Analyse').click();
  await expect(app.getText('Analysing…')).toBeVisible();
  await page.clock.fastForward(30_000);
  await expect(app.getText('It took too long')).toBeVisible();
  await expect(getButton(app, 'Retry')).toBeEnabled();
});

test('leaving removes the uploads and makes no entry', async ({ app }) => {
  const user = await launchWithPhoto(app, 'cep');
  await getButton(app, 'Analyse').click();
  await expect(app.getText('Sample result')).toBeVisible();
  expect(await listUploadPaths(user)).toHaveLength(1);
  await app.openMenuItem('Encyclopedia');
  await expect.poll(() => listUploadPaths(user)).toEqual([]);
  expect(await listServerEntries(user)).toEqual([]);
});

test('photos survive a restart until they are discarded', async ({ app, page }) => {
  await launchWithPhoto(app, 'cep');
  await app.restart('/identify');
  await expect(page.getByRole('tab', { name: 'Cap, photo added' })).toBeVisible();
  await getButton(app, 'New').click();
  await getButton(app, 'Discard photos').click();
  await expect(page.getByRole('tab', { name: 'Cap, no photo yet' })).toBeVisible();
});

test('"Ask an expert" shares the photo, the date and the candidates', async ({ app, page }) => {
  await launchWithPhoto(app, 'chanterelle');
  await getButton(app, 'Analyse').click();
  const download = page.waitForEvent('download');
  await getButton(app, 'Ask an expert').click();
  const html = await readFile(await (await download).path(), 'utf8');
  expect(html).toContain('Found on 7 Oct 2026');
  expect(html).toContain('(Cantharellus cibarius): 58%');
  expect(html.match(/data:image\/jpeg/g)).toHaveLength(1);
});
