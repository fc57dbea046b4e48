import { expect } from '@playwright/test';

import { DEV_FIREBASE_OPTIONS } from '@/dev/endpoints';

const DEFAULT_SETTINGS = { safetyAcceptedAt: '2026-10-01T08:00:00.000Z' };

/** Drives the app the way a phone's user and operating system do. */
export function createAppDriver(page, baseURL) {
  const context = page.context();
  const appUrlPattern = `${baseURL}/**`;

  // A phone loads its bundle from disk, so the app's own files stay reachable while offline.
  async function serveAppFile(route) {
    await route.fulfill({ response: await route.fetch() });
  }

  return {
    page,

    /**
     * First launch. `settings: null` leaves the safety notice unaccepted; `user` is a client from
     * createSignedInClient; `storage` adds AsyncStorage rows.
     */
    async launch(path = '/', { settings = {}, user = undefined, storage = {} } = {}) {
      const rows = { ...storage };
      if (settings) {
        rows.settings = JSON.stringify({ version: 1, state: { ...DEFAULT_SETTINGS, ...settings } });
      }
      if (user) {
        const authKey = `firebase:authUser:${DEV_FIREBASE_OPTIONS.apiKey}:[DEFAULT]`;
        rows[authKey] = JSON.stringify(user.auth.currentUser);
      }
      await page.addInitScript((initialRows) => {
        if (sessionStorage.getItem('storageSeeded')) return;
        sessionStorage.setItem('storageSeeded', 'true');
        for (const [key, value] of Object.entries(initialRows)) localStorage.setItem(key, value);
      }, rows);
      await page.goto(path);
    },

    /** Kills the app and opens it again at `path`, keeping its storage. Works while offline. */
    async restart(path = '/') {
      await page.goto(path);
    },

    async goOffline() {
      await context.route(appUrlPattern, serveAppFile);
      // Chromium treats an intercepted page as public, and would block it from the emulators later.
      await context.grantPermissions(['local-network-access']);
      await context.setOffline(true);
    },

    async goOnline() {
      await context.setOffline(false);
    },

    async openMenuItem(name) {
      await page.getByRole('button', { name: 'Open menu' }).click();
      await page.getByRole('navigation').getByRole('button', { name, exact: true }).click();
    },

    async goBack() {
      await page.getByRole('button', { name: 'Back', exact: true }).click();
    },

    /** Matches text on the current screen; screens below it stay in the DOM, hidden. */
    getText(text, options = {}) {
      return page.getByText(text, options).filter({ visible: true });
    },

    /** Storage writes are asynchronous; await this before a restart that depends on one. */
    async waitForStoredText(key, expectedText) {
      await expect
        .poll(() =>
          page.evaluate(
            ([rowKey, text]) => localStorage.getItem(rowKey)?.includes(text),
            [key, expectedText],
          ),
        )
        .toBe(true);
    },
  };
}
