import { tmpdir } from 'node:os';

import { compileModsAsync } from 'expo/config-plugins';

import appJson from '@/app.json';

import { withBuildSettings } from '../config/withBuildSettings';

const ANDROID_SETTINGS = {
  FIREBASE_PROJECT_ID: 'demo-store',
  FIREBASE_API_KEY: 'firebase-key',
  FIREBASE_APP_ID: 'firebase-app',
  GOOGLE_MAPS_ANDROID_KEY: 'map-key',
};

/** Runs the settings check the way that `expo prebuild` does. It writes no file. */
function runNativeMods(platform, settings) {
  const config = withBuildSettings(appJson.expo, settings);
  return compileModsAsync(config, { projectRoot: tmpdir(), platforms: [platform] });
}

test('a store build names every missing setting', async () => {
  await expect(runNativeMods('ios', {})).rejects.toThrow(
    'Missing settings: FIREBASE_PROJECT_ID, FIREBASE_API_KEY, FIREBASE_APP_ID, GOOGLE_MAPS_IOS_KEY.',
  );
});

test('a blank setting counts as missing', async () => {
  await expect(
    runNativeMods('android', { ...ANDROID_SETTINGS, FIREBASE_API_KEY: ' ' }),
  ).rejects.toThrow('Missing settings: FIREBASE_API_KEY.');
});

test("a store build needs neither Sentry nor the other platform's map key", async () => {
  await expect(runNativeMods('android', ANDROID_SETTINGS)).resolves.toHaveProperty(
    'extra.firebase.projectId',
    'demo-store',
  );
});

test('a DSN requires the settings for the source map upload', async () => {
  const settings = { ...ANDROID_SETTINGS, SENTRY_DSN: 'https://public@sentry.invalid/1' };

  await expect(runNativeMods('android', settings)).rejects.toThrow(
    'Missing settings: SENTRY_ORG, SENTRY_PROJECT, SENTRY_AUTH_TOKEN.',
  );
});

test('a development build requires only the map key', async () => {
  await expect(runNativeMods('android', { APP_VARIANT: 'development' })).rejects.toThrow(
    'Missing settings: GOOGLE_MAPS_ANDROID_KEY.',
  );
});

test('a development build has identifiers of its own', () => {
  expect(withBuildSettings(appJson.expo, { APP_VARIANT: 'development' })).toMatchObject({
    ios: { bundleIdentifier: `${appJson.expo.ios.bundleIdentifier}.dev` },
    android: { package: `${appJson.expo.android.package}.dev` },
  });
});
