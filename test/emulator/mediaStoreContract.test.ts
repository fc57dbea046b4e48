import { signOut, updateCurrentUser } from 'firebase/auth';

import { createLocalMediaStore } from '@/dev/media/localMediaStore';
import { getFirebase } from '@/firebase/client';
import { createCallableMediaStore } from '@/release/callableMediaStore';
import { createSignedInClient } from '@/test/support/emulatorClient';
import { createJpeg, createRandomPhotoPath } from '@/test/support/jpegFactory';
import { createMemoryPhotoFiles } from '@/test/support/memoryPhotoFiles';

jest.mock('@/firebase/client', () => ({ getFirebase: jest.fn() }));
jest.mock('@/device/crashReports', () => ({ reportFailedCall: jest.fn() }));

const NOT_FOUND = { code: 'functions/not-found' };

describe.each([
  ['callable', createCallableMediaStore],
  ['local', createLocalMediaStore],
])('the %s MediaStore', (_name, createMediaStore) => {
  const photoFiles = createMemoryPhotoFiles();
  const mediaStore = createMediaStore(photoFiles);
  const path = createRandomPhotoPath();
  let client;
  let jpeg;

  beforeEach(async () => {
    [client, jpeg] = await Promise.all([createSignedInClient(), createJpeg()]);
    getFirebase.mockReturnValue(client);
  });

  test('url resolves to the bytes that were put', async () => {
    await mediaStore.put(path, jpeg);
    expect(photoFiles.readUri(await mediaStore.url(path))).toEqual(jpeg);
  });

  test('a second put replaces the bytes', async () => {
    const replacement = await createJpeg('white');
    await mediaStore.put(path, jpeg);
    await mediaStore.put(path, replacement);
    expect(photoFiles.readUri(await mediaStore.url(path))).toEqual(replacement);
  });

  test("the same user's second device reads the photo", async () => {
    await mediaStore.put(path, jpeg);
    const secondFiles = createMemoryPhotoFiles();
    expect(secondFiles.readUri(await createMediaStore(secondFiles).url(path))).toEqual(jpeg);
  });

  test('url rejects after remove', async () => {
    await mediaStore.put(path, jpeg);
    await mediaStore.remove(path);
    await expect(mediaStore.url(path)).rejects.toMatchObject(NOT_FOUND);
  });

  test('remove succeeds for a missing path', async () => {
    await expect(mediaStore.remove(path)).resolves.toBeUndefined();
  });

  test('a refused put stores nothing', async () => {
    await expect(mediaStore.put(path, Buffer.from('text'))).rejects.toThrow('JPEG');
    await expect(mediaStore.url(path)).rejects.toMatchObject(NOT_FOUND);
  });

  test('url rejects after sign-out', async () => {
    await mediaStore.put(path, jpeg);
    await signOut(client.auth);
    await expect(mediaStore.url(path)).rejects.toThrow('signed-in user');
  });

  test('the next account on the device cannot read the photo', async () => {
    await mediaStore.put(path, jpeg);
    await updateCurrentUser(client.auth, (await createSignedInClient()).auth.currentUser);
    await expect(mediaStore.url(path)).rejects.toMatchObject(NOT_FOUND);
  });

  test("a put that is sent with the next account's token is refused", async () => {
    const nextClient = await createSignedInClient();
    getFirebase.mockReturnValue({ auth: client.auth, functions: nextClient.functions });

    await expect(mediaStore.put(path, jpeg)).rejects.toThrow('expectedUserId');

    await expect(nextClient.call('getPhoto', { path })).rejects.toMatchObject(NOT_FOUND);
  });
});
