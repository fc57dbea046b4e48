/** Server-side byte storage. A key is a slash-separated path. */
export interface BlobStore {
  /** With `expiresAt`, the store deletes the blob some time after that instant. */
  putBlob(key: string, bytes: Uint8Array, expiresAt?: Date): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  getBlob(key: string): Promise<Uint8Array | null>;
  removeBlob(key: string): Promise<void>;
  /** Removes every blob whose key starts with `directory` and a slash. */
  removeDirectory(directory: string): Promise<void>;
}
