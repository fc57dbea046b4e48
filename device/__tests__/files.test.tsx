import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createPhotoFiles } from '@/device/photoFiles';
import { shareFile } from '@/device/shareFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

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

test('an imported file survives the removal of its source', async () => {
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

describe('removeTemporaryFiles', () => {
  test.each(['ImagePicker', 'ImageManipulator', 'Print'])(
    'removes the files in %s',
    async (name) => {
      const file = new File(Paths.cache, name, 'file');
      file.create({ intermediates: true });

      await photoFiles.removeTemporaryFiles();

      expect(file.exists).toBe(false);
    },
  );

  test('keeps saved photos', async () => {
    await writePhoto();
    await photoFiles.removeTemporaryFiles();
    expect(await readByteList(KEY)).toEqual(BYTES);
  });
});

describe('shareFile', () => {
  const CSV_FILE = { fileName: 'journal.csv', mimeType: 'text/csv', contents: 'Röhrling,"a\n\nb"' };

  function getLastSharedFile() {
    return new File(shareAsync.mock.lastCall[0]);
  }

  test('shares a file with the given contents', async () => {
    await shareFile(CSV_FILE);
    expect(await getLastSharedFile().text()).toBe(CSV_FILE.contents);
  });

  test('passes the file name and the MIME type to the share sheet', async () => {
    await shareFile(CSV_FILE);
    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/journal\.csv$/), {
      mimeType: 'text/csv',
    });
  });

  test('removes the previous export', async () => {
    await shareFile(CSV_FILE);
    const previousFile = getLastSharedFile();
    await shareFile({ ...CSV_FILE, fileName: 'journal.gpx' });
    expect(previousFile.exists).toBe(false);
  });

  test('the export is removed with the temporary files', async () => {
    await shareFile(CSV_FILE);
    await photoFiles.removeTemporaryFiles();
    expect(getLastSharedFile().exists).toBe(false);
  });
});
