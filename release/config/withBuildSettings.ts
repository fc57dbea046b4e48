import type { ExpoConfig } from 'expo/config';
import type { ConfigPlugin } from 'expo/config-plugins';

import type { Settings } from '../../functions/services';

import { withSettingsCheck } from './withSettingsCheck';

const FIREBASE_SETTINGS = ['FIREBASE_PROJECT_ID', 'FIREBASE_API_KEY', 'FIREBASE_APP_ID'];
const SOURCE_MAP_UPLOAD_SETTINGS = ['SENTRY_ORG', 'SENTRY_PROJECT', 'SENTRY_AUTH_TOKEN'];

/** Applies the settings of docs/configuration.md. A blank setting counts as missing. */
export const withBuildSettings: ConfigPlugin<Settings> = (config, environment) => {
  const settings: Settings = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const isDevelopmentBuild = settings.APP_VARIANT === 'development';
  const sharedNames = isDevelopmentBuild ? [] : listStoreSettings(settings);

  config = isDevelopmentBuild
    ? createDevelopmentVariant(config)
    : createStoreVariant(config, settings);
  config = addMapKeys(config, settings);
  config = withSettingsCheck(config, {
    platform: 'ios',
    settings,
    requiredNames: [...sharedNames, 'GOOGLE_MAPS_IOS_KEY'],
  });
  return withSettingsCheck(config, {
    platform: 'android',
    settings,
    requiredNames: [...sharedNames, 'GOOGLE_MAPS_ANDROID_KEY'],
  });
};

function listStoreSettings(settings: Settings): string[] {
  return [...FIREBASE_SETTINGS, ...(settings.SENTRY_DSN ? SOURCE_MAP_UPLOAD_SETTINGS : [])];
}

/** Identifiers of its own let it install beside the store app without sharing its journal. */
function createDevelopmentVariant(config: ExpoConfig): ExpoConfig {
  return {
    ...config,
    name: `${config.name} Dev`,
    ios: { ...config.ios, bundleIdentifier: `${config.ios?.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android?.package}.dev` },
  };
}

function createStoreVariant(config: ExpoConfig, settings: Settings): ExpoConfig {
  const extra = {
    ...config.extra,
    firebase: {
      projectId: settings.FIREBASE_PROJECT_ID,
      apiKey: settings.FIREBASE_API_KEY,
      appId: settings.FIREBASE_APP_ID,
    },
    functionsRegion: settings.FUNCTIONS_REGION,
    sentryDsn: settings.SENTRY_DSN,
  };
  if (!settings.SENTRY_DSN) return { ...config, extra };

  // The plugin uploads source maps. It reads SENTRY_AUTH_TOKEN itself, which keeps it out of the app.
  return addPlugin({ ...config, extra }, '@sentry/react-native/expo', {
    url: settings.SENTRY_URL,
    organization: settings.SENTRY_ORG,
    project: settings.SENTRY_PROJECT,
  });
}

function addMapKeys(config: ExpoConfig, settings: Settings): ExpoConfig {
  return addPlugin(config, 'react-native-maps', {
    iosGoogleMapsApiKey: settings.GOOGLE_MAPS_IOS_KEY,
    androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_KEY,
  });
}

function addPlugin(config: ExpoConfig, name: string, options: object): ExpoConfig {
  return { ...config, plugins: [...(config.plugins ?? []), [name, options]] };
}
