import { toByteArray } from 'base64-js';
import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from '@/domain/media/photoFiles';

import { EXPORT_DIRECTORY } from './shareFile';

const ROOT_DIRECTORY = 'photos';
/** The last three names are fixed by expo-image-picker, expo-image-manipulator and expo-print. */
const TEMPORARY_DIRECTORIES = [EXPORT_DIRECTORY, 'ImagePicker', 'ImageManipulator', 'Print'];

function getFile(key: string): File {
  return new File(Paths.document, ROOT_DIRECTORY, key);
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

async function readUri(uri: string): Promise<Uint8Array> {
  if (uri.startsWith('data:')) return toByteArray(uri.slice(uri.indexOf(',') + 1));
  return new File(uri).bytes();
}

/** Writes through a temporary file, so that a crash or a full disk leaves no truncated photo. */
async function writeBytes(key: string, bytes: Uint8Array): Promise<void> {
  const temporaryFile = getFile(`${key}.tmp`);
  temporaryFile.create({ intermediates: true, overwrite: true });
  temporaryFile.write(bytes);
  temporaryFile.moveSync(getFile(key), { overwrite: true });
}

/** Keeps photos in the document directory, which the OS does not clear as it does the cache. */
export function createPhotoFiles(): PhotoFiles {
  return {
    writeBytes,
    async importFile(sourceUri, key) {
      await writeBytes(key, await readUri(sourceUri));
    },
    async copyFile(sourceKey, targetKey) {
      await writeBytes(targetKey, await getFile(sourceKey).bytes());
    },
    async readBytes(key) {
      const file = getFile(key);
      return file.exists ? file.bytes() : null;
    },
    async getUri(key) {
      const file = getFile(key);
      return file.exists ? file.uri : null;
    },
    async removeFile(key) {
      const file = getFile(key);
      if (file.exists) file.delete();
    },
    async removeDirectory(directoryKey) {
      deleteDirectory(new Directory(Paths.document, ROOT_DIRECTORY, directoryKey));
    },
    async removeTemporaryFiles() {
      for (const name of TEMPORARY_DIRECTORIES) deleteDirectory(new Directory(Paths.cache, name));
    },
    async getFreeByteCount() {
      return Paths.availableDiskSpace;
    },
  };
}
