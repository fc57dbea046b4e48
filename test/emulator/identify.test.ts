import { doc, getDoc, setLogLevel, updateDoc } from 'firebase/firestore/lite';

import { isUuid } from '@/domain/uuid';
import { createGuestClient, createSignedInClient } from '@/test/support/emulatorClient';
import { createRandomPhotoPath } from '@/test/support/jpegFactory';
import { createScenarioPhoto, getModelRequestCount } from '@/test/support/vision';

let owner;
let otherUser;
let photos;
let photoKeys;
let response;

function createPhotoKey() {
  return createRandomPhotoPath('identify');
}

function getRecordReference(client) {
  return doc(client.firestore, `users/${owner.uid}/identifications/${response.identificationId}`);
}

beforeAll(async () => {
  // The SDK logs every denied request.
  setLogLevel('silent');
  [owner, otherUser] = await Promise.all([createSignedInClient(), createSignedInClient()]);
  photos = await Promise.all([createScenarioPhoto('deathCap'), createScenarioPhoto('deathCap')]);
  photoKeys = photos.map(createPhotoKey);
  for (const [index, path] of photoKeys.entries()) {
    await owner.call('putPhoto', { path, jpegBase64: photos[index].toString('base64') });
  }
  response = await owner.call('identify', { photoKeys });
});

test('acceptance check 7: returns three candidates and the red warning', () => {
  expect(response).toMatchObject({
    danger: true,
    candidates: [
      { speciesId: 'amanita-phalloides', hazard: 'deadly' },
      { speciesId: 'russula-virescens' },
      { speciesId: null, name: 'Russula heterophylla' },
    ],
  });
});

test('the uploaded bytes reach the model', async () => {
  expect(await Promise.all(photos.map(getModelRequestCount))).toEqual([1, 1]);
});

test('the owner can read the IdentificationRequest', async () => {
  const record = (await getDoc(getRecordReference(owner))).data();
  expect(isUuid(record.id)).toBe(true);
  expect(record).toMatchObject({
    userId: owner.uid,
    photoPaths: photoKeys,
    status: 'done',
    candidates: response.candidates,
  });
});

test('another user cannot read the IdentificationRequest', async () => {
  await expect(getDoc(getRecordReference(otherUser))).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('the owner cannot change the result', async () => {
  await expect(updateDoc(getRecordReference(owner), { danger: false })).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('rejects a guest', async () => {
  await expect(createGuestClient().call('identify', { photoKeys })).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

test("rejects another user's photo keys", async () => {
  await expect(otherUser.call('identify', { photoKeys })).rejects.toMatchObject({
    code: 'functions/not-found',
  });
});

test.each([
  ['no keys', []],
  ['four keys', Array.from({ length: 4 }, createPhotoKey)],
  ['a key outside the stated forms', [`../${createPhotoKey()}`]],
  ['a string for a list', createPhotoKey()],
])('rejects %s', async (_description, invalidKeys) => {
  await expect(owner.call('identify', { photoKeys: invalidKeys })).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});
