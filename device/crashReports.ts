import * as Sentry from '@sentry/react-native';

/** Records the function's name and error code only: arguments can hold photos and coordinates. */
export function reportFailedCall(functionName: string, errorCode: string): void {
  Sentry.captureMessage(`${functionName} failed: ${errorCode}`, 'error');
}

export function reportUnhandledError(error: Error): void {
  Sentry.captureException(error);
}
