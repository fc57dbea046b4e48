import { expect, test } from './support/fixtures';

const getAcceptButton = (page) => page.getByRole('button', { name: 'I understand' });
const getHomeTitle = (page) => page.getByRole('heading', { name: 'Where to go' });

test('acceptance check 1: Home opens only after the safety notice is accepted', async ({
  app,
  page,
}) => {
  await app.launch('/', { settings: null });
  await expect(app.getText('Never eat a wild mushroom on the basis of anything')).toBeVisible();
  await expect(getHomeTitle(page)).toHaveCount(0);

  await getAcceptButton(page).click();

  await expect(getHomeTitle(page)).toBeVisible();
});

test('neither a link nor the back button bypasses the safety notice', async ({ app, page }) => {
  await app.launch('/species/boletus-edulis', { settings: null });
  await expect(getAcceptButton(page)).toBeVisible();
  await app.restart('/_sitemap');
  await expect(getAcceptButton(page)).toBeVisible();

  await page.goBack();

  await expect(getAcceptButton(page)).toBeVisible();
});

test('the accepted notice and the selected radius survive a restart', async ({ app, page }) => {
  const radiusChip = page.getByRole('radio', { name: /^50\skm/ });
  await app.launch('/', { settings: null });
  await getAcceptButton(page).click();
  await radiusChip.click();

  await app.restart();

  await expect(radiusChip).toBeChecked();
});
