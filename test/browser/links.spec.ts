import { expect, test } from './support/fixtures';

const INVALID_PATHS = ['/no/such/page', '/forest/no-such-id'];

for (const path of INVALID_PATHS) {
  test(`the invalid link ${path} leads back to Home`, async ({ app, page }) => {
    await app.launch(path);

    await page.getByRole('button', { name: 'Go to Home' }).click();

    await expect(page.getByRole('heading', { name: 'Where to go' })).toBeVisible();
  });
}
