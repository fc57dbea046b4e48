import { createSignedInClient } from '@/test/support/emulatorClient';
import { createScenarioPhoto } from '@/test/support/vision';

import { addPhotos } from './controls';
import { expect } from './fixtures';

/** Opens Identify as a new user with one photo, and returns the user. */
export async function launchWithPhoto(app, scenarioName) {
  const user = await createSignedInClient();
  await app.launch('/identify', { user });
  await addPhotos(app, [await createScenarioPhoto(scenarioName)]);
  await expect(app.page.getByRole('tab', { name: 'Cap, photo added' })).toBeVisible();
  return user;
}
