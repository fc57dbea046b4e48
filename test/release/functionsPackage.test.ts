import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DEV_PROJECT_ID } from '@/dev/endpoints';
import lockFile from '@/package-lock.json';
import { buildFunctions, FUNCTIONS_DIRECTORY } from '@/release/bundles/buildFunctions';
import functionsPackage from '@/release/functions/package.json';

const packageDirectory = mkdtempSync(join(tmpdir(), 'afterrain-functions-'));

beforeAll(() => {
  cpSync(join(FUNCTIONS_DIRECTORY, 'package.json'), join(packageDirectory, 'package.json'));
  // npm prunes the lock file to this package's dependencies, which `npm ci` has already cached.
  cpSync('package-lock.json', join(packageDirectory, 'package-lock.json'));
  const npmOptions = ['--prefer-offline', '--no-audit', '--no-fund', '--no-update-notifier'];
  execFileSync('npm', ['install', ...npmOptions], { cwd: packageDirectory, stdio: 'pipe' });
});

afterAll(() => rmSync(packageDirectory, { recursive: true }));

/** Builds the bundle and loads it as `firebase deploy` does. Returns the endpoints by name. */
async function discoverEndpoints(settings) {
  await buildFunctions(packageDirectory, settings);
  const manifestPath = join(packageDirectory, 'manifest.json');
  execFileSync(join(packageDirectory, 'node_modules/.bin/firebase-functions'), {
    cwd: packageDirectory,
    env: {
      PATH: process.env.PATH,
      GCLOUD_PROJECT: DEV_PROJECT_ID,
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath,
    },
  });
  return JSON.parse(readFileSync(manifestPath, 'utf8')).endpoints;
}

function listFunctionsWithSecret(endpoints, secretName) {
  return Object.keys(endpoints).filter((name) =>
    endpoints[name].secretEnvironmentVariables?.some(({ key }) => key === secretName),
  );
}

test.each(Object.entries(functionsPackage.dependencies))(
  'pins %s to the version that the tests run',
  (name, version) => {
    expect(version).toBe(lockFile.packages[`node_modules/${name}`].version);
  },
);

describe('with default settings', () => {
  let endpoints;
  beforeAll(async () => {
    endpoints = await discoverEndpoints({});
  });

  test('loads outside the checkout and exports the callables', () => {
    expect(Object.keys(endpoints)).toEqual(
      expect.arrayContaining(['searchForests', 'getWeather', 'identify', 'deleteAccount']),
    );
  });

  test('limits the instance count of every function', () => {
    for (const endpoint of Object.values(endpoints)) {
      expect(endpoint.maxInstances).toBeLessThanOrEqual(10);
    }
  });

  test.each(['WEATHER_KEY', 'VISION_KEY'])('does not require the secret %s', (secretName) => {
    expect(listFunctionsWithSecret(endpoints, secretName)).toEqual([]);
  });
});

describe('with a region and secrets', () => {
  let endpoints;
  beforeAll(async () => {
    endpoints = await discoverEndpoints({
      FUNCTIONS_REGION: 'europe-west3',
      SECRET_SETTINGS: 'WEATHER_KEY, VISION_KEY',
    });
  });

  test('deploys every function to that region', () => {
    for (const endpoint of Object.values(endpoints)) {
      expect(endpoint.region).toEqual(['europe-west3']);
    }
  });

  test.each([
    ['VISION_KEY', ['identify']],
    ['WEATHER_KEY', ['getWeather', 'getWeatherCells', 'searchDistantForests', 'searchForests']],
  ])('grants %s only to the functions that use it', (secretName, expectedNames) => {
    expect(listFunctionsWithSecret(endpoints, secretName).sort()).toEqual(expectedNames);
  });
});
