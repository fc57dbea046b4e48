import { createJournalServer } from '@/firebase/journal';
import { createAccountFunctions } from '@/functions/account';
import { createPhotoFunctions } from '@/functions/photos';
import { readPhoto, writePhoto } from '@/functions/photos/photoStorage';
import { createGuestClient, createSignedInClient } from '@/test/support/emulatorClient';
import { getSharedServices } from '@/test/support/emulatorServices';
import { createRevision } from '@/test/support/entryFactory';
import { createJpeg, createRandomPhotoPath } from '@/test/support/jpegFactory';
import { seedEntries } from '@/test/support/seedEntries';

const services = getSharedServices();
const ALL_DATA = {
  collections: ['entries', 'identifications', 'photos'],
  photoCount: 2,
  hasAuthRecord: true,
};
const NO_DATA = { collections: [], photoCount: 0, hasAuthRecord: false };

async function createAccountWithData() {
  const client = await createSignedInClient();
  const photoPaths = [createRandomPhotoPath('journal'), createRandomPhotoPath('identify')];
  for (const path of photoPaths) await writePhoto(services, client.uid, path, await createJpeg());
  await seedEntries(services.firestore, client.uid, 3);
  await services.firestore
    .collection(`users/${client.uid}/identifications`)
    .add({ candidates: [] });
  return { ...client, photoPaths };
}

async function describeStoredData({ uid, photoPaths }) {
  const collections = await services.firestore.doc(`users/${uid}`).listCollections();
  const photos = await Promise.all(photoPaths.map((path) => readPhoto(services, uid, path)));
  const { users } = await services.auth.getUsers([{ uid }]);
  return {
    collections: collections.map((collection) => collection.id),
    photoCount: photos.filter(Boolean).length,
    hasAuthRecord: users.length > 0,
  };
}

function runDeleteAccount(uid, { signInAgeSeconds = 0, ...overrides } = {}) {
  const token = { auth_time: 0, iat: signInAgeSeconds };
  return createAccountFunctions({ ...services, ...overrides }).deleteAccount.run({
    auth: { uid, token },
  });
}

async function createUpload(path) {
  return { path, jpegBase64: (await createJpeg()).toString('base64') };
}

describe('after deleteAccount', () => {
  let account;
  let otherAccount;

  beforeAll(async () => {
    [account, otherAccount] = await Promise.all([createAccountWithData(), createAccountWithData()]);
    await account.call('deleteAccount', { uid: otherAccount.uid });
  });

  test('the entries, photos, identifications and auth record are gone', async () => {
    expect(await describeStoredData(account)).toEqual(NO_DATA);
  });

  test('another account is untouched, although the request named it', async () => {
    expect(await describeStoredData(otherAccount)).toEqual(ALL_DATA);
  });

  test('a repeated call succeeds', async () => {
    await expect(account.call('deleteAccount')).resolves.toBeNull();
  });

  test('the unexpired token cannot write an entry', async () => {
    const write = createJournalServer(account.firestore, account.uid).putRevision(
      createRevision(),
      null,
    );
    await expect(write).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('the unexpired token cannot upload a photo', async () => {
    const upload = account.call('putPhoto', await createUpload(account.photoPaths[0]));
    await expect(upload).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  });
});

test('a guest is refused', async () => {
  await expect(createGuestClient().call('deleteAccount')).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

test('a session without a recent password entry is refused and loses nothing', async () => {
  const account = await createAccountWithData();

  await expect(runDeleteAccount(account.uid, { signInAgeSeconds: 3600 })).rejects.toThrow(
    'reauthenticate',
  );

  expect(await describeStoredData(account)).toEqual(ALL_DATA);
});

const rejectStep = () => Promise.reject(new Error('Interrupted'));

test.each([
  ['photo removal', { blobStore: { removeDirectory: rejectStep } }],
  ['auth record removal', { auth: { deleteUser: rejectStep } }],
])('a deletion interrupted at %s completes when it is repeated', async (_step, overrides) => {
  const account = await createAccountWithData();
  await expect(runDeleteAccount(account.uid, overrides)).rejects.toHaveProperty('code', 'internal');

  await account.call('deleteAccount');

  expect(await describeStoredData(account)).toEqual(NO_DATA);
});

test('an upload that was authorized before the deletion leaves no photo', async () => {
  const account = await createAccountWithData();
  const blobStore = {
    ...services.blobStore,
    async putBlob(key, bytes) {
      await runDeleteAccount(account.uid);
      await services.blobStore.putBlob(key, bytes);
    },
  };

  const upload = createPhotoFunctions({ ...services, blobStore }).putPhoto.run({
    data: await createUpload(account.photoPaths[0]),
    auth: { uid: account.uid },
  });

  await expect(upload).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await describeStoredData(account)).toEqual(NO_DATA);
});
