import { File, Paths } from 'expo-file-system';

import { createPhotoFiles } from '@/device/photoFiles';

const BYTES = [0xff, 0xd8, 0xff, 0x00];
const KEY = 'accounts/owner/journal/entry/photo.jpg';
const photoFiles = createPhotoFiles();

async function readByteList(key) {
  return [...(await photoFiles.readBytes(key))];
}

function writePhoto(key = KEY, bytes = BYTES) {
  return photoFiles.writeBytes(key, Uint8Array.from(bytes));
}

afterEach(async () => {
  jest.restoreAllMocks();
  await photoFiles.removeDirectory('accounts');
});

test('a photo is stored in the document directory under its key', async () => {
  await writePhoto();
  expect(await photoFiles.getUri(KEY)).toBe(`${Paths.document.uri}photos/${KEY}`);
});

test('a second write replaces the bytes', async () => {
  await writePhoto();
  await writePhoto(KEY, [1]);
  expect(await readByteList(KEY)).toEqual([1]);
});

test('a failed write leaves no file at the key', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  await expect(writePhoto()).rejects.toThrow('No space');

  expect(await photoFiles.getUri(KEY)).toBeNull();
});

test('an imported picker result survives the removal of the cache file', async () => {
  const cacheFile = new File(Paths.cache, 'picked.jpg');
  cacheFile.write(Uint8Array.from(BYTES));

  await photoFiles.importFile(cacheFile.uri, KEY);
  cacheFile.delete();

  expect(await readByteList(KEY)).toEqual(BYTES);
});

test('a data URI is imported as its decoded bytes', async () => {
  await photoFiles.importFile('data:image/jpeg;base64,/9j/AA==', KEY);
  expect(await readByteList(KEY)).toEqual(BYTES);
});

test('a copy survives the removal of its source', async () => {
  await writePhoto('accounts/owner/draft.jpg');

  await photoFiles.copyFile('accounts/owner/draft.jpg', KEY);
  await photoFiles.removeFile('accounts/owner/draft.jpg');

  expect(await photoFiles.getUri('accounts/owner/draft.jpg')).toBeNull();
  expect(await readByteList(KEY)).toEqual(BYTES);
});

test('a missing key reads as null', async () => {
  expect(await photoFiles.readBytes(KEY)).toBeNull();
});

test('removing a missing key succeeds', async () => {
  await expect(photoFiles.removeFile(KEY)).resolves.toBeUndefined();
});

test("removing an account's directory keeps the other accounts' files", async () => {
  await writePhoto();
  await writePhoto('accounts/owner2/photo.jpg');

  await photoFiles.removeDirectory('accounts/owner');

  expect(await photoFiles.getUri(KEY)).toBeNull();
  expect(await readByteList('accounts/owner2/photo.jpg')).toEqual(BYTES);
});
