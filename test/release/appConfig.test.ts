import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { LANGUAGES } from '@/content/languages';
import { appSettingsSchema } from '@/release/appSettings';

const STORE_SETTINGS = {
  FIREBASE_PROJECT_ID: 'demo-store',
  FIREBASE_API_KEY: ' firebase-key\n',
  FIREBASE_APP_ID: 'firebase-app',
  FUNCTIONS_REGION: 'europe-west3',
  GOOGLE_MAPS_IOS_KEY: 'ios-map-key',
  GOOGLE_MAPS_ANDROID_KEY: 'android-map-key',
  SENTRY_DSN: 'https://public@sentry.invalid/1',
  SENTRY_ORG: 'organization',
  SENTRY_PROJECT: 'project',
};
const SECRET = 'secret-value';
const SECRET_SETTINGS = { SENTRY_AUTH_TOKEN: SECRET, WEATHER_KEY: SECRET, VISION_KEY: SECRET };

const configJson = execFileSync('expo', ['config', '--type', 'introspect', '--json'], {
  encoding: 'utf8',
  env: {
    ...process.env,
    ...STORE_SETTINGS,
    ...SECRET_SETTINGS,
    APP_VARIANT: '',
    EXPO_NO_DOTENV: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  },
});
const config = JSON.parse(configJson);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const usageDescriptionKeys = Object.keys(ios.infoPlist)
  .filter((key) => key.endsWith('UsageDescription'))
  // expo-dev-client adds this one, and a build phase that removes it from release builds.
  .filter((key) => key !== 'NSLocalNetworkUsageDescription')
  .sort();

test('embeds the settings that the release entry point reads, without surrounding whitespace', () => {
  expect(appSettingsSchema.validateSync(config.extra)).toMatchObject({
    firebase: { projectId: 'demo-store', apiKey: 'firebase-key', appId: 'firebase-app' },
    functionsRegion: 'europe-west3',
    sentryDsn: STORE_SETTINGS.SENTRY_DSN,
  });
});

test('embeds no secret', () => {
  expect(configJson).not.toContain(SECRET);
});

test('gives each platform its map key', () => {
  expect(ios.infoPlist.GMSApiKey).toBe('ios-map-key');
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-map-key' },
  });
});

test('declares only the Android permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    // expo-image-picker refuses to open the camera without it on Android 9 and older.
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('declares only the iOS permissions that the app needs', () => {
  expect(usageDescriptionKeys).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    // Never requested, but the App Store requires it because expo-location links Core Motion.
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each(LANGUAGES)('has every iOS permission text in $name', ({ code }) => {
  const texts = JSON.parse(readFileSync(config.locales[code], 'utf8')).ios;

  expect(Object.keys(texts).sort()).toEqual(usageDescriptionKeys);
});

test('raises the AsyncStorage limit on Android to at least 200 MB', () => {
  const property = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');

  expect(Number(property.value)).toBeGreaterThanOrEqual(200);
});
