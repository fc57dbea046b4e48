import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

import { getErrorCode } from '@/domain/errorCode';

/** Class names, function names and error codes. No e-mail address, number or sentence matches. */
const IDENTIFIER_PATTERN = /^[A-Za-z][\w-]{0,63}$/;
const BUNDLE_FILENAMES = ['app:///main.jsbundle', 'app:///index.android.bundle'];

/**
 * Rebuilds `event` from an allowlist. Error messages are replaced by the code of `thrownValue`,
 * because a library can quote any value in them and no pattern recognizes a user's note.
 */
export function filterCrashEvent(event: ErrorEvent, thrownValue: unknown): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  const metadata: ErrorEvent = {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
  };

  if (event.tags?.functionName) {
    const functionName = filterIdentifier(event.tags.functionName);
    const errorCode = filterIdentifier(event.tags.errorCode);
    const message = `${functionName} failed: ${errorCode}`;
    return { ...metadata, message, tags: { functionName, errorCode } };
  }

  const errorCode = filterIdentifier(getErrorCode(thrownValue));
  const values = event.exception?.values?.map((exception) => filterException(exception, errorCode));
  return { ...metadata, exception: { values } };
}

function filterException(exception: Exception, errorCode: string): Exception {
  const { type, mechanism, stacktrace } = exception;
  return {
    type: filterIdentifier(type),
    value: `code=${errorCode}`,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: filterFrames(stacktrace?.frames ?? []) },
  };
}

/**
 * Keeps positions only: the stack parser also turns lines of a multi-line message into frames.
 * Sentry restores the function names from the source map.
 */
function filterFrames(frames: StackFrame[]): StackFrame[] {
  return frames
    .filter((frame) => frame.colno !== undefined)
    .map(({ filename, lineno, colno, in_app }) => ({
      filename: BUNDLE_FILENAMES.find((bundleFilename) => bundleFilename === filename),
      lineno,
      colno,
      in_app,
    }));
}

function filterIdentifier(value: unknown): string {
  return typeof value === 'string' && IDENTIFIER_PATTERN.test(value) ? value : 'unknown';
}
