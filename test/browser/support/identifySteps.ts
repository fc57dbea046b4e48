import { createSignedInClient } from '@/test/support/emulatorClient';
import { getSharedServices } from '@/test/support/emulatorServices';
import { createScenarioPhoto } from '@/test/support/vision';

import { expect } from './fixtures';

export function getButton(app, name) {
  return app.page.getByRole('button', { name, exact: true });
}

/** `source` is the label of the Camera or the Gallery button. */
export async function addPhotos(app, buffers, source = 'Gallery') {
  const fileChooser = app.page.waitForEvent('filechooser');
  await getButton(app, source).click();
  const files = buffers.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }));
  await (await fileChooser).setFiles(files);
}

/** Opens Identify as a new user with one photo, and returns the user. */
export async function launchWithPhoto(app, scenarioName) {
  const user = await createSignedInClient();
  await app.launch('/identify', { user });
  await addPhotos(app, [await createScenarioPhoto(scenarioName)]);
  await expect(app.page.getByRole('tab', { name: 'Cap, photo added' })).toBeVisible();
  return user;
}

export async function listUploadPaths(user, kind = 'identify') {
  const records = await getSharedServices().firestore.collection(`users/${user.uid}/photos`).get();
  return records.docs
    .map(({ id }) => id.replaceAll('_', '/'))
    .filter((path) => path.startsWith(kind));
}

export async function listServerEntries(user) {
  const entries = await getSharedServices().firestore.collection(`users/${user.uid}/entries`).get();
  return entries.docs.map((entry) => entry.data());
}
