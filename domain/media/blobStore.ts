/** Server-side byte storage. A key is a slash-separated path. */
export interface BlobStore {
  putBlob(key: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  getBlob(key: string): Promise<Uint8Array | null>;
  removeBlob(key: string): Promise<void>;
}
