import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { getAnalysisLimits } from '@/functions/identify/analysisQuota';
import { getVisionConfig } from '@/functions/identify/visionModel';
import { getPhotoQuota } from '@/functions/photos/photoStorage';
import type { Settings } from '@/functions/services';
import { getWeatherEndpoint } from '@/functions/weather/openMeteo';
import { listWeatherQuotaRules } from '@/functions/weather/weatherQuota';
import { parseSecretSettings, SECRET_NAMES } from '@/release/functions/secretSettings';
import { assertSettingsPresent } from '@/release/requiredSettings';

const REQUIRED_SETTINGS = ['WEATHER_URL', 'VISION_URL', 'VISION_MODEL'];

/** Reads the dotenv files that the Firebase CLI deploys to `projectId`, and validates them. */
export function loadDeploySettings(functionsDirectory: string, projectId: string): Settings {
  const projectFile = join(functionsDirectory, `.env.${projectId}`);
  const settings = {
    ...readDotenvFile(join(functionsDirectory, '.env')),
    ...readDotenvFile(projectFile),
  };
  assertSettingsPresent(settings, REQUIRED_SETTINGS, `Set them in ${projectFile}.`);
  assertNoPlaintextSecret(settings);
  assertValidValues(settings);
  return settings;
}

function readDotenvFile(filePath: string): Settings {
  if (!existsSync(filePath)) return {};
  // trimStart removes a byte order mark, which parseEnv would make part of the first name.
  return parseEnv(readFileSync(filePath, 'utf8').trimStart()) as Settings;
}

function assertNoPlaintextSecret(settings: Settings): void {
  const name = SECRET_NAMES.find((secretName) => secretName in settings);
  if (name) {
    throw new Error(
      `${name} must not be in a dotenv file. Run "firebase functions:secrets:set ${name}" and list it in SECRET_SETTINGS.`,
    );
  }
}

/** Runs the parsers that the functions would otherwise first run on a user's request. */
function assertValidValues(settings: Settings): void {
  parseSecretSettings(settings.SECRET_SETTINGS);
  getWeatherEndpoint(settings);
  getVisionConfig(settings);
  listWeatherQuotaRules(settings, { id: 'predeploy', isSignedIn: false });
  getAnalysisLimits(settings);
  getPhotoQuota(settings);
}
