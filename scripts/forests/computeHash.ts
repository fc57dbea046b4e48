import { createHash } from 'node:crypto';

/** The first `length` hexadecimal digits of the SHA-256 of `text`. */
export function computeHash(text: string, length: number): string {
  return createHash('sha256').update(text).digest('hex').slice(0, length);
}
