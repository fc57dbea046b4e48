import { test as baseTest, expect } from '@playwright/test';

import { createAppDriver } from './appDriver';

/** Chromium logs every refused or failed request, which tests cause on purpose. */
const NETWORK_FAILURE_PATTERN = /^Failed to load resource/;

/** Provides a driver for `page`, and fails the test if the page logs an error. */
async function provideAppDriver(page, baseURL, provide) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_FAILURE_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });
  // Against `npm run dev`, Metro's sockets would reload the page on every saved file.
  await page.routeWebSocket(/\/(hot|message)/, () => {});

  await provide(createAppDriver(page, baseURL));

  await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  expect(errors).toEqual([]);
}

export const test = baseTest.extend({
  app: ({ page, baseURL }, provide) => provideAppDriver(page, baseURL, provide),

  /** A second phone with its own storage. */
  secondApp: async ({ browser, baseURL }, provide) => {
    const context = await browser.newContext();
    await provideAppDriver(await context.newPage(), baseURL, provide);
    await context.close();
  },
});

export { expect };
