/**
 * The app's own JPEG files. A key is a slash-separated relative path: iOS moves the document
 * directory on update, so persist keys and never the URIs from `getUri`.
 */
export interface PhotoFiles {
  /** Copies a local or `data:` URI to `key`. */
  importFile(sourceUri: string, key: string): Promise<void>;
  writeBytes(key: string, bytes: Uint8Array): Promise<void>;
  /** Rejects when `sourceKey` does not exist. */
  copyFile(sourceKey: string, targetKey: string): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  readBytes(key: string): Promise<Uint8Array | null>;
  /** Resolves to a displayable URI, or to null when `key` does not exist. */
  getUri(key: string): Promise<string | null>;
  /** Succeeds when `key` does not exist. */
  removeFile(key: string): Promise<void>;
  /** Recursive. Succeeds when `directory` does not exist. */
  removeDirectory(directory: string): Promise<void>;
  /** Removes the picked photos, reports and exports from the cache directory. */
  removeTemporaryFiles(): Promise<void>;
  getFreeByteCount(): Promise<number>;
}

/** Holds all of an account's files, so that one removal clears the account. */
export function getAccountDirectory(userId: string): string {
  return `accounts/${userId}`;
}

export function getAccountFileKey(userId: string, relativePath: string): string {
  return `${getAccountDirectory(userId)}/${relativePath}`;
}
