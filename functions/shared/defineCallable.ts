import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

/** Failures of a setting or an upstream service. Their messages hold no request data. */
const OPERATOR_ERROR_CODES: FunctionsErrorCode[] = [
  'failed-precondition',
  'unavailable',
  'deadline-exceeded',
];
const STACK_FRAME_PATTERN = /^ {4}at .+:\d+:\d+\)?$/;

/** Use instead of `onCall`, which logs an unexpected error's message and so can log user data. */
export function defineCallable<Response>(
  options: CallableOptions,
  handler: (request: CallableRequest) => Promise<Response>,
) {
  return onCall(options, async (request) => {
    try {
      return await handler(request);
    } catch (error) {
      if (!(error instanceof HttpsError)) {
        logger.write({ severity: 'ERROR', message: formatErrorWithoutMessage(error) });
        throw new HttpsError('internal', 'INTERNAL');
      }
      if (OPERATOR_ERROR_CODES.includes(error.code)) logger.warn(error.message);
      throw error;
    }
  });
}

function formatErrorWithoutMessage(error: unknown): string {
  const { name = 'Error', code = 'unknown', message = '', stack = '' } = Object(error);
  const frames = String(stack)
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line) && !String(message).includes(line));
  return [`${name}: code=${code}`, ...frames].join('\n');
}
