import { randomUUID } from 'node:crypto';

/** PhotoFiles in memory, with a cache directory for picker results and a movable `rootUri`. */
export function createMemoryPhotoFiles() {
  const photoFiles = {
    files: new Map(),
    cacheFiles: new Map(),
    rootUri: 'file:///documents/',
    isFull: false,

    addCacheFile(bytes) {
      const uri = `file:///cache/${randomUUID()}.jpg`;
      photoFiles.cacheFiles.set(uri, bytes);
      return uri;
    },
    readUri(uri) {
      if (uri.startsWith('data:')) return Buffer.from(uri.split(',')[1], 'base64');
      const bytes = uri.startsWith(photoFiles.rootUri)
        ? photoFiles.files.get(uri.slice(photoFiles.rootUri.length))
        : photoFiles.cacheFiles.get(uri);
      if (!bytes) throw new Error(`No file exists at uri=${uri}`);
      return Buffer.from(bytes);
    },

    importFile: async (sourceUri, key) => photoFiles.writeBytes(key, photoFiles.readUri(sourceUri)),
    copyFile: (sourceKey, key) => photoFiles.importFile(photoFiles.rootUri + sourceKey, key),
    readBytes: async (key) => photoFiles.files.get(key) ?? null,
    getUri: async (key) => (photoFiles.files.has(key) ? photoFiles.rootUri + key : null),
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
