import { TimeoutError } from './time/timeout';

/** Returns a Firebase error code without its service prefix, such as `unavailable`. */
export function getErrorCode(error: unknown): string {
  if (error instanceof TimeoutError) return 'deadline-exceeded';
  if (error instanceof Error && 'code' in error && typeof error.code === 'string') {
    return error.code.slice(error.code.indexOf('/') + 1);
  }
  return 'unknown';
}
