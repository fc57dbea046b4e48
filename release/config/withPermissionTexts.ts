import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { ConfigPlugin } from 'expo/config-plugins';

import englishTexts from '../../content/locales/en/permissions.json';

const LOCALES_DIRECTORY = 'content/locales';

/** Adds each language's permission texts for iOS. Android's dialogs have no app-supplied text. */
export const withPermissionTexts: ConfigPlugin<string> = (config, projectRoot) => {
  const localeFiles = readdirSync(join(projectRoot, LOCALES_DIRECTORY), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => [name, `./${LOCALES_DIRECTORY}/${name}/permissions.json`]);
  return {
    ...config,
    locales: Object.fromEntries(localeFiles),
    ios: {
      ...config.ios,
      infoPlist: {
        ...config.ios?.infoPlist,
        ...englishTexts.ios,
        CFBundleAllowMixedLocalizations: true,
      },
    },
  };
};
