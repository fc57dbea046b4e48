import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { findLeakedFields, PRIVATE_DATA, PRIVATE_MESSAGE } from '@/test/support/privateData';

import { defineCallable } from '../defineCallable';

jest.mock('firebase-functions/logger', () => ({ write: jest.fn(), warn: jest.fn() }));

/** Resolves to the error that a callable raises when its handler throws `thrownValue`. */
function runFailingCallable(thrownValue) {
  return defineCallable({}, () => Promise.reject(thrownValue))
    .run({})
    .catch((error) => error);
}

beforeEach(() => jest.clearAllMocks());

test('logs the name, code and stack frames of an unexpected error', async () => {
  await runFailingCallable(Object.assign(new TypeError('Invalid entry'), { code: 5 }));

  expect(logger.write).toHaveBeenCalledWith({
    severity: 'ERROR',
    message: expect.stringMatching(/^TypeError: code=5\n {4}at .*defineCallable\.test\.ts/),
  });
});

test.each([
  ['an error', new Error(PRIVATE_MESSAGE)],
  ['a string', PRIVATE_MESSAGE],
  ['an object', PRIVATE_DATA],
])('logs no private data when the handler throws %s', async (_, thrownValue) => {
  await runFailingCallable(thrownValue);

  expect(logger.write).toHaveBeenCalledTimes(1);
  expect(findLeakedFields(JSON.stringify(logger.write.mock.calls))).toEqual([]);
});

test('passes an HttpsError to the caller unchanged', async () => {
  const error = new HttpsError('invalid-argument', 'radiusKm is invalid');

  expect(await runFailingCallable(error)).toBe(error);
});

test('logs a missing setting for the operator', async () => {
  await runFailingCallable(new HttpsError('failed-precondition', 'VISION_URL is not set'));

  expect(logger.warn).toHaveBeenCalledWith('VISION_URL is not set');
});
