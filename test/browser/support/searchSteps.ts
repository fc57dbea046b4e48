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
