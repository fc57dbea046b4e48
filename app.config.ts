// Expo compiles only this file; tsx compiles the TypeScript that it imports.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withPlugins } from 'expo/config-plugins';

import { withAsyncStorageSize } from './release/config/withAsyncStorageSize';
import { withBuildSettings } from './release/config/withBuildSettings';
import { withPermissionTexts } from './release/config/withPermissionTexts';

/** A journal row takes up to 3 kB, so this holds 50,000 finds beside the caches. */
const ASYNC_STORAGE_SIZE_MB = 256;

export default function createAppConfig({ config, projectRoot }: ConfigContext): ExpoConfig {
  return withPlugins(config as ExpoConfig, [
    [withPermissionTexts, projectRoot],
    [withAsyncStorageSize, ASYNC_STORAGE_SIZE_MB],
    [withBuildSettings, process.env],
  ]);
}
