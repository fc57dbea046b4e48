/**
 * Stores the signed-in user's photos. `path` is relative to that user. Each call belongs to the
 * user who is signed in when it starts, and must never reach an account that signs in later.
 */
export interface MediaStore {
  put(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to a `data:` or local URI. Rejects with code `not-found` when `path` does not exist. */
  url(path: string): Promise<string>;
  /** Succeeds when `path` does not exist. */
  remove(path: string): Promise<void>;
}
