import type { PhotoFiles } from '@/domain/media/photoFiles';

const DATABASE_NAME = 'afterrain-photo-files';
const STORE_NAME = 'files';

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** PhotoFiles on IndexedDB, because expo-file-system does not run in a browser. */
export function createBrowserPhotoFiles(): PhotoFiles {
  const database = openDatabase();
  const objectUrls = new Map<string, string>();

  async function runRequest<T>(
    mode: IDBTransactionMode,
    createRequest: (store: IDBObjectStore) => IDBRequest<T>,
  ): Promise<T> {
    const transaction = (await database).transaction(STORE_NAME, mode);
    const request = createRequest(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  async function readBytes(key: string): Promise<Uint8Array<ArrayBuffer> | null> {
    return (await runRequest('readonly', (store) => store.get(key))) ?? null;
  }

  async function writeBytes(key: string, bytes: Uint8Array): Promise<void> {
    await runRequest('readwrite', (store) => store.put(bytes, key));
    objectUrls.delete(key);
  }

  return {
    readBytes,
    writeBytes,
    async importFile(sourceUri, key) {
      const response = await fetch(sourceUri);
      await writeBytes(key, new Uint8Array(await response.arrayBuffer()));
    },
    async copyFile(sourceKey, targetKey) {
      const bytes = await readBytes(sourceKey);
      if (!bytes) throw new Error('sourceKey does not exist');
      await writeBytes(targetKey, bytes);
    },
    async getUri(key) {
      const bytes = await readBytes(key);
      if (!bytes) return null;
      const objectUrl =
        objectUrls.get(key) ?? URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
      objectUrls.set(key, objectUrl);
      return objectUrl;
    },
    async removeFile(key) {
      await runRequest('readwrite', (store) => store.delete(key));
    },
    async removeDirectory(directory) {
      const keyRange = IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`);
      await runRequest('readwrite', (store) => store.delete(keyRange));
    },
    // A browser keeps picked photos in memory and does not report free disk space.
    removeTemporaryFiles: async () => undefined,
    getFreeByteCount: async () => Infinity,
  };
}
