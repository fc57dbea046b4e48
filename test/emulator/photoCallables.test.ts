import sharp from 'sharp';

import { MAX_PHOTO_BYTES, parsePhotoPath } from '@/domain/media/photoPath';
import { DAY_MS } from '@/domain/time/clock';
import { createPhotoFunctions } from '@/functions/photos';
import { createGuestClient, createSignedInClient } from '@/test/support/emulatorClient';
import { createIsolatedServices, getSharedServices } from '@/test/support/emulatorServices';
import {
  createGeotaggedJpeg,
  createJpeg,
  createJpegOfSize,
  createRandomPhotoPath,
} from '@/test/support/jpegFactory';

const CALLABLES = ['putPhoto', 'getPhoto', 'removePhoto'];

let owner;
let otherUser;
let jpeg;

beforeAll(async () => {
  [owner, otherUser, jpeg] = await Promise.all([
    createSignedInClient(),
    createSignedInClient(),
    createJpeg(),
  ]);
});

function createRequest(overrides = {}) {
  return { path: createRandomPhotoPath(), jpegBase64: jpeg.toString('base64'), ...overrides };
}

async function uploadPhoto(client, bytes, path = createRandomPhotoPath()) {
  await client.call('putPhoto', { path, jpegBase64: bytes.toString('base64') });
  return path;
}

async function downloadPhoto(client, path) {
  return Buffer.from((await client.call('getPhoto', { path })).jpegBase64, 'base64');
}

function expectRefusal(call, code) {
  return expect(call).rejects.toMatchObject({ code: expect.stringContaining(code) });
}

describe.each(CALLABLES)('%s', (name) => {
  test('refuses a guest', () =>
    expectRefusal(createGuestClient().call(name, createRequest()), 'unauthenticated'));

  test("refuses a call that started under another user's session", () =>
    expectRefusal(
      otherUser.call(name, createRequest({ expectedUserId: owner.uid })),
      'permission-denied',
    ));

  test("refuses a path into another user's photos", () => {
    const path = `../${otherUser.uid}/${createRandomPhotoPath()}`;
    return expectRefusal(owner.call(name, createRequest({ path })), 'invalid-argument');
  });
});

describe("another user with the path of the owner's photo", () => {
  test('cannot read it, even by naming the owner', async () => {
    const path = await uploadPhoto(owner, jpeg);
    await expectRefusal(otherUser.call('getPhoto', { path, userId: owner.uid }), 'not-found');
  });

  test('cannot remove it', async () => {
    const path = await uploadPhoto(owner, jpeg);
    await otherUser.call('removePhoto', { path });
    expect(await downloadPhoto(owner, path)).toEqual(jpeg);
  });

  test('cannot overwrite it', async () => {
    const path = await uploadPhoto(owner, jpeg);
    await uploadPhoto(otherUser, await createJpeg('white'), path);
    expect(await downloadPhoto(owner, path)).toEqual(jpeg);
  });
});

test('a disabled user is refused', async () => {
  const client = await createSignedInClient();
  await getSharedServices().auth.updateUser(client.uid, { disabled: true });
  await expectRefusal(uploadPhoto(client, jpeg), 'unauthenticated');
});

test('a PNG is refused', async () => {
  await expect(uploadPhoto(owner, await sharp(jpeg).png().toBuffer())).rejects.toThrow('JPEG');
});

test('a photo at the size limit, larger than a Firestore document, is returned unchanged', async () => {
  const largeJpeg = await createJpegOfSize(MAX_PHOTO_BYTES);
  const path = await uploadPhoto(owner, largeJpeg);
  expect((await downloadPhoto(owner, path)).equals(largeJpeg)).toBe(true);
});

test('a photo one byte over the size limit is refused', async () => {
  const upload = uploadPhoto(owner, await createJpegOfSize(MAX_PHOTO_BYTES + 1));
  await expect(upload).rejects.toThrow(`the limit is ${MAX_PHOTO_BYTES}`);
});

test('a geotagged photo is stored without its location', async () => {
  const path = await uploadPhoto(owner, await createGeotaggedJpeg());
  expect(await downloadPhoto(owner, path)).toEqual(jpeg);
});

test('removePhoto keeps a photo that its entry still lists', async () => {
  const path = await uploadPhoto(owner, jpeg);
  const entryPath = `users/${owner.uid}/entries/${parsePhotoPath(path).parentId}`;
  await getSharedServices()
    .firestore.doc(entryPath)
    .set({ photoPaths: [path] });

  await owner.call('removePhoto', { path });

  expect(await downloadPhoto(owner, path)).toEqual(jpeg);
});

/** Runs the callables in-process as `owner`, on an empty database with the given services. */
function createIsolatedClient(overrides) {
  const services = createIsolatedServices({ auth: getSharedServices().auth, ...overrides });
  const functions = createPhotoFunctions(services);
  return {
    services,
    call: (name, data) => functions[name].run({ data, auth: { uid: owner.uid } }),
  };
}

describe('a user at PHOTO_QUOTA', () => {
  async function createFullAccount() {
    const client = createIsolatedClient({ settings: { PHOTO_QUOTA: '1' } });
    return { client, path: await uploadPhoto(client, jpeg) };
  }

  test('cannot add a photo', async () => {
    const { client } = await createFullAccount();
    await expectRefusal(uploadPhoto(client, jpeg), 'resource-exhausted');
  });

  test('can retry an upload whose reply was lost', async () => {
    const { client, path } = await createFullAccount();
    await expect(uploadPhoto(client, jpeg, path)).resolves.toBe(path);
  });

  test('can add a photo after removing one', async () => {
    const { client, path } = await createFullAccount();
    await client.call('removePhoto', { path });
    expect(await downloadPhoto(client, await uploadPhoto(client, jpeg))).toEqual(jpeg);
  });
});

test.each([
  ['identify', DAY_MS],
  ['journal', undefined],
])('the documents of a photo under %s/ have expiresAt=%s', async (kind, expectedExpiryMs) => {
  const client = createIsolatedClient({ clock: { getTime: () => 0 } });
  await uploadPhoto(client, jpeg, createRandomPhotoPath(kind));

  for (const collectionId of ['blobChunks', 'photos']) {
    const { docs } = await client.services.firestore.collectionGroup(collectionId).get();
    expect(docs.map((document) => document.get('expiresAt')?.toMillis())).toEqual([
      expectedExpiryMs,
    ]);
  }
});
