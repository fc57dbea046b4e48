import { getAccountKey } from '@/stores/accountStorage';

const WEATHER_CELLS_CALL = '**/getWeatherCells';

/** Storage rows for `app.launch`. `dataByStore` is keyed by store name; no `user` means the guest. */
export function createAccountRows(dataByStore, user?) {
  return Object.fromEntries(
    Object.entries(dataByStore).map(([name, data]) => [
      getAccountKey(user?.uid ?? null, name),
      JSON.stringify({ version: 1, data }),
    ]),
  );
}

/** Answers getWeatherCells with `cells`, and returns the cell keys of each call as it is made. */
export async function stubWeatherCells(page, cells = {}) {
  const requestedCellKeys = [];
  await page.route(WEATHER_CELLS_CALL, (route) => {
    requestedCellKeys.push(route.request().postDataJSON().data.cellKeys);
    return route.fulfill({ json: { result: { cells, stale: false, quotaExceeded: false } } });
  });
  return requestedCellKeys;
}

/** The forests keep their stored weather. */
export async function launchWithSavedForests(app, path, savedForests, user?) {
  await stubWeatherCells(app.page);
  await app.launch(path, { user, storage: createAccountRows({ savedForests }, user) });
}

export function getSavedCards(page) {
  return page.getByTestId('saved-forest').filter({ visible: true });
}

export function getAlertButton(page) {
  return page.getByRole('button', { name: /^Alerts/ });
}

export function getAlertPanel(page) {
  return page.getByRole('dialog', { name: 'Alerts' });
}

export function getCarCard(page) {
  return page.getByRole('group', { name: 'Back to your car' });
}
