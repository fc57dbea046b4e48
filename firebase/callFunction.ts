import { httpsCallable } from 'firebase/functions';

import { reportFailedCall } from '@/device/crashReports';
import { getErrorCode } from '@/domain/errorCode';
import { SECOND_MS } from '@/domain/time/clock';
import { applyTimeout } from '@/domain/time/timeout';

import { getFirebase } from './client';

const CALL_TIMEOUT_MS = 30 * SECOND_MS;

export async function callFunction<Request, Response>(
  name: string,
  data: Request,
): Promise<Response> {
  const invokeCallable = httpsCallable<Request, Response>(getFirebase().functions, name);
  try {
    // The SDK's own timeout starts only after the ID token is fetched.
    const result = await applyTimeout(invokeCallable(data), CALL_TIMEOUT_MS);
    return result.data;
  } catch (error) {
    reportFailedCall(name, getErrorCode(error));
    throw error;
  }
}
