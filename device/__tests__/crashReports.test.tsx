import * as Sentry from '@sentry/react-native';
import { NativeModules } from 'react-native';

import { findLeakedFields, PRIVATE_DATA, PRIVATE_MESSAGE } from '@/test/support/privateData';

import { reportFailedCall, reportUnhandledError, startCrashReports } from '../crashReports';

// The JavaScript SDK is real. Only the native module, which uploads each envelope, is a mock.
jest.mock('@sentry/react-native', () => {
  jest.requireActual('react-native').NativeModules.RNSentry = {
    initNativeSdk: jest.fn(async () => true),
    captureEnvelope: jest.fn(async () => true),
    fetchNativeDeviceContexts: jest.fn(async () => null),
    fetchNativeRelease: async () => ({ id: 'com.afterrain.app', version: '1.0.0', build: '7' }),
    fetchNativeSdkInfo: async () => null,
    fetchModules: async () => null,
    disableNativeFramesTracking: jest.fn(),
  };
  // The SDK starts an interval on import, which would keep Jest running.
  jest.useFakeTimers({ advanceTimers: true });
  return jest.requireActual('@sentry/react-native');
});

const DSN = 'https://public@sentry.invalid/1';
const { RNSentry } = NativeModules;

/** Runs `report`, and returns the one envelope that the SDK hands to the native uploader. */
async function captureEnvelope(report) {
  RNSentry.captureEnvelope.mockClear();
  await report();
  await Sentry.flush();
  expect(RNSentry.captureEnvelope).toHaveBeenCalledTimes(1);
  const text = Buffer.from(RNSentry.captureEnvelope.mock.calls[0][0], 'base64').toString();
  return { text, event: JSON.parse(text.split('\n')[2]) };
}

afterAll(() => jest.useRealTimers());

describe('without a DSN', () => {
  test('neither starts the SDK nor sends a report', async () => {
    startCrashReports(undefined);
    reportFailedCall('searchForests', 'unavailable');
    reportUnhandledError(new Error('Render failed'));
    await Sentry.flush();

    expect(Sentry.getClient()).toBeUndefined();
    expect(RNSentry.initNativeSdk).not.toHaveBeenCalled();
    expect(RNSentry.captureEnvelope).not.toHaveBeenCalled();
  });
});

describe('with a DSN', () => {
  beforeAll(() => {
    // In development mode the SDK would request symbolication from Metro.
    global.__DEV__ = false;
    ErrorUtils.setGlobalHandler(jest.fn());
    RNSentry.fetchNativeDeviceContexts.mockResolvedValue({
      user: { email: PRIVATE_DATA.email },
      breadcrumbs: [{ message: PRIVATE_MESSAGE }],
      extra: PRIVATE_DATA,
      contexts: {
        os: { name: 'iOS', version: '26.1' },
        device: { model: 'iPhone17,3', name: PRIVATE_DATA.email },
      },
    });
    startCrashReports(DSN);
  });

  test('reports a failed call by function name and error code', async () => {
    const { text, event } = await captureEnvelope(() => reportFailedCall('identify', 'not-found'));

    expect(text).toContain('identify failed: not-found');
    expect(event.tags).toEqual({ functionName: 'identify', errorCode: 'not-found' });
  });

  test('reports an uncaught error with its type, code, stack positions, release and device', async () => {
    const error = Object.assign(new RangeError('Invalid length'), { code: 'ERR_LENGTH' });

    const { event } = await captureEnvelope(() => ErrorUtils.getGlobalHandler()(error, true));

    expect(event).toMatchObject({
      level: 'fatal',
      release: 'com.afterrain.app@1.0.0+7',
      contexts: { os: { name: 'iOS', version: '26.1' }, device: { model: 'iPhone17,3' } },
      exception: {
        values: [{ type: 'RangeError', value: 'code=ERR_LENGTH', mechanism: { handled: false } }],
      },
    });
    expect(event.exception.values[0].stacktrace.frames.at(-1)).toMatchObject({
      filename: expect.stringMatching(/^app:\/\/\/.+bundle$/),
      lineno: expect.any(Number),
      colno: expect.any(Number),
    });
  });

  test.each([
    ['an error message', new Error(PRIVATE_MESSAGE)],
    ['a cause', new Error('Save failed', { cause: new Error(PRIVATE_MESSAGE) })],
    ['an error name', Object.assign(new Error('Named'), { name: PRIVATE_DATA.email })],
    ['an error code', Object.assign(new Error('Coded'), { code: PRIVATE_DATA.lat })],
    ['a thrown object', { entry: PRIVATE_DATA }],
    ['a thrown string', `Rejected: ${PRIVATE_MESSAGE}`],
  ])('sends no photo, note, e-mail address or coordinate from %s', async (_, thrownValue) => {
    const { text } = await captureEnvelope(() => reportUnhandledError(thrownValue));

    expect(findLeakedFields(text)).toEqual([]);
  });

  test('disables the native reports that would bypass the filter', () => {
    expect(RNSentry.initNativeSdk).toHaveBeenCalledWith(
      expect.objectContaining({ dsn: DSN, enableNativeCrashHandling: false, maxBreadcrumbs: 0 }),
    );
  });
});
