import { SAMPLE_ORIGIN } from '@/dev/forests/sampleArea';
import { encodeSearchParams } from '@/domain/planning/searchParams';

export const SEARCH_CALL = '**/searchForests';

export function getResultsPath({
  speciesId = 'boletus-edulis',
  origin = SAMPLE_ORIGIN,
  radiusKm = 10,
} = {}) {
  return `/results?${new URLSearchParams(encodeSearchParams({ speciesId, origin, radiusKm }))}`;
}

export function getForestRows(page) {
  return page.getByTestId('forest-row').filter({ visible: true });
}

export function setLocation(page, { lat, lon }) {
  return page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy: 10 });
}

export async function denyLocation(page) {
  await page.context().clearPermissions();
  // An empty grant denies every permission instead of prompting for it.
  await page.context().grantPermissions([]);
}

export async function selectSpecies(page, name) {
  await page.getByRole('button', { name: /^Looking for/ }).click();
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('radio', { name }).first().click();
}

export function findForests(page) {
  return page.getByRole('button', { name: 'Find forests' }).click();
}

export function openListTab(page) {
  return page.getByRole('tab', { name: 'List' }).click();
}
