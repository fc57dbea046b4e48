import * as Sentry from '@sentry/react-native';

import { filterCrashEvent } from './crashEventFilter';

/** Without a `dsn` the SDK is never started, and the report functions do nothing. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    beforeSend: (event, hint) => filterCrashEvent(event, hint.originalException),
    sendDefaultPii: false,
    // Breadcrumbs record console output and request URLs.
    maxBreadcrumbs: 0,
    // Native events bypass beforeSend, and a map SDK's exception can quote coordinates.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
  });
}

/** Records the function's name and error code only: arguments can hold photos and coordinates. */
export function reportFailedCall(functionName: string, errorCode: string): void {
  Sentry.captureMessage(`${functionName} failed: ${errorCode}`, {
    level: 'error',
    tags: { functionName, errorCode },
  });
}

export function reportUnhandledError(error: Error): void {
  Sentry.captureException(error);
}
