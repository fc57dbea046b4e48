/** Stores the signed-in user's photos. `path` is relative to that user. */
export interface MediaStore {
  put(path: string, bytes: Uint8Array): Promise<void>;
  url(path: string): Promise<string>;
  remove(path: string): Promise<void>;
}
