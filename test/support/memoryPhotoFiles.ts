import { randomUUID } from 'node:crypto';

/** PhotoFiles in memory, with a movable `rootUri`. `files` excludes the drafts' photos. */
export function createMemoryPhotoFiles() {
  const photoFiles = {
    files: new Map(),
    draftFiles: new Map(),
    rootUri: 'file:///documents/',
    isFull: false,
    freeByteCount: Infinity,

    addDraftFile(bytes) {
      const key = `drafts/${randomUUID()}.jpg`;
      photoFiles.draftFiles.set(key, bytes);
      return key;
    },
    readUri(uri) {
      if (uri.startsWith('data:')) return Buffer.from(uri.split(',')[1], 'base64');
      const key = uri.replace(photoFiles.rootUri, '');
      const bytes = photoFiles.files.get(key) ?? photoFiles.draftFiles.get(key);
      if (!bytes) throw new Error(`No file exists at uri=${uri}`);
      return Buffer.from(bytes);
    },

    importFile: async (sourceUri, key) => photoFiles.writeBytes(key, photoFiles.readUri(sourceUri)),
    copyFile: (sourceKey, key) => photoFiles.importFile(photoFiles.rootUri + sourceKey, key),
    readBytes: async (key) => photoFiles.files.get(key) ?? null,
    getUri: async (key) => (photoFiles.files.has(key) ? photoFiles.rootUri + key : null),
    getFreeByteCount: async () => photoFiles.freeByteCount,
    removeTemporaryFiles: async () => undefined,
    async writeBytes(key, bytes) {
      if (photoFiles.isFull) throw new Error('No space left on device');
      photoFiles.files.set(key, bytes);
    },
    async removeFile(key) {
      photoFiles.files.delete(key);
    },
    async removeDirectory(directory) {
      for (const key of photoFiles.files.keys()) {
        if (key.startsWith(`${directory}/`)) photoFiles.files.delete(key);
      }
    },
  };
  return photoFiles;
}
