import { createHash } from 'node:crypto';

/** The first `digitCount` hexadecimal digits of the SHA-256 of `content`. */
export function computeHash(content: string | Uint8Array, digitCount = 64): string {
  return createHash('sha256').update(content).digest('hex').slice(0, digitCount);
}
