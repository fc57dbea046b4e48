import { withDangerousMod, type ConfigPlugin, type ModPlatform } from 'expo/config-plugins';

import type { Settings } from '../../functions/services';
import { assertSettingsPresent } from '../requiredSettings';

interface SettingsCheckOptions {
  platform: ModPlatform;
  settings: Settings;
  requiredNames: string[];
}

/**
 * Stops a native build for `platform` when a setting is missing. A dangerous mod runs in
 * `expo prebuild` only, so `expo export` and `expo config` need no settings.
 */
export const withSettingsCheck: ConfigPlugin<SettingsCheckOptions> = (
  config,
  { platform, settings, requiredNames },
) =>
  withDangerousMod(config, [
    platform,
    (modConfig) => {
      assertSettingsPresent(settings, requiredNames, 'Set them in .env or the build environment.');
      return modConfig;
    },
  ]);
