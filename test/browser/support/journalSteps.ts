import { encodeEntryDocument } from '@/firebase/journal';
import { createSignedInClient } from '@/test/support/emulatorClient';
import { getSharedServices } from '@/test/support/emulatorServices';
import { createRevision } from '@/test/support/entryFactory';
import { createJpeg } from '@/test/support/jpegFactory';

import { addPhotos, getButton, getField } from './controls';
import { expect } from './fixtures';

export function getEntryRow(app, speciesText) {
  return app.page.getByTestId('entry-row').filter({ hasText: speciesText, visible: true });
}

/** Opens the journal as a new user with one server entry per item of `entries`. Returns the user. */
export async function launchJournal(app, entries = []) {
  const user = await createSignedInClient();
  for (const overrides of entries) {
    const document = {
      ...encodeEntryDocument(user.uid, createRevision(overrides), null),
      syncedAt: new Date(),
    };
    await getSharedServices()
      .firestore.doc(`users/${user.uid}/entries/${document.id}`)
      .set(document);
  }
  await app.launch('/journal', { user });
  return user;
}

export async function startFind(app, speciesText, photo = undefined) {
  await getButton(app, 'Add a find').click();
  await getField(app, 'Species').fill(speciesText);
  if (!photo) return;
  await addPhotos(app, [photo]);
  await expect(getButton(app, 'Photo 1')).toBeVisible();
}

export async function addFind(app, speciesText, photo = undefined) {
  await startFind(app, speciesText, photo);
  await getButton(app, 'Save').click();
  await expect(getEntryRow(app, speciesText)).toBeVisible();
}

export async function addSyncedFindWithPhoto(app, speciesText) {
  await addFind(app, speciesText, await createJpeg());
  await expect(getEntryRow(app, speciesText)).toContainText('Synced');
}

export async function expectLoadedImage(container) {
  await expect
    .poll(() =>
      container
        .locator('img')
        .last()
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
}

export async function submitSignIn(app, { email, password }) {
  await getField(app, 'Email').fill(email);
  await getField(app, 'Password').fill(password);
  await getButton(app, 'Sign in').click();
}
